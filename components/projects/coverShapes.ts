import type { CoverFeature } from '@/db/queries/projectCover';
import type { FeatureStatus } from '@/domain/entities';
import { projectToWorld } from '@/domain/geometry/mercator';
import type { PlanarPoint } from '@/domain/geometry/planar';
import { getOutline } from '@/domain/geometry/positions';

export const COVER_WIDTH = 390;
export const COVER_HEIGHT = 150;

const MAX_VERTEX_COUNT = 48;
const PADDING = 22;
/** A tall project is enlarged by up to this factor and cropped, rather than drawn as a sliver. */
const MAX_CROP_FACTOR = 2;
/** A few centimetres in world units; keeps a single object from an infinite scale. */
const MIN_EXTENT = 1e-9;

export interface CoverShapes {
  areaPath: string;
  routePaths: Partial<Record<FeatureStatus, string>>;
  objects: { x: number; y: number; status: FeatureStatus }[];
}

function sampleOutline({ geometry }: CoverFeature): PlanarPoint[] {
  const outline = getOutline(geometry);
  const step = Math.ceil(outline.length / MAX_VERTEX_COUNT);
  return outline
    .filter((_, index) => index % step === 0 || index === outline.length - 1)
    .map(projectToWorld);
}

function getRange(values: number[]) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { center: (min + max) / 2, extent: Math.max(max - min, MIN_EXTENT) };
}

function createViewTransform(points: PlanarPoint[]) {
  const xRange = getRange(points.map(([x]) => x));
  const yRange = getRange(points.map(([, y]) => y));
  const heightScale = (COVER_HEIGHT - 2 * PADDING) / yRange.extent;
  const cropFactor = points.length > MAX_VERTEX_COUNT / 4 ? MAX_CROP_FACTOR : 1;
  const scale = Math.min((COVER_WIDTH - 2 * PADDING) / xRange.extent, heightScale * cropFactor);
  return ([x, y]: PlanarPoint): PlanarPoint => [
    Math.round((COVER_WIDTH / 2 + (x - xRange.center) * scale) * 10) / 10,
    Math.round((COVER_HEIGHT / 2 + (y - yRange.center) * scale) * 10) / 10,
  ];
}

/** Projects `features` into the cover, as one path per status. Returns null if there are none. */
export function createCoverShapes(features: CoverFeature[]): CoverShapes | null {
  if (features.length === 0) return null;
  const outlines = features.map((feature) => ({ ...feature, points: sampleOutline(feature) }));
  const routes = outlines.filter(({ geometry }) => geometry.type === 'LineString');
  const framed = routes.length > 0 ? routes : outlines;
  const toView = createViewTransform(framed.flatMap(({ points }) => points));

  const shapes: CoverShapes = { areaPath: '', routePaths: {}, objects: [] };
  for (const { geometry, status, points } of outlines) {
    const viewPoints = points.map(toView);
    const path = `M${viewPoints.map((point) => point.join(' ')).join('L')}`;
    if (geometry.type === 'Polygon') shapes.areaPath += `${path}Z`;
    else if (geometry.type === 'LineString') {
      shapes.routePaths[status] = (shapes.routePaths[status] ?? '') + path;
    } else shapes.objects.push(...viewPoints.map(([x, y]) => ({ x, y, status })));
  }
  return shapes;
}
