import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';
import { Matrix4, Quaternion, Vector3 } from 'three';

import type { DepthFrame } from '@/domain/scan/depthFrame';

const Z_UP_TO_Y_UP = new Matrix4().makeRotationX(-Math.PI / 2);
/** The benchmark's camera has +Y down and +Z forward. */
const AR_CAMERA_TO_TUM_CAMERA = new Matrix4().makeRotationX(Math.PI);

function readFrame(sequenceDirectory: string, poseLine: string): DepthFrame {
  const [frameId, timestamp, ...fields] = poseLine.split(' ');
  const values = fields.map(Number);
  const cameraToWorld = new Matrix4().compose(
    new Vector3().fromArray(values),
    new Quaternion().fromArray(values, 3).normalize(),
    new Vector3(1, 1, 1),
  );
  const file = readFileSync(path.join(sequenceDirectory, 'depth', `${frameId}.png`));
  const { width, height, data } = PNG.sync.read(file, { skipRescale: true });
  return {
    timestampS: Number(timestamp),
    width,
    height,
    depth: new Uint16Array(width * height).map((_, index) => data[index * 4]!),
    depthUnitM: 1 / 5000,
    confidence: new Uint8Array(width * height).fill(1),
    maxConfidence: 1,
    intrinsics: { fx: 535.4, fy: 539.2, cx: 320.1, cy: 247.6 },
    pose: cameraToWorld.premultiply(Z_UP_TO_Y_UP).multiply(AR_CAMERA_TO_TUM_CAMERA).toArray(),
    color: { width: 1, height: 1, rgb: Uint8Array.of(128, 128, 128) },
  };
}

/** Reads the `freiburg3_cabinet` frames of the TUM RGB-D benchmark in the phone's conventions. */
export function readTumFrames(samplesDirectory: string): DepthFrame[] {
  const sequenceDirectory = path.join(samplesDirectory, 'depth', 'tum_fr3_cabinet');
  return readFileSync(path.join(sequenceDirectory, 'poses.txt'), 'utf8')
    .split('\n')
    .filter((line) => /^\d/.test(line))
    .map((line) => readFrame(sequenceDirectory, line));
}
