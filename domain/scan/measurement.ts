import { getCentroid, getDistance, type Vector } from './vector';

export type MeasurementKind = 'distance' | 'depth';

export interface ScanMeasurement {
  kind: MeasurementKind;
  start: Vector;
  end: Vector;
  valueM: number;
}

export interface PickRay {
  origin: Vector;
  /** A unit vector. */
  direction: Vector;
}

interface RayHit {
  point: Vector;
  /** Distance along the ray. */
  rangeM: number;
  /** Distance from the ray. */
  offsetM: number;
}

/** Tried in order: the wider radii only bridge holes in the scan. */
const PICK_RADII_M = [0.02, 0.04, 0.1];
const SURFACE_THICKNESS_M = 0.08;
const MIN_SURFACE_POINT_COUNT = 3;

/** A depth is the vertical difference of the two points, wherever they lie horizontally. */
export function createMeasurement(
  kind: MeasurementKind,
  start: Vector,
  end: Vector,
): ScanMeasurement {
  const valueM = kind === 'depth' ? Math.abs(start[1] - end[1]) : getDistance(start, end);
  return { kind, start, end, valueM: Math.round(valueM * 1000) / 1000 };
}

/** The segment whose length is `valueM`. For a depth it rises from the lower point. */
export function getMeasuredSegment({ kind, start, end }: ScanMeasurement): [Vector, Vector] {
  if (kind === 'distance') return [start, end];
  const [lower, upper] = start[1] < end[1] ? [start, end] : [end, start];
  return [lower, [lower[0], upper[1], lower[2]]];
}

function findRayHits(positions: ArrayLike<number>, ray: PickRay, radiusM: number): RayHit[] {
  const [originX, originY, originZ] = ray.origin;
  const [directionX, directionY, directionZ] = ray.direction;
  const squaredRadius = radiusM * radiusM;
  const hits: RayHit[] = [];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset]! - originX;
    const y = positions[offset + 1]! - originY;
    const z = positions[offset + 2]! - originZ;
    const rangeM = x * directionX + y * directionY + z * directionZ;
    const squaredOffset = x * x + y * y + z * z - rangeM * rangeM;
    if (squaredOffset <= squaredRadius && rangeM > 0) {
      const point: Vector = [x + originX, y + originY, z + originZ];
      hits.push({ point, rangeM, offsetM: Math.sqrt(Math.abs(squaredOffset)) });
    }
  }
  return hits.sort((left, right) => left.rangeM - right.rangeM);
}

function findFirstSurface(sortedHits: RayHit[]): RayHit[] | null {
  for (const [index, firstHit] of sortedHits.entries()) {
    const surfaceHits = sortedHits
      .slice(index)
      .filter((hit) => hit.rangeM - firstHit.rangeM <= SURFACE_THICKNESS_M);
    if (surfaceHits.length >= MIN_SURFACE_POINT_COUNT) return surfaceHits;
  }
  return null;
}

/**
 * Returns the centroid of the first surface patch along `ray`, or null when the ray misses.
 * Averaging a patch cancels sensor noise and ignores isolated points in front of the surface.
 */
export function pickSurfacePoint(positions: ArrayLike<number>, ray: PickRay): Vector | null {
  const hits = findRayHits(positions, ray, Math.max(...PICK_RADII_M));
  for (const radiusM of PICK_RADII_M) {
    const surfaceHits = findFirstSurface(hits.filter((hit) => hit.offsetM <= radiusM));
    if (surfaceHits) return getCentroid(surfaceHits.map((hit) => hit.point));
  }
  return null;
}
