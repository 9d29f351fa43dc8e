import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { previewStore, updatePreviewSettings } from '@/dev/fakes/previewStore';
import type { DepthCaptureAdapter, DepthViewProps } from '@/device/depthCapture/types';
import type { ColorImage } from '@/domain/scan/depthFrame';

import { createWalkingPose, renderTrenchFrame } from './syntheticTrench';

const STEP_DURATION_S = 0.15;
const STEP_LENGTH_M = 0.1;
const WALK_LENGTH_M = 5.4;
const POSE_JUMP_M = 1.5;
const VIEWFINDER_SIZE = { width: 288, height: 216 };

/** Turns the landscape sensor image upright. */
function drawViewfinder(canvas: HTMLCanvasElement, { width, height, rgb }: ColorImage): void {
  const image = new ImageData(height, width);
  image.data.fill(255);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const screenRow = pixelIndex % width;
    const screenColumn = height - 1 - Math.floor(pixelIndex / width);
    const color = rgb.subarray(pixelIndex * 3, pixelIndex * 3 + 3);
    image.data.set(color, (screenRow * height + screenColumn) * 4);
  }
  canvas.getContext('2d')?.putImageData(image, 0, 0);
}

/** Walks one step along the synthetic trench for each reading. */
function BrowserDepthView({ ref, style, onError }: DepthViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const stepCount = useRef(0);
  const notifyError = useEffectEvent(onError);

  useEffect(() => {
    if (previewStore.getState().depthFault === 'startFailure') {
      notifyError(new Error('Simulated failure of the depth session.'));
    }
    const { color } = renderTrenchFrame(createWalkingPose(0), VIEWFINDER_SIZE);
    if (canvasRef.current) drawViewfinder(canvasRef.current, color);
  }, []);

  useImperativeHandle(ref, () => ({
    async acquireReading() {
      const { depthFault } = previewStore.getState();
      if (depthFault === 'trackingLost') {
        return { trackingState: 'insufficientFeatures', frame: null };
      }
      stepCount.current += 1;
      const walkedM = Math.min(stepCount.current * STEP_LENGTH_M, WALK_LENGTH_M);
      const pose = createWalkingPose(walkedM + (depthFault === 'poseJump' ? POSE_JUMP_M : 0));
      if (canvasRef.current) {
        drawViewfinder(canvasRef.current, renderTrenchFrame(pose, VIEWFINDER_SIZE).color);
      }
      const frame = renderTrenchFrame(pose, { timestampS: stepCount.current * STEP_DURATION_S });
      return { trackingState: 'normal', frame };
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={VIEWFINDER_SIZE.height}
        height={VIEWFINDER_SIZE.width}
        style={{ width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}

export const browserDepthCapture: DepthCaptureAdapter = {
  async getSupport() {
    const { hasDepthSensor, depthFault } = previewStore.getState();
    if (!hasDepthSensor) return 'unsupported';
    return depthFault === 'installRequired' ? 'installRequired' : 'supported';
  },
  requestInstall: async () => updatePreviewSettings({ depthFault: 'none' }),
  View: BrowserDepthView,
};
