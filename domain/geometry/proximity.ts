import { getDistanceM, getLengthM } from './geodesy';
import { interpolatePoint, isPointInRings, projectOntoPath, type PlanarPoint } from './planar';
import { getOutline, unwrapLongitude, unwrapPositions, wrapLongitude } from './positions';
import type { Geometry, Position } from './types';

/** Searches in an equirectangular plane centred on `position`, where distances are isotropic. */
function findNearestOnLine(position: Position, line: Position[]) {
  const longitudeScale = Math.cos((position[1] * Math.PI) / 180);
  const unwrappedLine = unwrapPositions(line, unwrapLongitude(line[0]![0], position[0]));
  const path = unwrappedLine.map(([longitude, latitude]): PlanarPoint => [
    (longitude - position[0]) * longitudeScale,
    latitude - position[1],
  ]);
  const { segmentIndex, fraction } = projectOntoPath([0, 0], path);
  const start = unwrappedLine[segmentIndex]!;
  const end = unwrappedLine[segmentIndex + 1] ?? start;
  const [longitude, latitude] = interpolatePoint(start, end, fraction);
  const nearestPosition: Position = [wrapLongitude(longitude), latitude];
  return { segmentIndex, nearestPosition };
}

/** `chainageM` runs from the line's start to the nearest location; `offsetM` from there to `position`. */
export function locateOnLine(
  position: Position,
  line: Position[],
): { segmentIndex: number; chainageM: number; offsetM: number } {
  const { segmentIndex, nearestPosition } = findNearestOnLine(position, line);
  return {
    segmentIndex,
    chainageM: getLengthM([...line.slice(0, segmentIndex + 1), nearestPosition]),
    offsetM: getDistanceM(position, nearestPosition),
  };
}

/** Zero when `position` is inside a polygon. */
export function getDistanceToGeometryM(position: Position, geometry: Geometry): number {
  const lines = geometry.type === 'Polygon' ? geometry.coordinates : [getOutline(geometry)];
  if (geometry.type === 'Polygon') {
    const referenceLongitude = unwrapLongitude(lines[0]![0]![0], position[0]);
    const rings = lines.map((ring) => unwrapPositions(ring, referenceLongitude));
    if (isPointInRings(position, rings)) {
      return 0;
    }
  }
  return Math.min(
    ...lines.map((line) =>
      getDistanceM(position, findNearestOnLine(position, line).nearestPosition),
    ),
  );
}
