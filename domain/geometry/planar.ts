export type PlanarPoint = [x: number, y: number];

export interface PathProjection {
  segmentIndex: number;
  /** From 0 at the segment's start to 1 at its end. */
  fraction: number;
  distance: number;
}

export function getPlanarDistance(start: PlanarPoint, end: PlanarPoint): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolatePoint(
  start: PlanarPoint,
  end: PlanarPoint,
  fraction: number,
): PlanarPoint {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

function getNearestFraction(point: PlanarPoint, start: PlanarPoint, end: PlanarPoint): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) {
    return 0;
  }
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  return Math.min(1, Math.max(0, dotProduct / squaredLength));
}

/** Finds the location on `path` nearest to `point`. A path may be a single point. */
export function projectOntoPath(point: PlanarPoint, path: PlanarPoint[]): PathProjection {
  let nearest = { segmentIndex: 0, fraction: 0, distance: getPlanarDistance(point, path[0]!) };
  for (let segmentIndex = 0; segmentIndex < path.length - 1; segmentIndex++) {
    const start = path[segmentIndex]!;
    const end = path[segmentIndex + 1]!;
    const fraction = getNearestFraction(point, start, end);
    const distance = getPlanarDistance(point, interpolatePoint(start, end, fraction));
    if (distance < nearest.distance) {
      nearest = { segmentIndex, fraction, distance };
    }
  }
  return nearest;
}

/** Even-odd test over closed rings, so a point in a hole is outside. */
export function isPointInRings([x, y]: PlanarPoint, rings: PlanarPoint[][]): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [startX, startY] = ring[index - 1]!;
      const [endX, endY] = ring[index]!;
      const crossesRay = startY > y !== endY > y;
      if (crossesRay && x < startX + ((y - startY) / (endY - startY)) * (endX - startX)) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

/** The shoelace formula for a closed ring, relative to its first point to keep precision. */
export function getPlanarArea(ring: PlanarPoint[]): number {
  const [originX, originY] = ring[0]!;
  let doubledArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const [startX, startY] = ring[index - 1]!;
    const [endX, endY] = ring[index]!;
    doubledArea += (startX - originX) * (endY - originY) - (endX - originX) * (startY - originY);
  }
  return Math.abs(doubledArea) / 2;
}
