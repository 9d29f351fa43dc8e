import { getPlanarDistance } from '../geometry/planar';
import { closeRing, getMidpoint, getSegments } from '../geometry/positions';
import type { Position } from '../geometry/types';
import { convertPositionToScreen, type Viewport } from './camera';
import {
  getVertexPositions,
  insertVertex,
  placeVertex,
  selectVertex,
  type Drawing,
  type Vertex,
} from './drawing';
import { findMarkerAt } from './hitTesting';

export interface Handle {
  type: 'vertex' | 'midpoint';
  /** The vertex's index, or the index that a vertex inserted at the midpoint gets. */
  index: number;
  position: Position;
}

export const MAX_HANDLE_COUNT = 60;
const MIN_HANDLE_SPACING = 14;
const MIN_SEGMENT_LENGTH_FOR_MIDPOINT = 80;

function getMidpointHandles(drawing: Drawing, viewport: Viewport): Handle[] {
  const positions = getVertexPositions(drawing);
  const isRing = drawing.kind === 'area' && positions.length > 2;
  return getSegments(isRing ? closeRing(positions) : positions).flatMap(([start, end], index) => {
    const length = getPlanarDistance(
      convertPositionToScreen(viewport, start),
      convertPositionToScreen(viewport, end),
    );
    return length < MIN_SEGMENT_LENGTH_FOR_MIDPOINT
      ? []
      : [{ type: 'midpoint', index: index + 1, position: getMidpoint(start, end) }];
  });
}

/** The vertices in and near the view that do not overlap; zooming in reveals the others. */
function getVertexHandles(drawing: Drawing, viewport: Viewport): Handle[] {
  const handles: Handle[] = [];
  let previousPoint: [number, number] = [Infinity, Infinity];
  getVertexPositions(drawing).forEach((position, index) => {
    const point = convertPositionToScreen(viewport, position);
    const isRequired = index === drawing.selectedIndex || index === drawing.vertices.length - 1;
    if (isRequired || getPlanarDistance(previousPoint, point) >= MIN_HANDLE_SPACING) {
      handles.push({ type: 'vertex', index, position });
      previousPoint = point;
    }
  });
  return handles;
}

/** The handles nearest to the centre of the view. Midpoints appear only on an existing feature. */
export function getHandles(drawing: Drawing, viewport: Viewport): Handle[] {
  const vertexHandles = getVertexHandles(drawing, viewport);
  if (drawing.kind === 'object') {
    return vertexHandles.slice(-1);
  }
  const center = convertPositionToScreen(viewport, viewport.camera.center);
  return [...vertexHandles, ...(drawing.featureId ? getMidpointHandles(drawing, viewport) : [])]
    .map((handle) => ({
      handle,
      distance: getPlanarDistance(center, convertPositionToScreen(viewport, handle.position)),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_HANDLE_COUNT)
    .map(({ handle }) => handle);
}

/** A tap on a handle selects or inserts a vertex; any other tap places `snappedVertex`. */
export function applyTap(
  drawing: Drawing,
  viewport: Viewport,
  position: Position,
  snappedVertex: Vertex,
): Drawing {
  const handles = drawing.kind === 'object' ? [] : getHandles(drawing, viewport);
  const handle = findMarkerAt(handles, position, viewport.camera.zoom);
  if (!handle) {
    return placeVertex(drawing, snappedVertex);
  }
  if (handle.type === 'midpoint') {
    const inserted = insertVertex(drawing, handle.index, { position: handle.position });
    return selectVertex(inserted, handle.index);
  }
  return selectVertex(drawing, handle.index === drawing.selectedIndex ? null : handle.index);
}
