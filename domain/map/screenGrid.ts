import type { PlanarPoint } from '../geometry/planar';

/**
 * Identifies the cell of `point` in a grid that is fixed to the world, so panning moves no cell.
 * Keys repeat every 2^15 cells, far beyond any screen, which keeps them small integers.
 */
export function getCellKey(point: PlanarPoint, cellsPerWorld: number): number {
  return (((point[0] * cellsPerWorld) & 0x7fff) << 15) | ((point[1] * cellsPerWorld) & 0x7fff);
}
