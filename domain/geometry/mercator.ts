import type { PlanarPoint } from './planar';
import { wrapLongitude } from './positions';
import type { Position } from './types';

export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.0511287798;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Web Mercator scaled to the unit square: x grows to the east, y to the south. */
export function projectToWorld(position: Position): PlanarPoint {
  // Runs for every vertex in view; destructuring would allocate an iterator per vertex.
  const clampedLatitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, position[1]));
  const northing = Math.asinh(Math.tan(clampedLatitude * RADIANS_PER_DEGREE));
  return [position[0] / 360 + 0.5, 0.5 - northing / (2 * Math.PI)];
}

export function unprojectFromWorld([x, y]: PlanarPoint): Position {
  const latitude = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return [wrapLongitude((x - 0.5) * 360), latitude];
}

/** The width of the world in screen points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerPoint(latitude: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}
