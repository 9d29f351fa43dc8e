import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { createWalkingPose, renderTrenchFrame } from '@/dev/fakes/depth/syntheticTrench';
import type { DepthCaptureAdapter, DepthViewProps } from '@/device/depthCapture/types';

function TestDepthView({ ref }: DepthViewProps) {
  const stepCount = useRef(0);
  useImperativeHandle(ref, () => ({
    async acquireReading() {
      stepCount.current += 1;
      const frame = renderTrenchFrame(createWalkingPose(stepCount.current * 0.1), {
        timestampS: stepCount.current * 0.2,
      });
      return { trackingState: 'normal', frame };
    },
  }));
  return <View testID="depth-view" />;
}

export function createTestDepthCapture(): DepthCaptureAdapter {
  return {
    getSupport: jest.fn(async () => 'supported' as const),
    requestInstall: jest.fn(async () => {}),
    View: TestDepthView,
  };
}
