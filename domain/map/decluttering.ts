import { getWorldSize } from '../geometry/mercator';
import { getPlanarDistance, interpolatePoint, type PlanarPoint } from '../geometry/planar';
import { getMidpoint, getSegments } from '../geometry/positions';
import type { Position } from '../geometry/types';
import type { IndexedFeature, MapFeature } from './featureIndex';

export interface ObjectOverlay {
  feature: MapFeature;
  position: Position;
  /** Drawn as a dot, because its icon would cover another. */
  isCompact: boolean;
}

export interface LengthLabel {
  feature: MapFeature;
  position: Position;
  lengthM: number;
}

const ICON_SPACING = 34;
const LABEL_SPACING = 56;
const MIN_LABELLED_LENGTH = 110;
/** Below this zoom, house connections would hide the routes that they hang on. */
const HOUSE_ICON_ZOOM = 17.5;

function isClearOf(points: PlanarPoint[], point: PlanarPoint, spacing: number): boolean {
  return points.every(
    (other) => Math.abs(other[0] - point[0]) > spacing || Math.abs(other[1] - point[1]) > spacing,
  );
}

function isHouseConnection({ feature }: IndexedFeature): boolean {
  return feature.objectType === 'house_connection';
}

/** Gives an icon to each object that has room for one; house connections yield to other types. */
export function declutterObjects(entries: IndexedFeature[], zoom: number): ObjectOverlay[] {
  const spacing = ICON_SPACING / getWorldSize(zoom);
  const iconPoints: PlanarPoint[] = [];
  const entriesByPriority = [
    ...entries.filter((entry) => !isHouseConnection(entry)),
    ...entries.filter(isHouseConnection),
  ];
  return entriesByPriority.map((entry) => {
    const point = entry.path[0]!;
    const isTooSmall = isHouseConnection(entry) && zoom < HOUSE_ICON_ZOOM;
    const isCompact = isTooSmall || !isClearOf(iconPoints, point, spacing);
    if (!isCompact) {
      iconPoints.push(point);
    }
    return { feature: entry.feature, position: entry.outline[0]!, isCompact };
  });
}

/** The index of the segment that contains the middle of `path`, and the path's length. */
function findMiddleSegment(path: PlanarPoint[]): { segmentIndex: number; length: number } {
  let length = 0;
  const endDistances = getSegments(path).map(([start, end]) => {
    length += getPlanarDistance(start, end);
    return length;
  });
  return { segmentIndex: endDistances.findIndex((distance) => distance >= length / 2), length };
}

/** Labels routes that are long enough on screen, keeping clear of `occupiedPoints` and each other. */
export function placeLengthLabels(
  routes: IndexedFeature[],
  occupiedPoints: PlanarPoint[],
  zoom: number,
  maxCount: number,
): LengthLabel[] {
  const worldSize = getWorldSize(zoom);
  const labelPoints: PlanarPoint[] = [];
  const labels: LengthLabel[] = [];
  for (const { feature, path, outline } of routes) {
    if (labels.length === maxCount) {
      break;
    }
    const { segmentIndex, length } = findMiddleSegment(path);
    const point = interpolatePoint(path[segmentIndex]!, path[segmentIndex + 1]!, 0.5);
    if (
      feature.lengthM !== null &&
      length * worldSize >= MIN_LABELLED_LENGTH &&
      isClearOf(labelPoints, point, LABEL_SPACING / worldSize) &&
      isClearOf(occupiedPoints, point, ICON_SPACING / worldSize)
    ) {
      labelPoints.push(point);
      const position = getMidpoint(outline[segmentIndex]!, outline[segmentIndex + 1]!);
      labels.push({ feature, position, lengthM: feature.lengthM });
    }
  }
  return labels;
}
