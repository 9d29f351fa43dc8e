import { getFootprint } from './footprint';
import { getHeading, type Pose } from './pose';
import { getDotProduct, type Vector } from './vector';
import { VOXEL_RECORD_LENGTH } from './voxelGrid';

export const COVERAGE_CELL_SIZE_M = 0.2;

/** `sparse` has too few points to measure on; `excavated` lies well below the ground. */
export type CoverageClass = 'sparse' | 'ground' | 'excavated';
export type Side = 'left' | 'right' | 'far' | 'near';

export interface CoverageCell {
  /** The cell's world x and z, in multiples of `COVERAGE_CELL_SIZE_M`. */
  column: number;
  row: number;
  coverageClass: CoverageClass;
}

interface CellTotals {
  column: number;
  row: number;
  voxelCount: number;
  heightSum: number;
}

/** A flat, fully scanned cell holds at least 100 voxels. */
const MIN_COVERED_VOXEL_COUNT = 60;
const GROUND_HEIGHT_QUANTILE = 0.7;
const MIN_EXCAVATION_DEPTH_M = 0.15;
const MIN_MISSING_EDGE_LENGTH_M = 1.5;
const NEIGHBOR_OFFSETS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

function getCellKey(column: number, row: number): number {
  return column * 65_536 + row;
}

function getMeanHeight(cell: CellTotals): number {
  return cell.heightSum / cell.voxelCount;
}

/** Counts fused voxels in a horizontal grid. */
export class CoverageGrid {
  private readonly totals = new Map<number, CellTotals>();

  /** `records` are the `VoxelGrid` records that were added since the previous call. */
  addVoxels(records: Float32Array): void {
    for (let offset = 0; offset < records.length; offset += VOXEL_RECORD_LENGTH) {
      const sampleCount = records[offset + 6]!;
      const column = Math.floor(records[offset]! / sampleCount / COVERAGE_CELL_SIZE_M);
      const row = Math.floor(records[offset + 2]! / sampleCount / COVERAGE_CELL_SIZE_M);
      const key = getCellKey(column, row);
      let cell = this.totals.get(key);
      if (!cell) {
        cell = { column, row, voxelCount: 0, heightSum: 0 };
        this.totals.set(key, cell);
      }
      cell.voxelCount += 1;
      cell.heightSum += records[offset + 1]! / sampleCount;
    }
  }

  classifyCells(): CoverageCell[] {
    const cells = [...this.totals.values()];
    const coveredCells = cells.filter((cell) => cell.voxelCount >= MIN_COVERED_VOXEL_COUNT);
    const heights = Float32Array.from(coveredCells.map(getMeanHeight)).sort();
    const groundHeight = heights[Math.floor(heights.length * GROUND_HEIGHT_QUANTILE)] ?? 0;

    function classifyCell(cell: CellTotals): CoverageClass {
      if (cell.voxelCount < MIN_COVERED_VOXEL_COUNT) return 'sparse';
      return groundHeight - getMeanHeight(cell) > MIN_EXCAVATION_DEPTH_M ? 'excavated' : 'ground';
    }
    return cells.map((cell) => ({
      column: cell.column,
      row: cell.row,
      coverageClass: classifyCell(cell),
    }));
  }
}

export function getCoveredLength(cells: CoverageCell[]): number {
  const positions: number[] = [];
  for (const { column, row, coverageClass } of cells) {
    if (coverageClass === 'sparse') continue;
    positions.push(column * COVERAGE_CELL_SIZE_M, 0, row * COVERAGE_CELL_SIZE_M);
  }
  return getFootprint(positions).lengthM;
}

/**
 * Finds the side of the excavation, as seen from `pose`, that has no scanned ground beside it.
 * It sums the outward normals of all excavated edges that border on unscanned cells: the two open
 * ends of a trench cancel out, and a missing side remains.
 */
export function findMissingSide(cells: CoverageCell[], pose: Pose): Side | null {
  const coveredKeys = new Set<number>();
  for (const { column, row, coverageClass } of cells) {
    if (coverageClass !== 'sparse') coveredKeys.add(getCellKey(column, row));
  }

  const normalSum: Vector = [0, 0, 0];
  for (const { column, row, coverageClass } of cells) {
    if (coverageClass !== 'excavated') continue;
    for (const [columnOffset, rowOffset] of NEIGHBOR_OFFSETS) {
      if (coveredKeys.has(getCellKey(column + columnOffset, row + rowOffset))) continue;
      normalSum[0] += columnOffset * COVERAGE_CELL_SIZE_M;
      normalSum[2] += rowOffset * COVERAGE_CELL_SIZE_M;
    }
  }
  if (Math.hypot(...normalSum) < MIN_MISSING_EDGE_LENGTH_M) return null;

  const heading = getHeading(pose);
  const forwardM = getDotProduct(normalSum, heading);
  const rightwardM = getDotProduct(normalSum, [-heading[2], 0, heading[0]]);
  if (Math.abs(rightwardM) > Math.abs(forwardM)) return rightwardM > 0 ? 'right' : 'left';
  return forwardM > 0 ? 'far' : 'near';
}
