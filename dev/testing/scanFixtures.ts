import { CaptureSession } from '@/domain/scan/captureSession';
import type { DepthFrame } from '@/domain/scan/depthFrame';
import { extractPointCloud, type PointCloud } from '@/domain/scan/pointCloud';
import { VoxelGrid } from '@/domain/scan/voxelGrid';

export function fuseFrames(frames: DepthFrame[]): PointCloud {
  const grid = new VoxelGrid([0, 0, 0]);
  for (const frame of frames) grid.fuseFrame(frame);
  return extractPointCloud(grid.getRecords());
}

export function captureFrames(frames: DepthFrame[], session = new CaptureSession()) {
  for (const frame of frames) session.processReading({ trackingState: 'normal', frame });
  return session;
}
