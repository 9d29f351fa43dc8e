import type { FeatureKind } from '../entities';
import { getWorldSize } from '../geometry/mercator';
import type { Position } from '../geometry/types';
import type { TimeSlicer } from '../timeSlicer';
import type { Viewport } from './camera';
import { createCluster, groupFeatures, type Cluster } from './clustering';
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

export const isAnyFeature: FeaturePredicate = () => true;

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
  const minBoxArea =
    entries.length > maxCount ? (MIN_CROWDED_AREA_SIZE / getWorldSize(zoom)) ** 2 : 0;
  const largestEntries = entries
    .filter((entry) => getBoxArea(entry) >= minBoxArea)
    .sort((first, second) => getBoxArea(second) - getBoxArea(first));
  const drawnEntries = new Set(largestEntries.slice(0, maxCount));
  const overlays = [...drawnEntries].map((entry): AreaOverlay => {
    const { geometry } = entry.feature;
    const holes = geometry.type === 'Polygon' ? geometry.coordinates.slice(1) : [];
    return { feature: entry.feature, rings: [simplifyOutline(entry, zoom), ...holes] };
  });
  return { overlays, omitted: entries.filter((entry) => !drawnEntries.has(entry)) };
}

function isDrawable(line: MergedLine): boolean {
  return line.positions.length > 1;
}

function createMergedOverlay(line: MergedLine, status: RouteOverlay['status']): RouteOverlay {
  const id = `merged:${status}:${line.routes[0]!.feature.id}`;
  return { id, status, positions: line.positions, isMerged: true };
}

/** The whole network in one colour, and over it the largest connected parts of each status. */
async function selectMergedRoutes(
  entries: IndexedFeature[],
  zoom: number,
  maxCount: number,
  slicer: TimeSlicer,
) {
  const maxBaseCount = Math.floor(maxCount * 0.75);
  const lines = await mergeRoutes(entries, zoom, slicer, maxBaseCount);
  const baseLines = new Set(lines.filter(isDrawable).slice(0, maxBaseCount));
  const statuses = [...new Set(entries.map((entry) => entry.feature.status))];
  const baseStatus = statuses.length === 1 ? statuses[0]! : null;
  const candidates: RouteOverlay[] = [];
  for (const status of baseStatus ? [] : statuses) {
    const statusEntries = entries.filter((entry) => entry.feature.status === status);
    const statusLines = await mergeRoutes(statusEntries, zoom, slicer);
    for (const line of statusLines.filter(isDrawable).slice(0, maxCount)) {
      candidates.push(createMergedOverlay(line, status));
    }
  }
  const statusOverlays = candidates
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

async function selectRoutes(
  entries: IndexedFeature[],
  zoom: number,
  maxCount: number,
  slicer: TimeSlicer,
) {
  if (entries.length > maxCount) {
    return selectMergedRoutes(entries, zoom, maxCount, slicer);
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
  const groups = groupFeatures(entries, zoom, maxCount);
  const isSingleObject = (group: IndexedFeature[]) => group.length === 1 && isObject(group[0]!);
  return {
    objects: declutterObjects(groups.filter(isSingleObject).flat(), zoom),
    clusters: groups.filter((group) => !isSingleObject(group)).map(createCluster),
  };
}

/**
 * Chooses at most `maxCount` overlays for `viewport`. Every feature in view is either drawn, part
 * of a merged line, or counted in a cluster.
 */
export async function selectOverlays(
  index: FeatureIndex,
  viewport: Viewport,
  maxCount: number,
  slicer: TimeSlicer,
  isVisible = isAnyFeature,
): Promise<Overlays> {
  const entries = await index.source.loadBox(getViewBox(index, viewport), slicer);
  await slicer.yieldIfDue();
  const entriesByKind: Record<FeatureKind, IndexedFeature[]> = { area: [], route: [], object: [] };
  entries.forEach((entry) => {
    if (isVisible(entry.feature)) entriesByKind[entry.feature.kind].push(entry);
  });
  const { area: areaEntries, route: routeEntries, object: objectEntries } = entriesByKind;
  const zoom = getDetailZoom(viewport);
  const maxMarkerCount = Math.floor(maxCount * MARKER_SHARE);
  const maxLabelCount = Math.floor(maxCount * LABEL_SHARE);

  const maxShapeCount = maxCount - maxMarkerCount - maxLabelCount;
  const maxAreaCount = Math.max(maxShapeCount - routeEntries.length, maxCount * AREA_SHARE);
  const areas = selectAreas(areaEntries, zoom, Math.floor(maxAreaCount));
  const maxRouteCount = maxShapeCount - areas.overlays.length;
  const routes = await selectRoutes(routeEntries, zoom, maxRouteCount, slicer);
  await slicer.yieldIfDue();
  const markerEntries = objectEntries.concat(routes.omitted, areas.omitted);
  const { objects, clusters } = selectMarkers(markerEntries, zoom, maxMarkerCount);

  const markerPoints = [...objects, ...clusters].map((marker) =>
    index.projectPosition(marker.position),
  );
  const labelledRoutes = routes.overlays[0]?.isMerged === false ? routeEntries : [];
  const labels = placeLengthLabels(labelledRoutes, markerPoints, zoom, maxLabelCount);
  return { areas: areas.overlays, routes: routes.overlays, objects, clusters, labels };
}
