import { createLine, createSquareRing, getOffsetPosition } from '@/dev/testing/mapFeatures';

import { closeRing } from './positions';
import type { Geometry, Position } from './types';
import { findGeometryProblem } from './validation';

function createArea(...vertices: Position[]): Geometry {
  return { type: 'Polygon', coordinates: [closeRing(vertices)] };
}

describe('findGeometryProblem', () => {
  it('rejects a route whose points are all the same', () => {
    expect(findGeometryProblem(createLine([0, 0], [0, 0]))).toBe('too_few_points');
  });

  it('accepts a route that crosses itself', () => {
    expect(findGeometryProblem(createLine([0, 0], [9, 9], [9, 0], [0, 9]))).toBeNull();
  });

  it('rejects an area of two points', () => {
    const area = createArea(getOffsetPosition(0, 0), getOffsetPosition(9, 0));
    expect(findGeometryProblem(area)).toBe('too_few_points');
  });

  it('rejects an area whose outline crosses itself', () => {
    expect(findGeometryProblem(createArea([0, 0], [1, 1], [1, 0], [0, 1]))).toBe(
      'self_intersection',
    );
  });

  it('rejects an area whose points lie on one parallel', () => {
    expect(findGeometryProblem(createArea([9, 52], [9.01, 52], [9.02, 52]))).toBe('no_area');
  });

  it('accepts an area across the antimeridian', () => {
    const area = createArea([179.9, 0], [-179.9, 0], [-179.9, 1], [179.95, 0.5], [179.9, 1]);
    expect(findGeometryProblem(area)).toBeNull();
  });

  it('rejects a hole outside the outline', () => {
    const coordinates = [createSquareRing(10), createSquareRing(2, 50)];
    expect(findGeometryProblem({ type: 'Polygon', coordinates })).toBe('hole_outside');
  });

  it('rejects a latitude beyond the pole', () => {
    expect(findGeometryProblem({ type: 'Point', coordinates: [9, 91] })).toBe('out_of_range');
  });
});
