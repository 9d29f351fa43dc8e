import { getCentroid, getDotProduct, subtractVectors, type Vector } from './vector';

/** The long horizontal axis of a set of points: for a trench, its direction and length. */
export interface Footprint {
  /** A horizontal unit vector that points from the first point towards the centroid. */
  direction: Vector;
  lengthM: number;
}

const MAX_SAMPLE_COUNT = 4000;

function samplePoints(positions: ArrayLike<number>): Vector[] {
  const stride = 3 * Math.ceil(positions.length / 3 / MAX_SAMPLE_COUNT);
  const points: Vector[] = [];
  for (let offset = 0; offset < positions.length; offset += stride) {
    points.push([positions[offset]!, positions[offset + 1]!, positions[offset + 2]!]);
  }
  return points;
}

/** Finds the first principal component of packed x, y, z `positions`, seen from above. */
export function getFootprint(positions: ArrayLike<number>): Footprint {
  const points = samplePoints(positions);
  if (points.length === 0) return { direction: [0, 0, -1], lengthM: 0 };

  const centroid = getCentroid(points);
  const offsets = points.map((point) => subtractVectors(point, centroid));
  const covariance = offsets.reduce((sum, [x, , z]) => sum + x * z, 0);
  const varianceDifference = offsets.reduce((sum, [x, , z]) => sum + x * x - z * z, 0);
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const axis: Vector = [Math.cos(angle), 0, Math.sin(angle)];
  const stations = offsets.map((offset) => getDotProduct(offset, axis));
  return {
    direction: stations[0]! > 0 ? [-axis[0], 0, -axis[2]] : axis,
    lengthM: Math.max(...stations) - Math.min(...stations),
  };
}
