import {
  createLine,
  createMapFeature,
  createSquareRing,
  createViewport,
  getOffsetPosition,
} from '@/dev/testing/mapFeatures';

import {
  appendFix,
  buildGeometry,
  changeKind,
  deleteVertex,
  findDraftProblem,
  getVertexPositions,
  hasUnsavedChanges,
  restoreDrawing,
  startDrawing,
  startEditing,
  undoStep,
  type Drawing,
} from './drawing';
import { MAX_HANDLE_COUNT, applyTap, getHandles } from './drawingHandles';

const viewport = createViewport(18);
const route = createMapFeature('Street', createLine([-40, 0], [40, 0]));

function tapAt(drawing: Drawing, ...offsets: [number, number][]): Drawing {
  return offsets.reduce((current, offset) => {
    const position = getOffsetPosition(...offset);
    return applyTap(current, viewport, position, { position });
  }, drawing);
}

describe('a new drawing', () => {
  it('adds a vertex per tap', () => {
    const drawing = tapAt(startDrawing('route'), [0, 0], [30, 0]);
    expect(buildGeometry(drawing)).toEqual(createLine([0, 0], [30, 0]));
  });

  it('adds no second vertex for a repeated tap', () => {
    expect(tapAt(startDrawing('route'), [0, 0], [1, 0]).vertices).toHaveLength(1);
  });

  it('cannot be finished as an area with two vertices', () => {
    expect(findDraftProblem(tapAt(startDrawing('area'), [0, 0], [30, 0]))).toBe('too_few_points');
  });

  it('keeps its vertices when a route becomes an area', () => {
    const drawing = tapAt(startDrawing('route'), [0, 0], [30, 0], [30, 30]);
    expect(findDraftProblem(changeKind(drawing, 'area'))).toBeNull();
  });

  it('moves an object with each tap', () => {
    const drawing = tapAt(startDrawing('object'), [0, 0], [30, 0]);
    expect(getVertexPositions(drawing)).toEqual([getOffsetPosition(30, 0)]);
  });

  it('undoes a deletion', () => {
    const drawing = tapAt(startDrawing('route'), [0, 0], [30, 0]);
    expect(undoStep(deleteVertex(drawing, 0)).vertices).toEqual(drawing.vertices);
  });

  it('undoes its last vertex after a restart', () => {
    const drawing = restoreDrawing(tapAt(startDrawing('route'), [0, 0], [30, 0]));
    expect(getVertexPositions(undoStep(drawing))).toEqual([getOffsetPosition(0, 0)]);
  });
});

describe('editing a feature', () => {
  it('moves the selected vertex to the next tap', () => {
    const drawing = tapAt(startEditing(route), [40, 0], [40, 30]);
    expect(buildGeometry(drawing)).toEqual(createLine([-40, 0], [40, 30]));
  });

  it('inserts a vertex at a midpoint and moves it to the next tap', () => {
    const drawing = tapAt(startEditing(route), [0, 0], [0, 30]);
    expect(buildGeometry(drawing)).toEqual(createLine([-40, 0], [0, 30], [40, 0]));
  });

  it('extends a route at its nearer end', () => {
    const drawing = tapAt(startEditing(route), [-60, 20]);
    expect(buildGeometry(drawing)).toEqual(createLine([-60, 20], [-40, 0], [40, 0]));
  });

  it('extends an area at its nearest edge', () => {
    const area = createMapFeature('Plot', { type: 'Polygon', coordinates: [createSquareRing(30)] });
    expect(getVertexPositions(tapAt(startEditing(area), [50, 0]))[2]).toEqual(
      getOffsetPosition(50, 0),
    );
  });

  it('keeps the holes of an area', () => {
    const coordinates = [createSquareRing(30), createSquareRing(5)];
    const area = createMapFeature('Plot', { type: 'Polygon', coordinates });
    expect(buildGeometry(startEditing(area))).toEqual(area.geometry);
  });

  it('has no unsaved changes after its only change is undone', () => {
    expect(hasUnsavedChanges(undoStep(tapAt(startEditing(route), [-60, 20])), route)).toBe(false);
  });

  it('limits the handles of a long route', () => {
    const offsets = Array.from({ length: 2000 }, (_, index): [number, number] => [index * 8, 0]);
    const drawing = startEditing(createMapFeature('Long', createLine(...offsets)));
    expect(getHandles(drawing, viewport)).toHaveLength(MAX_HANDLE_COUNT);
  });
});

describe('walking a route', () => {
  const drawing = appendFix(startDrawing('route'), getOffsetPosition(0, 0), 4);

  it('adds an accurate fix', () => {
    expect(appendFix(drawing, getOffsetPosition(10, 0), 4).vertices).toHaveLength(2);
  });

  it.each([16, null])('drops a fix with an accuracy of %s', (accuracyM) => {
    expect(appendFix(drawing, getOffsetPosition(80, 0), accuracyM)).toBe(drawing);
  });

  it('drops jitter while standing still', () => {
    expect(appendFix(drawing, getOffsetPosition(6, 0), 8)).toBe(drawing);
  });
});
