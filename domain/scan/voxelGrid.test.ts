import { createPose, renderTrenchFrame, renderTrenchWalk } from '@/dev/fakes/depth/syntheticTrench';
import { fuseFrames } from '@/dev/testing/scanFixtures';
import { readTumFrames } from '@/dev/testing/tumFrames';

import { getFootprint } from './footprint';
import type { PointCloud } from './pointCloud';
import { VoxelGrid } from './voxelGrid';

const POSE = createPose({ position: [0, 1.4, 0] });

function getMedianHeight(cloud: PointCloud, isInRegion: (x: number, z: number) => boolean) {
  const heights = cloud.positions.filter(
    (_, offset, positions) =>
      offset % 3 === 1 && isInRegion(positions[offset - 1]!, positions[offset + 1]!),
  );
  return heights.sort()[heights.length >> 1]!;
}

describe('VoxelGrid', () => {
  it('merges repeated samples into the same voxels', () => {
    const frame = renderTrenchFrame(POSE);
    const grid = new VoxelGrid([0, 0, 0]);
    grid.fuseFrame(frame);
    const expectedVoxelCount = grid.voxelCount;

    grid.fuseFrame(frame);

    expect(grid.voxelCount).toBe(expectedVoxelCount);
  });

  it('ignores samples with low confidence', () => {
    const frame = renderTrenchFrame(POSE);
    frame.confidence.fill(0);

    expect(fuseFrames([frame, frame]).pointCount).toBe(0);
  });

  it.each([0, NaN, Infinity, -1, 4.5])('ignores a depth of %d', (depthM) => {
    const frame = renderTrenchFrame(POSE);
    frame.depth.fill(depthM);

    expect(fuseFrames([frame, frame]).pointCount).toBe(0);
  });

  it.each([-40, 40])('ignores samples %d m from its centre', (z) => {
    const frame = renderTrenchFrame(createPose({ position: [0, 1.4, z] }));

    expect(fuseFrames([frame, frame]).pointCount).toBe(0);
  });

  it('stops growing at its capacity', () => {
    const grid = new VoxelGrid([0, 0, 0], 1000);

    grid.fuseFrame(renderTrenchFrame(POSE));

    expect([grid.voxelCount, grid.isFull]).toEqual([1000, true]);
  });

  it('gives points the linear colour of the image', () => {
    const color = { width: 1, height: 1, rgb: Uint8Array.of(255, 128, 0) };
    const frame = { ...renderTrenchFrame(POSE), color };

    expect([...fuseFrames([frame, frame]).colors.subarray(0, 4)]).toEqual([255, 55, 0, 255]);
  });

  it('orients the footprint in the walking direction', () => {
    const { direction } = getFootprint(fuseFrames(renderTrenchWalk(4)).positions);

    expect(direction[2]).toBeCloseTo(-1, 1);
  });
});

const samplesDirectory = process.env.TRENCHLINE_SAMPLES_DIRECTORY;
const describeWithSamples = samplesDirectory ? describe : describe.skip;

describeWithSamples('real TUM frames (requires TRENCHLINE_SAMPLES_DIRECTORY)', () => {
  const CABINET = { x: -1.53, z: -0.456, heightM: 0.554 };
  let cloud: PointCloud;

  beforeAll(() => {
    cloud = fuseFrames(readTumFrames(samplesDirectory!));
  });

  it('puts the floor within 2 cm of zero', () => {
    const heightM = getMedianHeight(cloud, (x, z) => {
      const radiusM = Math.hypot(x - CABINET.x, z - CABINET.z);
      return radiusM >= 0.6 && radiusM <= 1;
    });

    expect(Math.abs(heightM)).toBeLessThan(0.02);
  });

  it('puts the cabinet top within 2 cm of its height', () => {
    const heightM = getMedianHeight(
      cloud,
      (x, z) => Math.abs(x - CABINET.x) <= 0.3 && Math.abs(z - CABINET.z) <= 0.15,
    );

    expect(Math.abs(heightM - CABINET.heightM)).toBeLessThan(0.02);
  });
});
