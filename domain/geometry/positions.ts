import type { Geometry, Position } from './types';

export function isSamePosition(first: Position, second: Position): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Shifts `longitude` by whole turns until it is within 180 degrees of `referenceLongitude`. */
export function unwrapLongitude(longitude: number, referenceLongitude: number): number {
  return longitude - 360 * Math.round((longitude - referenceLongitude) / 360);
}

export function wrapLongitude(longitude: number): number {
  return unwrapLongitude(longitude, 0);
}

/** Removes the 360-degree jump at the antimeridian, so that planar algorithms apply. */
export function unwrapPositions(positions: Position[], referenceLongitude: number): Position[] {
  return positions.map(([longitude, latitude]) => [
    unwrapLongitude(longitude, referenceLongitude),
    latitude,
  ]);
}

/** The position of a point, the vertices of a line, or the closed outer ring of a polygon. */
export function getOutline(geometry: Geometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'Polygon':
      return geometry.coordinates[0] ?? [];
  }
}

export function closeRing(vertices: Position[]): Position[] {
  return [...vertices, ...vertices.slice(0, 1)];
}

/** Consecutive pairs of `items`. */
export function getSegments<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((end, index) => [items[index]!, end]);
}

export function removeRepeatedPositions(positions: Position[]): Position[] {
  return positions.filter((position, index) => {
    const previous = positions[index - 1];
    return !previous || !isSamePosition(previous, position);
  });
}

export function getMidpoint(start: Position, end: Position): Position {
  const longitude = (start[0] + unwrapLongitude(end[0], start[0])) / 2;
  return [wrapLongitude(longitude), (start[1] + end[1]) / 2];
}
