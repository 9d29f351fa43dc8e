import { renderTrenchWalk, TRENCH } from '@/dev/fakes/depth/syntheticTrench';
import { captureFrames } from '@/dev/testing/scanFixtures';

import { createMeasurement, getMeasuredSegment, pickSurfacePoint } from './measurement';
import { extractPointCloud } from './pointCloud';
import { getDistance, subtractVectors, type Vector } from './vector';

function pickTarget(positions: ArrayLike<number>, origin: Vector, target: Vector) {
  const [x, y, z] = subtractVectors(target, origin);
  const length = getDistance(origin, target);
  return pickSurfacePoint(positions, { origin, direction: [x / length, y / length, z / length] });
}

describe('createMeasurement', () => {
  it('measures a distance along the straight line', () => {
    expect(createMeasurement('distance', [0, 0, 0], [3, -4, 0]).valueM).toBe(5);
  });

  it('measures a depth vertically', () => {
    expect(createMeasurement('depth', [3, -4, 0], [0, 0, 0]).valueM).toBe(4);
  });

  it('draws a depth upwards from the lower point', () => {
    const segment = getMeasuredSegment(createMeasurement('depth', [0, 0, 0], [3, -4, 1]));

    expect(segment).toEqual([
      [3, -4, 1],
      [3, 0, 1],
    ]);
  });
});

describe('pickSurfacePoint', () => {
  const patch = [0, 0, 0, 0.01, 0, 0, -0.01, 0, 0];

  it('returns null when the ray misses', () => {
    expect(pickTarget(patch, [5, 2, 0], [5, 0, 0])).toBeNull();
  });

  it('ignores an isolated point in front of the surface', () => {
    expect(pickTarget([0, 1, 0, ...patch], [0, 2, 0], [0, 0, 0])).toEqual([0, 0, 0]);
  });

  it('ignores a surface behind the camera', () => {
    expect(pickTarget(patch, [0, 2, 0], [0, 3, 0])).toBeNull();
  });
});

describe('a synthetic trench with 1 cm of noise per metre of distance', () => {
  const session = captureFrames(renderTrenchWalk(5, { noiseM: 0.01 }));
  const { positions } = extractPointCloud(session.getVoxelRecords());
  const stations = [-1.5, -2, -2.5, -3, -3.5, -4, -4.5, -5];

  it.each(stations)('measures 0.60 m deep within 2 cm at z = %d', (z) => {
    const origin: Vector = [0, 3, z + 2];
    const ground = pickTarget(positions, origin, [0.6, 0, z])!;
    const floor = pickTarget(positions, origin, [-0.12, -TRENCH.depthM, z])!;

    const { valueM } = createMeasurement('depth', ground, floor);

    expect(Math.abs(valueM - TRENCH.depthM)).toBeLessThan(0.02);
  });

  it('measures a distance of 3 m within 2 cm', () => {
    const start = pickTarget(positions, [0, 3, -3], [0.6, 0, -1.5])!;
    const end = pickTarget(positions, [0, 3, -3], [0.6, 0, -4.5])!;

    expect(Math.abs(createMeasurement('distance', start, end).valueM - 3)).toBeLessThan(0.02);
  });
});
