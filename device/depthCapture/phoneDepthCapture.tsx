import { useImperativeHandle, useRef } from 'react';

import { decodeFramePacket } from '@/domain/scan/framePacket';
import { depthCaptureModule, type NativeDepthViewHandle } from '@/modules/depth-capture';

import type { DepthCaptureAdapter, DepthViewProps } from './types';

function PhoneDepthView({ ref, style, onUnsupported, onError }: DepthViewProps) {
  const nativeRef = useRef<NativeDepthViewHandle>(null);

  useImperativeHandle(ref, () => ({
    async acquireReading() {
      if (!nativeRef.current) return { trackingState: 'unavailable', frame: null };
      return decodeFramePacket(await nativeRef.current.acquireFrameAsync());
    },
  }));

  if (!depthCaptureModule) return null;
  return (
    <depthCaptureModule.View
      ref={nativeRef}
      style={style}
      onSessionError={({ nativeEvent }) =>
        nativeEvent.isUnsupported ? onUnsupported() : onError(new Error(nativeEvent.message))
      }
    />
  );
}

export const phoneDepthCapture: DepthCaptureAdapter = {
  getSupport: async () => depthCaptureModule?.functions.getSupportAsync() ?? 'unsupported',
  requestInstall: async () => depthCaptureModule?.functions.requestInstallAsync(),
  View: PhoneDepthView,
};
