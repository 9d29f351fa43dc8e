import { z } from 'zod';

import { FEATURE_KINDS } from '../entities';
import { getDistanceM } from '../geometry/geodesy';
import { closeRing, getOutline, removeRepeatedPositions } from '../geometry/positions';
import { locateOnLine } from '../geometry/proximity';
import type { Geometry, Position } from '../geometry/types';
import { findGeometryProblem, positionSchema, type GeometryProblem } from '../geometry/validation';
import type { MapFeature } from './featureIndex';

const vertexSchema = z.object({
  position: positionSchema,
  /** The name of the feature that the vertex snapped to. */
  featureName: z.string().optional(),
});

/** The persisted part of a drawing. */
export const draftSchema = z.object({
  kind: z.enum(FEATURE_KINDS),
  /** Set while the geometry of an existing feature is edited. */
  featureId: z.string().nullable(),
  vertices: z.array(vertexSchema),
  /** Closed rings of an imported area, carried through unchanged. */
  holes: z.array(z.array(positionSchema)),
});

export type Vertex = z.infer<typeof vertexSchema>;
export type Draft = z.infer<typeof draftSchema>;

export interface Drawing extends Draft {
  selectedIndex: number | null;
  undoStack: Vertex[][];
}

export const MAX_FIX_ACCURACY_M = 15;
const MIN_FIX_SPACING_M = 3;
const MAX_UNDO_DEPTH = 50;

export function restoreDrawing(draft: Draft): Drawing {
  return { ...draft, selectedIndex: null, undoStack: [] };
}

export function startDrawing(kind: Draft['kind']): Drawing {
  return restoreDrawing({ kind, featureId: null, vertices: [], holes: [] });
}

export function startEditing({ id, kind, geometry }: MapFeature): Drawing {
  const isPolygon = geometry.type === 'Polygon';
  const positions = isPolygon ? getOutline(geometry).slice(0, -1) : getOutline(geometry);
  return restoreDrawing({
    kind,
    featureId: id,
    vertices: positions.map((position) => ({ position })),
    holes: isPolygon ? geometry.coordinates.slice(1) : [],
  });
}

export function getVertexPositions({ vertices }: Draft): Position[] {
  return vertices.map((vertex) => vertex.position);
}

function replaceVertices(drawing: Drawing, vertices: Vertex[]): Drawing {
  const undoStack = [...drawing.undoStack, drawing.vertices].slice(-MAX_UNDO_DEPTH);
  return { ...drawing, vertices, undoStack, selectedIndex: null };
}

/** Keeps the vertices, so a wrong choice of kind costs nothing; an object uses the last one. */
export function changeKind(drawing: Drawing, kind: Draft['kind']): Drawing {
  return { ...drawing, kind, selectedIndex: null };
}

export function selectVertex(drawing: Drawing, selectedIndex: number | null): Drawing {
  return { ...drawing, selectedIndex };
}

export function insertVertex(drawing: Drawing, index: number, vertex: Vertex): Drawing {
  const { vertices } = drawing;
  return replaceVertices(drawing, [...vertices.slice(0, index), vertex, ...vertices.slice(index)]);
}

export function moveVertex(drawing: Drawing, index: number, vertex: Vertex): Drawing {
  const vertices = drawing.vertices.map((other, otherIndex) =>
    otherIndex === index ? vertex : other,
  );
  return replaceVertices(drawing, vertices);
}

export function deleteVertex(drawing: Drawing, index: number): Drawing {
  const vertices = drawing.vertices.filter((_, otherIndex) => otherIndex !== index);
  return replaceVertices(drawing, vertices);
}

/** An existing route grows at its nearer end, an existing area at its nearest edge. */
function getInsertionIndex(drawing: Drawing, position: Position): number {
  const positions = getVertexPositions(drawing);
  if (!drawing.featureId || positions.length < 2) {
    return positions.length;
  }
  if (drawing.kind === 'area') {
    return locateOnLine(position, closeRing(positions)).segmentIndex + 1;
  }
  const isNearerToStart =
    getDistanceM(position, positions[0]!) < getDistanceM(position, positions.at(-1)!);
  return isNearerToStart ? 0 : positions.length;
}

/** Moves the selected vertex or the object to `vertex`; otherwise adds it. */
export function placeVertex(drawing: Drawing, vertex: Vertex): Drawing {
  if (drawing.kind === 'object') {
    return replaceVertices(drawing, [vertex]);
  }
  if (drawing.selectedIndex !== null) {
    return moveVertex(drawing, drawing.selectedIndex, vertex);
  }
  return insertVertex(drawing, getInsertionIndex(drawing, vertex.position), vertex);
}

export function isAccurateFix(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM <= MAX_FIX_ACCURACY_M;
}

/** Ignores an inaccurate fix, and one so near the last vertex that jitter would add length. */
export function appendFix(drawing: Drawing, position: Position, accuracyM: number | null): Drawing {
  if (!isAccurateFix(accuracyM)) {
    return drawing;
  }
  const lastPosition = drawing.vertices.at(-1)?.position;
  const minSpacingM = Math.max(MIN_FIX_SPACING_M, accuracyM);
  if (lastPosition && getDistanceM(lastPosition, position) < minSpacingM) {
    return drawing;
  }
  return insertVertex(drawing, drawing.vertices.length, { position });
}

export function canUndo({ undoStack, featureId, vertices }: Drawing): boolean {
  return undoStack.length > 0 || (featureId === null && vertices.length > 0);
}

/** Without a recorded step, as after a restart, a new drawing loses its last vertex. */
export function undoStep(drawing: Drawing): Drawing {
  if (!canUndo(drawing)) {
    return drawing;
  }
  const vertices = drawing.undoStack.at(-1) ?? drawing.vertices.slice(0, -1);
  return { ...drawing, vertices, undoStack: drawing.undoStack.slice(0, -1), selectedIndex: null };
}

/** Returns null while there is no vertex. */
export function buildGeometry(draft: Draft): Geometry | null {
  const positions = removeRepeatedPositions(getVertexPositions(draft));
  if (positions.length === 0) {
    return null;
  }
  switch (draft.kind) {
    case 'object':
      return { type: 'Point', coordinates: positions.at(-1)! };
    case 'route':
      return { type: 'LineString', coordinates: positions };
    case 'area':
      return {
        type: 'Polygon',
        coordinates: [removeRepeatedPositions(closeRing(positions)), ...draft.holes],
      };
  }
}

export function findDraftProblem(draft: Draft): GeometryProblem | null {
  const geometry = buildGeometry(draft);
  return geometry ? findGeometryProblem(geometry) : 'too_few_points';
}

export function hasUnsavedChanges(draft: Draft, original: MapFeature | null): boolean {
  const originalGeometry = original && buildGeometry(startEditing(original));
  return JSON.stringify(buildGeometry(draft)) !== JSON.stringify(originalGeometry);
}
