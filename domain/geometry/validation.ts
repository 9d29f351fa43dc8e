import { kinks } from '@turf/kinks';
import { z } from 'zod';

import { getPlanarArea, isPointInRings } from './planar';
import { removeRepeatedPositions, unwrapPositions } from './positions';
import type { Geometry, Position } from './types';

export type GeometryProblem =
  'out_of_range' | 'too_few_points' | 'self_intersection' | 'no_area' | 'hole_outside';

export const MIN_ROUTE_VERTEX_COUNT = 2;
export const MIN_AREA_VERTEX_COUNT = 3;
/** About 0.01 m². Planar, as on the server: points along one parallel enclose a geodesic area. */
const MIN_AREA_SQUARE_DEGREES = 1e-12;

export const positionSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);
const positionsSchema = z.array(positionSchema);

/** Checks shape and coordinate ranges; `findGeometryProblem` adds the topological rules. */
export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('LineString'), coordinates: positionsSchema }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(positionsSchema) }),
]);

function findPolygonProblem(closedRings: Position[][]): GeometryProblem | null {
  const referenceLongitude = closedRings[0]?.[0]?.[0] ?? 0;
  const rings = closedRings.map((ring) =>
    removeRepeatedPositions(unwrapPositions(ring, referenceLongitude)),
  );
  const [outerRing, ...holes] = rings;
  if (!outerRing || rings.some((ring) => ring.length <= MIN_AREA_VERTEX_COUNT)) {
    return 'too_few_points';
  }
  if (kinks({ type: 'Polygon', coordinates: rings }).features.length > 0) {
    return 'self_intersection';
  }
  if (holes.some((hole) => !hole.every((vertex) => isPointInRings(vertex, [outerRing])))) {
    return 'hole_outside';
  }
  return getPlanarArea(outerRing) < MIN_AREA_SQUARE_DEGREES ? 'no_area' : null;
}

/** Returns null for a geometry that may be saved. A route may cross itself; an area may not. */
export function findGeometryProblem(geometry: Geometry): GeometryProblem | null {
  if (!geometrySchema.safeParse(geometry).success) {
    return 'out_of_range';
  }
  switch (geometry.type) {
    case 'Point':
      return null;
    case 'LineString':
      return removeRepeatedPositions(geometry.coordinates).length < MIN_ROUTE_VERTEX_COUNT
        ? 'too_few_points'
        : null;
    case 'Polygon':
      return findPolygonProblem(geometry.coordinates);
  }
}
