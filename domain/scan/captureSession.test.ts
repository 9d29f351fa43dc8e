import {
  createPose,
  createWalkingPose,
  renderTrenchFrame,
  renderTrenchWalk,
  type CameraPlacement,
} from '@/dev/fakes/depth/syntheticTrench';
import { captureFrames } from '@/dev/testing/scanFixtures';

import { CaptureSession } from './captureSession';
import type { DepthReading } from './depthFrame';

const LOST_READING: DepthReading = { trackingState: 'insufficientFeatures', frame: null };

function renderWalkingFrame(distanceM: number, timestampS: number) {
  return renderTrenchFrame(createWalkingPose(distanceM), { timestampS });
}

function renderStraightWalk(placement: CameraPlacement) {
  const [x, y] = placement.position;
  return Array.from({ length: 40 }, (_, index) =>
    renderTrenchFrame(createPose({ ...placement, position: [x, y, -index * 0.1] }), {
      timestampS: index * 0.2,
    }),
  );
}

describe('keyframe selection', () => {
  it('skips a frame from nearly the same pose', () => {
    const session = captureFrames([renderWalkingFrame(0, 0)]);
    const expectedVoxelCount = session.progress.voxelCount;

    captureFrames([renderWalkingFrame(0.02, 0.1)], session);

    expect(session.progress.voxelCount).toBe(expectedVoxelCount);
  });

  it('fuses a frame after the camera has moved', () => {
    const session = captureFrames([renderWalkingFrame(0, 0)]);
    const previousVoxelCount = session.progress.voxelCount;

    captureFrames([renderWalkingFrame(0.1, 0.2)], session);

    expect(session.progress.voxelCount).toBeGreaterThan(previousVoxelCount);
  });
});

describe('hints', () => {
  it('has no complaint about a steady walk', () => {
    expect(captureFrames(renderTrenchWalk(3)).progress.hint).toBe('keepGoing');
  });

  it('asks to slow down at 1.5 m/s', () => {
    const session = captureFrames([renderWalkingFrame(0, 0), renderWalkingFrame(0.15, 0.1)]);

    expect(session.progress.hint).toBe('slower');
  });

  it.each([
    [3.5, 'closer'],
    [0.3, 'farther'],
  ])('at a height of %d m gives the hint %s', (heightM, expectedHint) => {
    const frame = renderTrenchFrame(createPose({ position: [3, heightM, 0] }));

    expect(captureFrames([frame]).progress.hint).toBe(expectedHint);
  });

  it.each([
    [0.6, 'leftSideMissing'],
    [-0.6, 'rightSideMissing'],
  ])('walking at x = %d gives the hint %s', (x, expectedHint) => {
    const frames = renderStraightWalk({ position: [x, 1.3, 0], pitchRad: Math.PI / 2 });

    expect(captureFrames(frames).progress.hint).toBe(expectedHint);
  });

  it('suggests saving after 8 m', () => {
    expect(captureFrames(renderTrenchWalk(7)).progress.hint).toBe('sectionComplete');
  });
});

describe('interruptions', () => {
  it('stays initializing until tracking starts', () => {
    expect(new CaptureSession().processReading(LOST_READING).status).toBe('initializing');
  });

  it('pauses when tracking is lost', () => {
    const session = captureFrames(renderTrenchWalk(1));

    expect(session.processReading(LOST_READING).status).toBe('trackingLost');
  });

  it('resumes when the camera sees the scanned surface again', () => {
    const session = captureFrames(renderTrenchWalk(1));
    session.processReading(LOST_READING);

    captureFrames([renderWalkingFrame(0.8, 5)], session);

    expect(session.progress.status).toBe('capturing');
  });

  it('does not resume when the world has shifted vertically during a gap', () => {
    const session = captureFrames(renderTrenchWalk(1));
    const frame = renderWalkingFrame(0.8, 5);
    const shiftedPose = frame.pose.map((value, index) => (index === 13 ? value + 0.1 : value));

    captureFrames([{ ...frame, pose: shiftedPose }], session);

    expect(session.progress.status).toBe('realigning');
  });

  it('keeps its voxels and fuses nothing more after a pose jump', () => {
    const session = captureFrames(renderTrenchWalk(1));
    const { voxelCount } = session.progress;

    captureFrames([renderWalkingFrame(2, 2.1), renderWalkingFrame(2.1, 2.3)], session);

    expect(session.progress).toMatchObject({ status: 'poseJumped', voxelCount });
  });

  it('ends the section at 12 m', () => {
    const { progress } = captureFrames(renderTrenchWalk(13));

    expect([progress.status, Math.floor(progress.lengthM)]).toEqual(['full', 12]);
  });
});
