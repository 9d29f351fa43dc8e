import { getPoseColumn, type Pose } from './pose';

export type TrackingState =
  'normal' | 'initializing' | 'excessiveMotion' | 'insufficientFeatures' | 'unavailable';

/** Pinhole parameters in pixels of the depth image. */
export interface Intrinsics {
  fx: number;
  fy: number;
  cx: number;
  cy: number;
}

/** Packed sRGB triples that cover the field of view of the depth image. */
export interface ColorImage {
  width: number;
  height: number;
  rgb: Uint8Array;
}

/** All images are row-major, without padding, in sensor orientation. */
export interface DepthFrame {
  timestampS: number;
  width: number;
  height: number;
  /** Distance from the camera plane, in units of `depthUnitM`. 0 means no sample. */
  depth: Float32Array | Uint16Array;
  depthUnitM: number;
  /** 0 to `maxConfidence` per pixel. */
  confidence: Uint8Array;
  maxConfidence: number;
  intrinsics: Intrinsics;
  pose: Pose;
  color: ColorImage;
}

/** `frame` is null while tracking is not normal or the device has no new depth image. */
export interface DepthReading {
  trackingState: TrackingState;
  frame: DepthFrame | null;
}

export type SampleVisitor = (x: number, y: number, z: number, colorOffset: number) => void;

const MIN_DEPTH_M = 0.2;
const MAX_DEPTH_M = 4;
const MIN_CONFIDENCE_RATIO = 0.5;

function getSampleStride(frame: DepthFrame, targetSampleCount: number): number {
  return Math.max(1, Math.round(Math.sqrt((frame.width * frame.height) / targetSampleCount)));
}

/**
 * Calls `visitSample` with the world position of about `targetSampleCount` evenly spaced pixels,
 * leaving out those with low confidence or a depth out of range.
 */
export function unprojectFrame(
  frame: DepthFrame,
  targetSampleCount: number,
  visitSample: SampleVisitor,
): void {
  // Hermes has no JIT compiler, so the inner loop reads only local variables.
  const { width, height, depth, depthUnitM, confidence, color, pose } = frame;
  const { fx, fy, cx, cy } = frame.intrinsics;
  const [rightX, rightY, rightZ] = getPoseColumn(pose, 0);
  const [upX, upY, upZ] = getPoseColumn(pose, 1);
  const [backX, backY, backZ] = getPoseColumn(pose, 2);
  const [originX, originY, originZ] = getPoseColumn(pose, 3);
  const minConfidence = frame.maxConfidence * MIN_CONFIDENCE_RATIO;
  const colorColumnScale = color.width / width;
  const stride = getSampleStride(frame, targetSampleCount);

  for (let row = 0; row < height; row += stride) {
    const verticalSlope = (cy - row) / fy;
    const rowX = upX * verticalSlope - backX;
    const rowY = upY * verticalSlope - backY;
    const rowZ = upZ * verticalSlope - backZ;
    const rowOffset = row * width;
    const colorRowOffset = Math.floor((row * color.height) / height) * color.width;

    for (let column = 0; column < width; column += stride) {
      const depthM = depth[rowOffset + column]! * depthUnitM;
      // Written as a positive test so that NaN fails it.
      const isInRange = depthM >= MIN_DEPTH_M && depthM <= MAX_DEPTH_M;
      if (!isInRange || confidence[rowOffset + column]! < minConfidence) continue;

      const horizontalSlope = (column - cx) / fx;
      visitSample(
        originX + (rightX * horizontalSlope + rowX) * depthM,
        originY + (rightY * horizontalSlope + rowY) * depthM,
        originZ + (rightZ * horizontalSlope + rowZ) * depthM,
        (colorRowOffset + ((column * colorColumnScale) | 0)) * 3,
      );
    }
  }
}

/** The median depth of a coarse pixel grid, whatever its confidence; null without any sample. */
export function getMedianDepth(frame: DepthFrame): number | null {
  const stride = getSampleStride(frame, 192);
  const depths: number[] = [];
  for (let row = 0; row < frame.height; row += stride) {
    for (let column = 0; column < frame.width; column += stride) {
      const depthM = frame.depth[row * frame.width + column]! * frame.depthUnitM;
      if (depthM > 0) depths.push(depthM);
    }
  }
  return depths.sort((left, right) => left - right)[depths.length >> 1] ?? null;
}
