import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { createWalkingPose, renderTrenchFrame } from '@/dev/fakes/depth/syntheticTrench';
import type { DepthCaptureAdapter, DepthViewProps } from '@/device/depthCapture/types';

/** Delivers one frame, so that no state update follows once a test has seen the coverage map. */
function TestDepthView({ ref }: DepthViewProps) {
  const hasDeliveredFrame = useRef(false);
  useImperativeHandle(ref, () => ({
    async acquireReading() {
      if (hasDeliveredFrame.current) return { trackingState: 'normal', frame: null };
      hasDeliveredFrame.current = true;
      return { trackingState: 'normal', frame: renderTrenchFrame(createWalkingPose(0)) };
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
