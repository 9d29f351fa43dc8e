import { createSquareRing, getOffsetPosition } from '@/dev/testing/mapFeatures';
import { measureWithPyproj } from '@/dev/testing/pyproj';
import { createRandom } from '@/dev/town/random';

import { getAreaM2, getDestination, getLengthM, measureGeometry } from './geodesy';
import { MeasuredLine } from './measuredLine';
import { closeRing } from './positions';
import { getDistanceToGeometryM, locateOnLine } from './proximity';
import type { Geometry, Position } from './types';

const CASE_COUNT = 100;
const REGIONS: [string, Position][] = [
  ['in Germany', [9.6, 52.6]],
  ['on the equator', [-78.5, 0]],
  ['in the Arctic', [15.6, 84]],
  ['in Antarctica', [166.7, -85]],
  ['on the antimeridian', [180, -16.8]],
];

/** Routes, areas and areas with a hole, from 5 m to 50 km across, in both winding orders. */
function createGeometries(center: Position): Geometry[] {
  const random = createRandom(center[0]);
  const createVertices = (radiusM: number) => {
    const vertexCount = 5 + Math.floor(random() * 20);
    const vertices = Array.from({ length: vertexCount }, (_, index) =>
      getDestination(center, (360 * index) / vertexCount, radiusM * (0.6 + random() * 0.4)),
    );
    return random() < 0.5 ? vertices : vertices.reverse();
  };
  return Array.from({ length: CASE_COUNT }, (): Geometry[] => {
    const radiusM = 2.5 * 10 ** (random() * 4);
    const ring = closeRing(createVertices(radiusM));
    return [
      { type: 'LineString', coordinates: createVertices(radiusM) },
      { type: 'Polygon', coordinates: [ring] },
      { type: 'Polygon', coordinates: [ring, closeRing(createVertices(radiusM / 4))] },
    ];
  }).flat();
}

describe('measureGeometry', () => {
  const cases = REGIONS.map(([region, center]) => ({
    region,
    geometries: createGeometries(center),
  }));

  it.each(cases)('matches pyproj within 0.01% $region', ({ geometries }) => {
    const relativeErrors = measureWithPyproj(geometries).map((expected, index) => {
      const { lengthM, areaM2 } = measureGeometry(geometries[index]!);
      return Math.abs((lengthM ?? areaM2 ?? 0) / expected - 1);
    });
    expect(relativeErrors).toHaveLength(geometries.length);
    expect(Math.max(...relativeErrors)).toBeLessThan(0.0001);
  });

  it('gives one degree of the equator its defined length', () => {
    expect(
      getLengthM([
        [0, 0],
        [1, 0],
      ]),
    ).toBeCloseTo((2 * Math.PI * 6378137) / 360, 6);
  });

  it('subtracts a hole from an area', () => {
    expect(getAreaM2([createSquareRing(10), createSquareRing(5)])).toBeCloseTo(300, 0);
  });
});

describe('positions along a route', () => {
  const route = [getOffsetPosition(0, 0), getOffsetPosition(100, 0), getOffsetPosition(100, 100)];

  it('finds the chainage and offset of a position beside the route', () => {
    const { chainageM, offsetM } = locateOnLine(getOffsetPosition(108, 40), route);
    expect([Math.round(chainageM), Math.round(offsetM)]).toEqual([140, 8]);
  });

  it('keeps the corner in a slice that spans it', () => {
    const slice = new MeasuredLine(route).sliceLine(50, 130);
    expect(slice[1]).toEqual(route[1]);
    expect(getLengthM(slice)).toBeCloseTo(80, 3);
  });
});

describe('getDistanceToGeometryM', () => {
  const area: Geometry = {
    type: 'Polygon',
    coordinates: [createSquareRing(50), createSquareRing(10)],
  };

  it('is zero inside an area', () => {
    expect(getDistanceToGeometryM(getOffsetPosition(30, 0), area)).toBe(0);
  });

  it('measures from inside a hole to its edge', () => {
    expect(getDistanceToGeometryM(getOffsetPosition(0, 0), area)).toBeCloseTo(10, 1);
  });

  it('measures across the antimeridian', () => {
    const point: Geometry = { type: 'Point', coordinates: [-179.9995, 0] };
    expect(getDistanceToGeometryM([179.9995, 0], point)).toBeCloseTo(111.3, 1);
  });
});
