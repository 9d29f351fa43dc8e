import { getFeatureTotals } from '@/db/queries/mapFeatures';
import { listFeatureIdsBySize, listFeatureShapes } from '@/db/queries/pdfReport';
import type { FeatureStatus } from '@/domain/entities';
import { getMetersPerPoint } from '@/domain/geometry/mercator';
import { getOutline } from '@/domain/geometry/positions';
import type { Position } from '@/domain/geometry/types';
import { convertPositionToScreen, fitCamera, type Viewport } from '@/domain/map/camera';

import type { RouteEvidence } from '../evaluation/routeEvidence';
import type { SlicedReader } from '../evaluation/slicedReader';

export const DRAWING_SIZE = { width: 1400, height: 640 };
const INSETS = { top: 24, right: 80, bottom: 56, left: 40 };
const MAX_FEATURE_COUNT = 10_000;
const MAX_SCALE_BAR_WIDTH = 260;
/** Closer vertices are dropped, so that a dense survey adds little to the document. */
const MIN_VERTEX_DISTANCE = 2;

/** SVG path data in the coordinates of DRAWING_SIZE. */
export interface NetworkDrawing {
  areaPath: string;
  routePaths: Partial<Record<FeatureStatus, string>>;
  objectPaths: Partial<Record<FeatureStatus, string>>;
  gapPath: string;
  featureCount: number;
  omittedFeatureCount: number;
  scaleBar: { lengthM: number; width: number };
}

/** A single position yields a path of zero length, which a round line cap draws as a dot. */
function createPath(viewport: Viewport, positions: Position[]): string {
  let path = '';
  let previous = { x: Infinity, y: Infinity };
  positions.forEach((position, index) => {
    const point = convertPositionToScreen(viewport, position);
    const [x, y] = [Math.round(point[0]), Math.round(point[1])];
    const isClose = Math.hypot(x - previous.x, y - previous.y) < MIN_VERTEX_DISTANCE;
    if (isClose && index < positions.length - 1) return;
    path += `${index === 0 ? 'M' : 'L'}${x} ${y}`;
    previous = { x, y };
  });
  return positions.length === 1 ? `${path}h0` : path;
}

function getScaleBar({ camera }: Viewport): NetworkDrawing['scaleBar'] {
  const metersPerUnit = getMetersPerPoint(camera.center[1], camera.zoom);
  const maxLengthM = MAX_SCALE_BAR_WIDTH * metersPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLengthM) ?? 1);
  return { lengthM, width: Math.round(lengthM / metersPerUnit) };
}

/** Returns null for a project that had no features at `before`. */
export async function loadNetworkDrawing(
  reader: SlicedReader,
  projectId: string,
  routes: RouteEvidence[],
  before: string | undefined,
): Promise<NetworkDrawing | null> {
  const allIds = await reader.runQuery((db) => listFeatureIdsBySize(db, projectId, before));
  if (allIds.length === 0) return null;
  const drawnIds = allIds.slice(0, MAX_FEATURE_COUNT);
  const { bounds } = await reader.runQuery((db) => getFeatureTotals(db, projectId));
  const viewport = { camera: fitCamera(bounds, DRAWING_SIZE, INSETS, 20), size: DRAWING_SIZE };
  const gapsByRoute = new Map(routes.map((route) => [route.id, route.gaps]));
  const drawing: NetworkDrawing = {
    areaPath: '',
    routePaths: {},
    objectPaths: {},
    gapPath: '',
    featureCount: drawnIds.length,
    omittedFeatureCount: allIds.length - drawnIds.length,
    scaleBar: getScaleBar(viewport),
  };

  await reader.runInBatches(drawnIds, (db, ids) => {
    for (const { status, geometry } of listFeatureShapes(db, ids, before)) {
      const path = createPath(viewport, getOutline(geometry));
      const paths = geometry.type === 'Point' ? drawing.objectPaths : drawing.routePaths;
      if (geometry.type === 'Polygon') drawing.areaPath += `${path}Z`;
      else paths[status] = (paths[status] ?? '') + path;
    }
    for (const gap of ids.flatMap((id) => gapsByRoute.get(id) ?? [])) {
      drawing.gapPath += createPath(viewport, gap.positions);
    }
  });
  return drawing;
}
