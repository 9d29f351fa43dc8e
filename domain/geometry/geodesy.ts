import { Geodesic } from 'geographiclib-geodesic';

import { getSegments } from './positions';
import type { Geometry, Position } from './types';

const { WGS84 } = Geodesic;

export function getDistanceM(start: Position, end: Position): number {
  return WGS84.Inverse(start[1], start[0], end[1], end[0], Geodesic.DISTANCE).s12!;
}

export function getLengthM(positions: Position[]): number {
  return getSegments(positions).reduce((sum, [start, end]) => sum + getDistanceM(start, end), 0);
}

function getRingAreaM2(ring: Position[]): number {
  const polygon = WGS84.Polygon(false);
  ring.forEach(([longitude, latitude]) => polygon.AddPoint(latitude, longitude));
  return Math.abs(polygon.Compute(false, true).area!);
}

/** The area of the first ring minus that of the others, whatever their winding order. */
export function getAreaM2([outerRing = [], ...holes]: Position[][]): number {
  return holes.reduce((area, hole) => area - getRingAreaM2(hole), getRingAreaM2(outerRing));
}

/** The values that a feature stores beside its geometry. */
export function measureGeometry(geometry: Geometry): {
  lengthM: number | null;
  areaM2: number | null;
} {
  return {
    lengthM: geometry.type === 'LineString' ? getLengthM(geometry.coordinates) : null,
    areaM2: geometry.type === 'Polygon' ? getAreaM2(geometry.coordinates) : null,
  };
}

/** `azimuthDegrees` is measured clockwise from north. */
export function getDestination(
  [longitude, latitude]: Position,
  azimuthDegrees: number,
  distanceM: number,
): Position {
  const { lon2, lat2 } = WGS84.Direct(latitude, longitude, azimuthDegrees, distanceM);
  return [lon2!, lat2!];
}

/** The position `chainageM` metres along `line`, clamped to its ends. */
export function getPositionAlongLine(line: Position[], chainageM: number): Position {
  let remainingM = Math.max(chainageM, 0);
  for (const [start, end] of getSegments(line)) {
    const { s12, azi1 } = WGS84.Inverse(start[1], start[0], end[1], end[0]);
    if (remainingM <= s12!) {
      return getDestination(start, azi1!, remainingM);
    }
    remainingM -= s12!;
  }
  return line[line.length - 1]!;
}
