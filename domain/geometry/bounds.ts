import { closeRing, getOutline, unwrapLongitude, wrapLongitude } from './positions';
import type { Bounds, Geometry, Position } from './types';

/** Returns null for no positions. Assumes that they span less than 180 degrees of longitude. */
export function getPositionBounds(positions: Position[]): Bounds | null {
  const first = positions[0];
  if (!first) {
    return null;
  }
  const bounds = { west: first[0], south: first[1], east: first[0], north: first[1] };
  for (const position of positions) {
    const longitude = unwrapLongitude(position[0], first[0]);
    bounds.west = Math.min(bounds.west, longitude);
    bounds.east = Math.max(bounds.east, longitude);
    bounds.south = Math.min(bounds.south, position[1]);
    bounds.north = Math.max(bounds.north, position[1]);
  }
  return bounds;
}

/** Returns null for no geometries. */
export function getGeometryBounds(geometries: Geometry[]): Bounds | null {
  return getPositionBounds(geometries.flatMap(getOutline));
}

export function getBoundsCenter({ west, south, east, north }: Bounds): Position {
  return [wrapLongitude((west + east) / 2), (south + north) / 2];
}

export function getBoundsRing({ west, south, east, north }: Bounds): Position[] {
  return closeRing([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);
}
