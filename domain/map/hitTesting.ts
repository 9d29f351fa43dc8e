import { getWorldSize, projectToWorld } from '../geometry/mercator';
import { getPlanarDistance, isPointInRings, projectOntoPath } from '../geometry/planar';
import { unwrapLongitude } from '../geometry/positions';
import type { Position } from '../geometry/types';
import type { FeatureIndex, IndexedFeature, MapFeature } from './featureIndex';
import type { FeaturePredicate } from './overlays';

/** In screen points. A route three points wide becomes a 56-point target for a gloved finger. */
const ROUTE_TOUCH_RADIUS = 28;
export const MARKER_TOUCH_RADIUS = 22;
const SNAP_RADIUS = 18;

export interface SnapTarget {
  position: Position;
  featureName: string;
}

function findNearest<Item>(
  items: Item[],
  getDistance: (item: Item) => number,
  maxDistance: number,
): Item | null {
  let nearest: Item | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = getDistance(item);
    if (distance < nearestDistance) {
      nearest = item;
      nearestDistance = distance;
    }
  }
  return nearest;
}

/** The item whose marker is under a tap at `position`. */
export function findMarkerAt<Item extends { position: Position }>(
  items: Item[],
  position: Position,
  zoom: number,
): Item | null {
  const point = projectToWorld(position);
  const getDistance = ({ position: [longitude, latitude] }: Item) =>
    getPlanarDistance(point, projectToWorld([unwrapLongitude(longitude, position[0]), latitude]));
  return findNearest(items, getDistance, MARKER_TOUCH_RADIUS / getWorldSize(zoom));
}

/** Prefers the nearest object, then the nearest route, then the smallest area around the tap. */
export function findFeatureAt(
  index: FeatureIndex,
  position: Position,
  zoom: number,
  isVisible: FeaturePredicate,
): MapFeature | null {
  const point = index.projectPosition(position);
  const candidates = index
    .searchAround(position, zoom, ROUTE_TOUCH_RADIUS)
    .filter((entry) => isVisible(entry.feature));
  const findNearestOfKind = (kind: MapFeature['kind'], radius: number) =>
    findNearest(
      candidates.filter((entry) => entry.feature.kind === kind),
      (entry) => projectOntoPath(point, entry.path).distance,
      radius / getWorldSize(zoom),
    );
  const containsTap = ({ feature: { geometry } }: IndexedFeature) =>
    geometry.type === 'Polygon' &&
    isPointInRings(
      point,
      geometry.coordinates.map((ring) => ring.map((vertex) => index.projectPosition(vertex))),
    );
  const hit =
    findNearestOfKind('object', MARKER_TOUCH_RADIUS) ??
    findNearestOfKind('route', ROUTE_TOUCH_RADIUS) ??
    findNearest(
      candidates.filter(containsTap),
      (entry) => (entry.maxX - entry.minX) * (entry.maxY - entry.minY),
      Infinity,
    ) ??
    findNearestOfKind('area', MARKER_TOUCH_RADIUS);
  return hit?.feature ?? null;
}

/** The existing vertex nearest to `position`, if one is close on screen. Objects win a tie. */
export function findSnapTarget(
  index: FeatureIndex,
  position: Position,
  zoom: number,
  isVisible: FeaturePredicate,
): SnapTarget | null {
  const point = index.projectPosition(position);
  const vertices = index
    .searchAround(position, zoom, SNAP_RADIUS)
    .filter((entry) => isVisible(entry.feature))
    .sort((first, second) => first.path.length - second.path.length)
    .flatMap((entry) => entry.path.map((vertex, vertexIndex) => ({ entry, vertex, vertexIndex })));
  const nearest = findNearest(
    vertices,
    ({ vertex }) => getPlanarDistance(point, vertex),
    SNAP_RADIUS / getWorldSize(zoom),
  );
  if (!nearest) {
    return null;
  }
  const { entry, vertexIndex } = nearest;
  return { position: entry.outline[vertexIndex]!, featureName: entry.feature.name };
}
