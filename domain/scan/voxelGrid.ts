import { unprojectFrame, type DepthFrame } from './depthFrame';
import type { Vector } from './vector';

export const VOXEL_SIZE_M = 0.02;
export const MAX_VOXEL_COUNT = 600_000;
/** A voxel's record holds the sums of x, y, z, red, green and blue, then its sample count. */
export const VOXEL_RECORD_LENGTH = 7;

const FUSION_SAMPLE_COUNT = 128 * 96;
const OVERLAP_SAMPLE_COUNT = 32 * 24;
const SLOT_BITS = 20;
const SLOT_MASK = (1 << SLOT_BITS) - 1;
const GOLDEN_RATIO_HASH = 0x9e3779b1;
// A key packs 11 bits of x, 9 of y and 11 of z: 20 m to each side of the centre, 5 m up and down.
const HORIZONTAL_CELL_COUNT = 2048;
const VERTICAL_CELL_COUNT = 512;
const OUT_OF_BOUNDS = -1;

/** Averages depth samples in 2 cm cubes. All memory (25 MB) is allocated once. */
export class VoxelGrid {
  voxelCount = 0;

  private readonly records: Float32Array;
  /** An open-addressing hash table. A slot holds a voxel's index plus one, or 0 when empty. */
  private readonly slotValues = new Int32Array(SLOT_MASK + 1);
  private readonly slotKeys = new Int32Array(SLOT_MASK + 1);
  private readonly findSlot: (x: number, y: number, z: number) => number;

  constructor(
    center: Vector,
    private readonly capacity = MAX_VOXEL_COUNT,
  ) {
    this.records = new Float32Array(capacity * VOXEL_RECORD_LENGTH);
    this.findSlot = createSlotFinder(center, this.slotKeys, this.slotValues);
  }

  get isFull(): boolean {
    return this.voxelCount === this.capacity;
  }

  /** A view of the voxel records in insertion order, starting at `firstVoxelIndex`. */
  getRecords(firstVoxelIndex = 0): Float32Array {
    return this.records.subarray(
      firstVoxelIndex * VOXEL_RECORD_LENGTH,
      this.voxelCount * VOXEL_RECORD_LENGTH,
    );
  }

  fuseFrame(frame: DepthFrame): void {
    const { records, slotValues, capacity, findSlot } = this;
    const { rgb } = frame.color;
    let { voxelCount } = this;

    unprojectFrame(frame, FUSION_SAMPLE_COUNT, (x, y, z, colorOffset) => {
      const slot = findSlot(x, y, z);
      if (slot === OUT_OF_BOUNDS) return;
      if (slotValues[slot] === 0) {
        if (voxelCount === capacity) return;
        voxelCount += 1;
        slotValues[slot] = voxelCount;
      }
      const offset = (slotValues[slot]! - 1) * VOXEL_RECORD_LENGTH;
      records[offset]! += x;
      records[offset + 1]! += y;
      records[offset + 2]! += z;
      records[offset + 3]! += rgb[colorOffset]!;
      records[offset + 4]! += rgb[colorOffset + 1]!;
      records[offset + 5]! += rgb[colorOffset + 2]!;
      records[offset + 6]! += 1;
    });
    this.voxelCount = voxelCount;
  }

  /** The share of the frame's valid samples that fall into occupied voxels, from 0 to 1. */
  getOverlapRatio(frame: DepthFrame): number {
    let sampleCount = 0;
    let hitCount = 0;
    unprojectFrame(frame, OVERLAP_SAMPLE_COUNT, (x, y, z) => {
      const slot = this.findSlot(x, y, z);
      sampleCount += 1;
      if (slot !== OUT_OF_BOUNDS && this.slotValues[slot] !== 0) hitCount += 1;
    });
    return sampleCount === 0 ? 0 : hitCount / sampleCount;
  }
}

/**
 * Returns a function that gives the slot of a position's voxel. For a voxel that does not exist it
 * writes the key into an empty slot, which stays empty until the caller sets its value.
 */
function createSlotFinder(center: Vector, slotKeys: Int32Array, slotValues: Int32Array) {
  const minX = center[0] - (HORIZONTAL_CELL_COUNT / 2) * VOXEL_SIZE_M;
  const minY = center[1] - (VERTICAL_CELL_COUNT / 2) * VOXEL_SIZE_M;
  const minZ = center[2] - (HORIZONTAL_CELL_COUNT / 2) * VOXEL_SIZE_M;
  const { imul } = Math;

  return (x: number, y: number, z: number): number => {
    // The unsigned shift truncates, and turns a negative cell into one beyond the upper bound.
    const cellX = ((x - minX) / VOXEL_SIZE_M) >>> 0;
    const cellY = ((y - minY) / VOXEL_SIZE_M) >>> 0;
    const cellZ = ((z - minZ) / VOXEL_SIZE_M) >>> 0;
    if ((cellX | cellZ) >>> 0 >= HORIZONTAL_CELL_COUNT || cellY >= VERTICAL_CELL_COUNT) {
      return OUT_OF_BOUNDS;
    }
    const key = (cellX << 20) | (cellY << 11) | cellZ;
    let slot = imul(key, GOLDEN_RATIO_HASH) >>> (32 - SLOT_BITS);
    while (slotValues[slot] !== 0) {
      if (slotKeys[slot] === key) return slot;
      slot = (slot + 1) & SLOT_MASK;
    }
    slotKeys[slot] = key;
    return slot;
  };
}
