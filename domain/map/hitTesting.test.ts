import {
  createLine,
  createMapFeature,
  createPoint,
  createSquareRing,
  getOffsetPosition,
} from '@/dev/testing/mapFeatures';

import { createFeatureIndex } from './featureIndex';
import { findFeatureAt, findSnapTarget } from './hitTesting';

// One screen point is 0.36 m at this zoom.
const ZOOM = 18;
const isVisible = () => true;
const index = createFeatureIndex([
  createMapFeature('District', { type: 'Polygon', coordinates: [createSquareRing(200)] }),
  createMapFeature('Plot', { type: 'Polygon', coordinates: [createSquareRing(30, 0, 100)] }),
  createMapFeature('Street', createLine([-50, 0], [50, 0])),
  createMapFeature('Cabinet', createPoint(50, 0)),
]);

function findNameAt(eastM: number, northM: number): string | undefined {
  return findFeatureAt(index, getOffsetPosition(eastM, northM), ZOOM, isVisible)?.name;
}

describe('findFeatureAt', () => {
  it('hits a route from 25 points away', () => {
    expect(findNameAt(0, 9)).toBe('Street');
  });

  it('prefers an object to the route that ends at it', () => {
    expect(findNameAt(46, 0)).toBe('Cabinet');
  });

  it('prefers the smaller of two nested areas', () => {
    expect(findNameAt(0, 100)).toBe('Plot');
  });

  it('hits nothing outside every feature', () => {
    expect(findNameAt(300, 0)).toBeUndefined();
  });

  it('ignores hidden features', () => {
    expect(findFeatureAt(index, getOffsetPosition(0, 0), ZOOM, () => false)).toBeNull();
  });
});

describe('findSnapTarget', () => {
  it('snaps exactly onto a nearby vertex', () => {
    expect(findSnapTarget(index, getOffsetPosition(-48, 3), ZOOM, isVisible)).toEqual({
      position: getOffsetPosition(-50, 0),
      featureName: 'Street',
    });
  });

  it('names the object where an object and a vertex coincide', () => {
    const target = findSnapTarget(index, getOffsetPosition(52, 0), ZOOM, isVisible);
    expect(target?.featureName).toBe('Cabinet');
  });

  it('does not snap from the same distance when zoomed in', () => {
    expect(findSnapTarget(index, getOffsetPosition(-48, 3), 21, isVisible)).toBeNull();
  });
});
