import {
  CoverageGrid,
  findMissingSide,
  getCoveredLength,
  type CoverageCell,
  type Side,
} from './coverage';
import { getMedianDepth, type DepthFrame, type DepthReading } from './depthFrame';
import { getCameraPosition, getMotion, type Motion, type Pose } from './pose';
import { VoxelGrid } from './voxelGrid';

/** Tracking drifts with distance, so users are guided to save after this length. */
export const SECTION_LENGTH_M = 8;
const MAX_SECTION_LENGTH_M = 12;

const KEYFRAME_TRANSLATION_M = 0.08;
const KEYFRAME_ROTATION_RAD = 0.12;
const KEYFRAME_INTERVAL_S = 1;
const MAX_SPEED_M_PER_S = 0.9;
const MAX_ANGULAR_SPEED_RAD_PER_S = 1.2;
/** No hand moves faster than this; beyond it the tracker has corrected its world origin. */
const JUMP_SPEED_M_PER_S = 2.5;
const JUMP_ANGULAR_SPEED_RAD_PER_S = 8;
const JUMP_TOLERANCE = 0.1;
const MAX_FRAME_GAP_S = 1.5;
const MIN_REALIGNMENT_OVERLAP_RATIO = 0.3;
const MIN_SUBJECT_DISTANCE_M = 0.5;
const MAX_SUBJECT_DISTANCE_M = 3;

/**
 * `realigning` follows any gap in tracking and lasts until a frame matches the fused surface.
 * `poseJumped` and `full` are final: the user saves the section and starts another.
 */
export type CaptureStatus =
  'initializing' | 'capturing' | 'trackingLost' | 'realigning' | 'poseJumped' | 'full';

export type CaptureHint =
  'keepGoing' | 'slower' | 'closer' | 'farther' | 'sectionComplete' | `${Side}SideMissing`;

export interface CaptureProgress {
  status: CaptureStatus;
  hint: CaptureHint;
  voxelCount: number;
  lengthM: number;
  cells: CoverageCell[];
  pose: Pose | null;
}

export const INITIAL_CAPTURE_PROGRESS: CaptureProgress = {
  status: 'initializing',
  hint: 'keepGoing',
  voxelCount: 0,
  lengthM: 0,
  cells: [],
  pose: null,
};

interface TimedMotion extends Motion {
  durationS: number;
}

function getTimedMotion(from: DepthFrame, to: DepthFrame): TimedMotion {
  return { ...getMotion(from.pose, to.pose), durationS: to.timestampS - from.timestampS };
}

function isPoseJump({ translationM, rotationRad, durationS }: TimedMotion): boolean {
  return (
    translationM > JUMP_TOLERANCE + JUMP_SPEED_M_PER_S * durationS ||
    rotationRad > JUMP_TOLERANCE + JUMP_ANGULAR_SPEED_RAD_PER_S * durationS
  );
}

function isTooFast({ translationM, rotationRad, durationS }: TimedMotion): boolean {
  return (
    translationM > MAX_SPEED_M_PER_S * durationS ||
    rotationRad > MAX_ANGULAR_SPEED_RAD_PER_S * durationS
  );
}

function isKeyframeDue({ translationM, rotationRad, durationS }: TimedMotion): boolean {
  return (
    translationM >= KEYFRAME_TRANSLATION_M ||
    rotationRad >= KEYFRAME_ROTATION_RAD ||
    durationS >= KEYFRAME_INTERVAL_S
  );
}

function selectHint(frame: DepthFrame, cells: CoverageCell[], lengthM: number): CaptureHint {
  const distanceM = getMedianDepth(frame) ?? Infinity;
  if (distanceM > MAX_SUBJECT_DISTANCE_M) return 'closer';
  if (distanceM < MIN_SUBJECT_DISTANCE_M) return 'farther';
  const missingSide = findMissingSide(cells, frame.pose);
  if (missingSide) return `${missingSide}SideMissing`;
  return lengthM >= SECTION_LENGTH_M ? 'sectionComplete' : 'keepGoing';
}

/** The state machine of one section: decides which frames to fuse and what to tell the user. */
export class CaptureSession {
  progress = INITIAL_CAPTURE_PROGRESS;

  private readonly coverage = new CoverageGrid();
  private grid: VoxelGrid | null = null;
  private previousFrame: DepthFrame | null = null;
  private previousKeyframe: DepthFrame | null = null;

  getVoxelRecords(): Float32Array {
    return this.grid?.getRecords() ?? new Float32Array();
  }

  /** Returns the same `progress` object when the reading changed nothing. */
  processReading({ trackingState, frame }: DepthReading): CaptureProgress {
    const { status, voxelCount } = this.progress;
    if (status === 'poseJumped' || status === 'full') return this.progress;

    if (trackingState !== 'normal') {
      this.previousFrame = null;
      this.setStatus(voxelCount === 0 ? 'initializing' : 'trackingLost');
    } else if (frame && frame.timestampS !== this.previousFrame?.timestampS) {
      this.processFrame(frame);
    }
    return this.progress;
  }

  private setStatus(status: CaptureStatus): void {
    if (status !== this.progress.status) this.progress = { ...this.progress, status };
  }

  private processFrame(frame: DepthFrame): void {
    const motion = this.previousFrame && getTimedMotion(this.previousFrame, frame);
    const isContinuous = motion !== null && motion.durationS <= MAX_FRAME_GAP_S;
    this.previousFrame = frame;

    if (this.grid && this.grid.voxelCount > 0) {
      if (isContinuous && this.progress.status === 'capturing') {
        if (isPoseJump(motion)) return this.setStatus('poseJumped');
      } else if (this.grid.getOverlapRatio(frame) < MIN_REALIGNMENT_OVERLAP_RATIO) {
        return this.setStatus('realigning');
      }
    }

    this.progress = { ...this.progress, status: 'capturing', pose: frame.pose };
    if (isContinuous && isTooFast(motion)) {
      this.progress = { ...this.progress, hint: 'slower' };
    } else if (
      !this.previousKeyframe ||
      isKeyframeDue(getTimedMotion(this.previousKeyframe, frame))
    ) {
      this.fuseKeyframe(frame);
    }
  }

  private fuseKeyframe(frame: DepthFrame): void {
    this.grid ??= new VoxelGrid(getCameraPosition(frame.pose));
    this.grid.fuseFrame(frame);
    this.coverage.addVoxels(this.grid.getRecords(this.progress.voxelCount));
    this.previousKeyframe = frame;

    const cells = this.coverage.classifyCells();
    const lengthM = getCoveredLength(cells);
    this.progress = {
      status: this.grid.isFull || lengthM >= MAX_SECTION_LENGTH_M ? 'full' : 'capturing',
      hint: selectHint(frame, cells, lengthM),
      voxelCount: this.grid.voxelCount,
      lengthM,
      cells,
      pose: frame.pose,
    };
  }
}
