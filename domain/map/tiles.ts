import { projectToWorld } from '../geometry/mercator';
import type { Bounds } from '../geometry/types';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The tiles of one zoom level. `minX` may lie outside the world across the antimeridian. */
interface TileRange {
  z: number;
  minX: number;
  minY: number;
  columnCount: number;
  rowCount: number;
}

export interface TileCoverage {
  bounds: Bounds;
  maxZoom: number;
}

export const MIN_OFFLINE_ZOOM = 10;
/** Each further level quadruples a download; beyond this one the map enlarges tiles. */
export const MAX_OFFLINE_ZOOM = 18;

function getTileRange({ west, south, east, north }: Bounds, z: number): TileRange {
  const tileCount = 2 ** z;
  const [left, top] = projectToWorld([west, north]);
  const [right, bottom] = projectToWorld([east, south]);
  const minX = Math.floor(left * tileCount);
  const minY = Math.max(Math.floor(top * tileCount), 0);
  const maxY = Math.min(Math.floor(bottom * tileCount), tileCount - 1);
  const columnCount = Math.min(Math.floor(right * tileCount) - minX + 1, tileCount);
  return { z, minX, minY, columnCount, rowCount: maxY - minY + 1 };
}

function getTileRanges({ bounds, maxZoom }: TileCoverage): TileRange[] {
  const minZoom = Math.min(MIN_OFFLINE_ZOOM, maxZoom);
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, offset) =>
    getTileRange(bounds, minZoom + offset),
  );
}

export function countTiles(coverage: TileCoverage): number {
  return getTileRanges(coverage).reduce(
    (sum, range) => sum + range.columnCount * range.rowCount,
    0,
  );
}

/** Coarse levels come first, so an interrupted download already covers the whole area. */
export function listTiles(coverage: TileCoverage): TileAddress[] {
  return getTileRanges(coverage).flatMap(({ z, minX, minY, columnCount, rowCount }) =>
    Array.from({ length: columnCount * rowCount }, (_, index) => ({
      z,
      x: (minX + Math.floor(index / rowCount) + 2 ** z) % 2 ** z,
      y: minY + (index % rowCount),
    })),
  );
}

export function getTileUrl(urlTemplate: string, { z, x, y }: TileAddress): string {
  return urlTemplate.replaceAll('{z}', `${z}`).replaceAll('{x}', `${x}`).replaceAll('{y}', `${y}`);
}

/** The layout that react-native-maps reads: no file extension. */
export function getTilePath(directory: string, { z, x, y }: TileAddress): string {
  return `${directory}/${z}/${x}/${y}`;
}
