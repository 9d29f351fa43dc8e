import { VOXEL_RECORD_LENGTH } from './voxelGrid';

export interface PointCloud {
  pointCount: number;
  /** x, y and z in metres, with Y up. */
  positions: Float32Array;
  /** Linear RGBA, as glTF defines vertex colours. */
  colors: Uint8Array;
}

/** A voxel that was hit once is more often sensor noise than surface. */
const MIN_SAMPLE_COUNT = 2;

const SRGB_TO_LINEAR = Uint8Array.from({ length: 256 }, (_, value) => {
  const ratio = value / 255;
  return Math.round(255 * (ratio <= 0.04045 ? ratio / 12.92 : ((ratio + 0.055) / 1.055) ** 2.4));
});

/** Turns the records of a `VoxelGrid` into one point per voxel, at the mean of its samples. */
export function extractPointCloud(records: Float32Array): PointCloud {
  const voxelCount = Math.floor(records.length / VOXEL_RECORD_LENGTH);
  const positions = new Float32Array(voxelCount * 3);
  const colors = new Uint8Array(voxelCount * 4).fill(255);
  let pointCount = 0;

  for (let voxelIndex = 0; voxelIndex < voxelCount; voxelIndex++) {
    const offset = voxelIndex * VOXEL_RECORD_LENGTH;
    const sampleCount = records[offset + 6]!;
    if (sampleCount < MIN_SAMPLE_COUNT) continue;
    for (let component = 0; component < 3; component++) {
      positions[pointCount * 3 + component] = records[offset + component]! / sampleCount;
      colors[pointCount * 4 + component] =
        SRGB_TO_LINEAR[(records[offset + 3 + component]! / sampleCount) | 0]!;
    }
    pointCount += 1;
  }
  return {
    pointCount,
    positions: positions.subarray(0, pointCount * 3),
    colors: colors.subarray(0, pointCount * 4),
  };
}
