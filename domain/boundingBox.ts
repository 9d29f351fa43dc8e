import type { LineString, Point, Polygon, Position } from 'geojson';

export type FeatureGeometry = Point | LineString | Polygon;

export interface BoundingBox {
  minLon: number;
  minLat: number;
  maxLon: number;
  maxLat: number;
}

function getOuterPositions(geometry: FeatureGeometry): Position[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  if (geometry.type === 'LineString') return geometry.coordinates;
  return geometry.coordinates[0] ?? [];
}

export function computeBoundingBox(geometry: FeatureGeometry): BoundingBox {
  let minLon = 180;
  let minLat = 90;
  let maxLon = -180;
  let maxLat = -90;
  // Runs for every vertex of a first sync; destructuring would allocate an iterator per vertex.
  getOuterPositions(geometry).forEach((position) => {
    const lon = position[0] ?? 0;
    const lat = position[1] ?? 0;
    if (lon < minLon) minLon = lon;
    if (lon > maxLon) maxLon = lon;
    if (lat < minLat) minLat = lat;
    if (lat > maxLat) maxLat = lat;
  });
  return { minLon, minLat, maxLon, maxLat };
}
