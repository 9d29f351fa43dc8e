import { getOutline } from './geometry/positions';
import type { Geometry } from './geometry/types';

export type FeatureGeometry = Geometry;

export interface BoundingBox {
  minLon: number;
  minLat: number;
  maxLon: number;
  maxLat: number;
}

export function computeBoundingBox(geometry: FeatureGeometry): BoundingBox {
  let minLon = 180;
  let minLat = 90;
  let maxLon = -180;
  let maxLat = -90;
  // Runs for every vertex of a first sync; destructuring would allocate an iterator per vertex.
  getOutline(geometry).forEach((position) => {
    const lon = position[0];
    const lat = position[1];
    if (lon < minLon) minLon = lon;
    if (lon > maxLon) maxLon = lon;
    if (lat < minLat) minLat = lat;
    if (lat > maxLat) maxLat = lat;
  });
  return { minLon, minLat, maxLon, maxLat };
}
