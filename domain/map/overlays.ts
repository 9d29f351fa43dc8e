import { getWorldSize } from '../geometry/mercator';
import type { Position } from '../geometry/types';
import type { Viewport } from './camera';
import { clusterFeatures, type Cluster } from './clustering';
import {
  declutterObjects,
  placeLengthLabels,
  type LengthLabel,
  type ObjectOverlay,
} from './decluttering';
import type { Box, FeatureIndex, IndexedFeature, MapFeature } from './featureIndex';
import { mergeRoutes, type MergedLine } from './networkOverview';
import { simplifyOutline } from './simplification';

export interface AreaOverlay {
  feature: MapFeature;
  rings: Position[][];
}

export interface RouteOverlay {
  id: string;
  /** Null for the layer that shows the network's shape beneath the lines with a status. */
  status: MapFeature['status'] | null;
  positions: Position[];
  isMerged: boolean;
}

export interface Overlays {
  areas: AreaOverlay[];
  routes: RouteOverlay[];
  objects: ObjectOverlay[];
  clusters: Cluster[];
  labels: LengthLabel[];
}

export type FeaturePredicate = (feature: MapFeature) => boolean;

/** The most children that the native map view receives. */
export const MAX_OVERLAY_COUNT = 300;

const MARKER_SHARE = 0.38;
const AREA_SHARE = 0.1;
const LABEL_SHARE = 0.04;
/** Part of the view's size that is also drawn beyond each edge, so a short pan shows no gap. */
const VIEWPORT_MARGIN = 0.2;
/** When not all areas fit, those smaller than this many screen points are all clustered. */
const MIN_CROWDED_AREA_SIZE = 24;

/** The world box of the view, enlarged on each side by `margin` times its size. */
export function getViewBox(
  index: FeatureIndex,
  { camera, size }: Viewport,
  margin = VIEWPORT_MARGIN,
): Box {
  const scale = 0.5 + margin;
  return index.getBoxAround(camera.center, camera.zoom, size.width * scale, size.height * scale);
}

/** Half levels keep cells and simplified outlines unchanged when a pan alters the zoom slightly. */
export function getDetailZoom({ camera }: Viewport): number {
  return Math.round(camera.zoom * 2) / 2;
}

function selectAreas(entries: IndexedFeature[], zoom: number, maxCount: number) {
  const getBoxArea = (entry: IndexedFeature) =>
    (entry.maxX - entry.minX) * (entry.maxY - entry.minY);
  const entriesBySize = [...entries].sort((a, b) => getBoxArea(b) - getBoxArea(a));
  const minBoxArea =
    entries.length > maxCount ? (MIN_CROWDED_AREA_SIZE / getWorldSize(zoom)) ** 2 : 0;
  const count = Math.min(
    entries.filter((entry) => getBoxArea(entry) >= minBoxArea).length,
    maxCount,
  );
  const overlays = entriesBySize.slice(0, count).map((entry): AreaOverlay => {
    const { geometry } = entry.feature;
    const holes = geometry.type === 'Polygon' ? geometry.coordinates.slice(1) : [];
    return { feature: entry.feature, rings: [simplifyOutline(entry, zoom), ...holes] };
  });
  return { overlays, omitted: entriesBySize.slice(count) };
}

function isDrawable(line: MergedLine): boolean {
  return line.positions.length > 1;
}

function createMergedOverlay(line: MergedLine, status: RouteOverlay['status']): RouteOverlay {
  const id = `merged:${status}:${line.routes[0]!.feature.id}`;
  return { id, status, positions: line.positions, isMerged: true };
}

/** The whole network in one colour, and over it the largest connected parts of each status. */
function selectMergedRoutes(entries: IndexedFeature[], zoom: number, maxCount: number) {
  const maxBaseCount = Math.floor(maxCount * 0.75);
  const lines = mergeRoutes(entries, zoom, maxBaseCount);
  const baseLines = new Set(lines.filter(isDrawable).slice(0, maxBaseCount));
  const statuses = [...new Set(entries.map((entry) => entry.feature.status))];
  const baseStatus = statuses.length === 1 ? statuses[0]! : null;
  const statusOverlays = (baseStatus ? [] : statuses)
    .flatMap((status) => {
      const statusEntries = entries.filter((entry) => entry.feature.status === status);
      return mergeRoutes(statusEntries, zoom)
        .filter(isDrawable)
        .slice(0, maxCount)
        .map((line) => createMergedOverlay(line, status));
    })
    .sort((first, second) => second.positions.length - first.positions.length)
    .slice(0, maxCount - baseLines.size);
  const baseOverlays = [...baseLines].map((line) => createMergedOverlay(line, baseStatus));
  return {
    // MapKit stacks lines in the order added. New ids make it add all of them again, base first.
    overlays: [...baseOverlays, ...statusOverlays].map((overlay) => ({
      ...overlay,
      id: `${overlay.id}:${zoom}:${entries.length}`,
    })),
    omitted: lines.filter((line) => !baseLines.has(line)).flatMap((line) => line.routes),
  };
}

function selectRoutes(entries: IndexedFeature[], zoom: number, maxCount: number) {
  if (entries.length > maxCount) {
    return selectMergedRoutes(entries, zoom, maxCount);
  }
  const overlays = entries.map((entry): RouteOverlay => ({
    id: entry.feature.id,
    status: entry.feature.status,
    positions: simplifyOutline(entry, zoom),
    isMerged: false,
  }));
  return { overlays, omitted: [] };
}

function selectMarkers(entries: IndexedFeature[], zoom: number, maxCount: number) {
  const isObject = (entry: IndexedFeature) => entry.feature.kind === 'object';
  if (entries.length <= maxCount && entries.every(isObject)) {
    return { objects: declutterObjects(entries, zoom), clusters: [] };
  }
  const groups = clusterFeatures(entries, zoom, maxCount);
  const isSingleObject = (group: Cluster) =>
    group.entries.length === 1 && isObject(group.entries[0]!);
  const singleObjects = groups.filter(isSingleObject).flatMap((group) => group.entries);
  return {
    objects: declutterObjects(singleObjects, zoom),
    clusters: groups.filter((group) => !isSingleObject(group)),
  };
}

/**
 * Chooses at most `maxCount` overlays for `viewport`. Every feature in view is either drawn, part
 * of a merged line, or counted in a cluster.
 */
export function selectOverlays(
  index: FeatureIndex,
  viewport: Viewport,
  maxCount: number,
  isVisible: FeaturePredicate = () => true,
): Overlays {
  const entries = index
    .searchBox(getViewBox(index, viewport))
    .filter((entry) => isVisible(entry.feature));
  const filterByKind = (kind: MapFeature['kind']) =>
    entries.filter((entry) => entry.feature.kind === kind);
  const zoom = getDetailZoom(viewport);
  const maxMarkerCount = Math.floor(maxCount * MARKER_SHARE);
  const maxLabelCount = Math.floor(maxCount * LABEL_SHARE);

  const routeEntries = filterByKind('route');
  const objectEntries = filterByKind('object');
  const maxShapeCount = maxCount - maxMarkerCount - maxLabelCount;
  const maxAreaCount = Math.max(maxShapeCount - routeEntries.length, maxCount * AREA_SHARE);
  const areas = selectAreas(filterByKind('area'), zoom, Math.floor(maxAreaCount));
  const routes = selectRoutes(routeEntries, zoom, maxShapeCount - areas.overlays.length);
  const markerEntries = objectEntries.concat(routes.omitted, areas.omitted);
  const { objects, clusters } = selectMarkers(markerEntries, zoom, maxMarkerCount);

  const markerPoints = [...objects, ...clusters].map((marker) =>
    index.projectPosition(marker.position),
  );
  const labelledRoutes = routes.overlays[0]?.isMerged === false ? routeEntries : [];
  const labels = placeLengthLabels(labelledRoutes, markerPoints, zoom, maxLabelCount);
  return { areas: areas.overlays, routes: routes.overlays, objects, clusters, labels };
}
