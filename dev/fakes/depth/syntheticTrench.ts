import type { DepthFrame } from '@/domain/scan/depthFrame';
import { getPoseColumn, type Pose } from '@/domain/scan/pose';
import type { Vector } from '@/domain/scan/vector';

/** An endless trench along the Z axis, in a pavement at y = 0, with a duct on its floor. */
export const TRENCH = { depthM: 0.6, halfWidthM: 0.35, ductRadiusM: 0.05, ductX: 0.12 };

type Rgb = [red: number, green: number, blue: number];
type Surface = 'pavement' | 'wall' | 'floor' | 'duct';

const SURFACE_COLORS: Record<Surface, Rgb> = {
  pavement: [158, 166, 176],
  wall: [176, 134, 90],
  floor: [112, 86, 58],
  duct: [255, 118, 24],
};
const PAVING_SLAB_SIZE_M = 0.4;
const FOCAL_LENGTH_RATIO = 0.82;

export interface CameraPlacement {
  position: Vector;
  /** Downward tilt from the horizon. */
  pitchRad?: number;
  /** Turn to the left of -Z. */
  yawRad?: number;
}

export interface RenderOptions {
  timestampS?: number;
  width?: number;
  height?: number;
  /** Standard deviation of the depth error at a distance of 1 m; it grows linearly. */
  noiseM?: number;
}

/** The pose of a phone that is held upright. */
export function createPose({ position, pitchRad = 1, yawRad = 0 }: CameraPlacement): Pose {
  const [sinPitch, cosPitch] = [Math.sin(pitchRad), Math.cos(pitchRad)];
  const [sinYaw, cosYaw] = [Math.sin(yawRad), Math.cos(yawRad)];
  const screenDown = [sinYaw * sinPitch, -cosPitch, cosYaw * sinPitch, 0];
  const screenRight = [cosYaw, 0, -sinYaw, 0];
  const backward = [sinYaw * cosPitch, sinPitch, cosYaw * cosPitch, 0];
  return [...screenDown, ...screenRight, ...backward, ...position, 1];
}

/** The pose of a user who has walked `distanceM` along the trench, swaying slightly. */
export function createWalkingPose(distanceM: number): Pose {
  return createPose({
    position: [0.18 * Math.sin(distanceM * 1.7), 1.35 + 0.02 * Math.sin(distanceM * 7), -distanceM],
    yawRad: 0.1 * Math.sin(distanceM * 1.7),
  });
}

/** A deterministic value from 0 to 1. */
function hashToUnit(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43_758.5453;
  return value - Math.floor(value);
}

function getGaussianNoise(seed: number): number {
  const radius = Math.sqrt(-2 * Math.log(1 - hashToUnit(seed)));
  return radius * Math.cos(2 * Math.PI * hashToUnit(seed + 0.37));
}

function intersectDuct(origin: Vector, direction: Vector): number {
  const x = origin[0] - TRENCH.ductX;
  const y = origin[1] + TRENCH.depthM - TRENCH.ductRadiusM;
  const squaredLength = direction[0] ** 2 + direction[1] ** 2;
  const projection = x * direction[0] + y * direction[1];
  const discriminant = projection ** 2 - squaredLength * (x * x + y * y - TRENCH.ductRadiusM ** 2);
  return discriminant < 0 ? Infinity : (-projection - Math.sqrt(discriminant)) / squaredLength;
}

function intersectScene(origin: Vector, direction: Vector): [Surface, number] | null {
  if (direction[1] >= 0) return null;
  const pavementRange = -origin[1] / direction[1];
  if (Math.abs(origin[0] + direction[0] * pavementRange) > TRENCH.halfWidthM) {
    return ['pavement', pavementRange];
  }
  const floorRange = -(origin[1] + TRENCH.depthM) / direction[1];
  const wallRange =
    (TRENCH.halfWidthM - Math.sign(direction[0]) * origin[0]) / Math.abs(direction[0]);
  const ductRange = intersectDuct(origin, direction);
  if (ductRange < Math.min(floorRange, wallRange)) return ['duct', ductRange];
  return wallRange < floorRange ? ['wall', wallRange] : ['floor', floorRange];
}

function getBrightness(surface: Surface, [x, y, z]: Vector): number {
  const grain = hashToUnit(Math.floor(x * 22) + Math.floor(y * 22) * 57 + Math.floor(z * 22) * 131);
  if (surface === 'duct') return 0.92 + 0.08 * grain;
  if (surface === 'wall') return 0.85 + 0.2 * grain + 0.45 * y;
  if (surface === 'floor') return 0.8 + 0.3 * grain;
  const [slabX, slabZ] = [x / PAVING_SLAB_SIZE_M, z / PAVING_SLAB_SIZE_M];
  const isJoint = slabX - Math.floor(slabX) < 0.05 || slabZ - Math.floor(slabZ) < 0.05;
  const slabShade = hashToUnit(Math.floor(slabX) + Math.floor(slabZ) * 17);
  return (isJoint ? 0.6 : 0.85) + 0.12 * slabShade + 0.06 * grain;
}

/** Ray-casts the trench as a depth camera at `pose` would see it. */
export function renderTrenchFrame(pose: Pose, options: RenderOptions = {}): DepthFrame {
  const { timestampS = 0, width = 128, height = 96, noiseM = 0.005 } = options;
  const focalLength = width * FOCAL_LENGTH_RATIO;
  const intrinsics = { fx: focalLength, fy: focalLength, cx: width / 2, cy: height / 2 };
  const right = getPoseColumn(pose, 0);
  const up = getPoseColumn(pose, 1);
  const backward = getPoseColumn(pose, 2);
  const origin = getPoseColumn(pose, 3);
  const depth = new Float32Array(width * height);
  const confidence = new Uint8Array(width * height);
  const rgb = new Uint8Array(width * height * 3);

  for (let pixelIndex = 0; pixelIndex < depth.length; pixelIndex++) {
    const horizontalSlope = ((pixelIndex % width) - intrinsics.cx) / focalLength;
    const verticalSlope = (intrinsics.cy - Math.floor(pixelIndex / width)) / focalLength;
    const direction: Vector = [
      right[0] * horizontalSlope + up[0] * verticalSlope - backward[0],
      right[1] * horizontalSlope + up[1] * verticalSlope - backward[1],
      right[2] * horizontalSlope + up[2] * verticalSlope - backward[2],
    ];
    const hit = intersectScene(origin, direction);
    if (!hit) continue;

    const [surface, depthM] = hit;
    const brightness = getBrightness(surface, [
      origin[0] + direction[0] * depthM,
      origin[1] + direction[1] * depthM,
      origin[2] + direction[2] * depthM,
    ]);
    depth[pixelIndex] = depthM * (1 + noiseM * getGaussianNoise(pixelIndex + timestampS * 7919));
    confidence[pixelIndex] = 2;
    SURFACE_COLORS[surface].forEach((value, channel) => {
      rgb[pixelIndex * 3 + channel] = value * brightness;
    });
  }
  return {
    timestampS,
    width,
    height,
    depth,
    depthUnitM: 1,
    confidence,
    maxConfidence: 2,
    intrinsics,
    pose,
    color: { width, height, rgb },
  };
}

/** Frames of a walk at 0.5 m/s, 10 cm apart. */
export function renderTrenchWalk(distanceM: number, options: RenderOptions = {}): DepthFrame[] {
  return Array.from({ length: Math.round(distanceM / 0.1) + 1 }, (_, index) =>
    renderTrenchFrame(createWalkingPose(index * 0.1), { ...options, timestampS: index * 0.2 }),
  );
}
