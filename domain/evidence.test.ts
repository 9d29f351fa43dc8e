import { findGapsWithShapely, type GapCase } from '@/dev/testing/shapelyGaps';

import type { FeatureStatus } from './entities';
import { computeCoverage, getDocumentedShare, listChainages, locateEvidence } from './evidence';
import { getDestination, getDistanceM, getLengthM, getPositionAlongLine } from './geometry/geodesy';
import { MeasuredLine } from './geometry/measuredLine';
import type { Position } from './geometry/types';

const NORTH = 0;
const EAST = 90;

function computeFor(status: FeatureStatus, chainagesM: number[], builtLengthM = 0) {
  return computeCoverage({ lengthM: 400, status, builtLengthM }, chainagesM, 50);
}

describe('computeCoverage', () => {
  it('covers half the interval to either side of a photo', () => {
    expect(computeFor('in_progress', [100]).covered).toEqual([{ startM: 75, endM: 125 }]);
  });

  it('finds gaps only between the first and last evidence of a route in progress', () => {
    expect(computeFor('in_progress', [230, 125, 100]).gaps).toEqual([{ startM: 150, endM: 205 }]);
  });

  it('makes every uncovered stretch of a built route a gap', () => {
    expect(computeFor('built', [100, 230]).gaps).toEqual([
      { startM: 0, endM: 75 },
      { startM: 125, endM: 205 },
      { startM: 255, endM: 400 },
    ]);
  });

  it('makes a built route without evidence one gap', () => {
    expect(computeFor('built', []).gaps).toEqual([{ startM: 0, endM: 400 }]);
  });

  it('ignores a gap shorter than a metre', () => {
    expect(computeFor('in_progress', [100, 150.5]).gaps).toEqual([]);
  });
});

describe('getDocumentedShare', () => {
  it('is the covered part of a built route', () => {
    expect(getDocumentedShare(computeFor('built', [100, 230]))).toBe(25);
  });

  it('compares the covered length of a route in progress with its built length', () => {
    expect(getDocumentedShare(computeFor('in_progress', [25, 75], 200))).toBe(50);
  });

  it('stays below 100 while there is a gap, however little was reported as built', () => {
    expect(getDocumentedShare(computeFor('in_progress', [100, 200], 10))).toBe(50);
  });

  it('is null before any work', () => {
    expect(getDocumentedShare(computeFor('planned', []))).toBeNull();
  });
});

describe('locateEvidence', () => {
  const start: Position = [9.6, 52.6];
  const line = new MeasuredLine([start, getDestination(start, EAST, 400)]);

  function createPosition(offsetM: number, accuracyM: number | null) {
    const [lon, lat] = getDestination(getDestination(start, EAST, 120), NORTH, offsetM);
    return { lon, lat, accuracyM };
  }

  it('gives the distance from the start for a photo beside the route', () => {
    expect(locateEvidence(line, createPosition(12, 4))).toBeCloseTo(120, 1);
  });

  it('accepts a position of unknown accuracy', () => {
    expect(locateEvidence(line, createPosition(0, null))).toBeCloseTo(120, 1);
  });

  it.each([
    ['no position', { lon: null, lat: null, accuracyM: null }],
    ['an accuracy worse than 50 m', createPosition(0, 51)],
    ['a position more than 30 m from the route', createPosition(31, 4)],
  ])('rejects %s', (_description, position) => {
    expect(locateEvidence(line, position)).toBeNull();
  });
});

describe('gaps compared with shapely and pyproj', () => {
  const ORIGINS: Record<string, Position> = {
    Lindenau: [9.6184, 52.6412],
    Tromsø: [18.95, 69.65],
    Quito: [-78.5, -0.01],
    Sydney: [151.2, -33.87],
    'the antimeridian': [179.995, -16.8],
  };

  /** A winding route of about 5 km, with photos at uneven distances up to 9 m beside it. */
  function createCase(origin: Position, isBuilt: boolean): GapCase {
    const line = [origin];
    for (let index = 0; index < 24; index++) {
      const azimuth = 60 + 70 * Math.sin(index * 1.7);
      line.push(getDestination(line[index]!, azimuth, 40 + ((index * 137) % 400)));
    }
    const photos = Array.from({ length: 60 }, (_, index) => {
      const fraction = 0.05 + 0.9 * ((index * Math.SQRT2) % 1);
      const onRoute = getPositionAlongLine(line, fraction * getLengthM(line));
      return getDestination(onRoute, index * 47, index % 10);
    });
    return { line, photos, isBuilt, intervalM: isBuilt ? 50 : 35 };
  }

  it.each(Object.entries(ORIGINS))('differ by less than 1 m at %s', (_name, origin) => {
    const cases = [createCase(origin, true), createCase(origin, false)];
    const expectedGaps = findGapsWithShapely(cases).flat();

    const gaps = cases.flatMap(({ line: vertices, photos, isBuilt, intervalM }) => {
      const line = new MeasuredLine(vertices);
      const status = isBuilt ? 'built' : 'in_progress';
      const positions = photos.map(([lon, lat]) => ({ lon, lat, accuracyM: 4 }));
      return computeCoverage(
        { lengthM: line.lengthM, status, builtLengthM: 0 },
        listChainages(line, positions),
        intervalM,
      ).gaps.map((gap) => ({ ...gap, positions: line.sliceLine(gap.startM, gap.endM) }));
    });

    expect(expectedGaps.length).toBeGreaterThan(20);
    expect(gaps).toHaveLength(expectedGaps.length);
    const errorsM = gaps.flatMap(({ startM, endM, positions }, index) => {
      const expected = expectedGaps[index]!;
      return [
        Math.abs(startM - expected.startM),
        Math.abs(endM - expected.endM),
        getDistanceM(positions[0]!, expected.start),
        getDistanceM(positions.at(-1)!, expected.end),
      ];
    });
    expect(Math.max(...errorsM)).toBeLessThan(1);
  });
});
