/** A position or direction in metres, in a right-handed space with Y up. */
export type Vector = [x: number, y: number, z: number];

export function subtractVectors(left: Vector, right: Vector): Vector {
  return [left[0] - right[0], left[1] - right[1], left[2] - right[2]];
}

export function getDotProduct(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function getDistance(start: Vector, end: Vector): number {
  return Math.hypot(...subtractVectors(end, start));
}

export function getCentroid(points: Vector[]): Vector {
  const getMean = (axis: 0 | 1 | 2) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [getMean(0), getMean(1), getMean(2)];
}
