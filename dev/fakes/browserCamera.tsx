import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import type { CameraAdapter, CameraViewProps } from '@/device/camera/types';

import { renderJpeg } from './browserImages';
import { createPermissionAdapter } from './browserSensors';
import { drawTrench } from './drawTrench';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const JPEG_QUALITY = 0.85;

function BrowserCameraView({ ref, style, isTorchOn, onReady }: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [seed, setSeed] = useState(Date.now);
  const notifyReady = useEffectEvent(onReady);

  useEffect(() => notifyReady(), []);
  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context) drawTrench(context, PHOTO_SIZE.width, PHOTO_SIZE.height, seed);
  }, [seed]);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      setSeed(seed + 1);
      return renderJpeg(PHOTO_SIZE, JPEG_QUALITY, (context) =>
        drawTrench(context, PHOTO_SIZE.width, PHOTO_SIZE.height, seed),
      );
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        {...PHOTO_SIZE}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          filter: isTorchOn ? 'brightness(1.3)' : undefined,
        }}
      />
    </View>
  );
}

export const browserCamera: CameraAdapter = {
  ...createPermissionAdapter('cameraPermission'),
  View: BrowserCameraView,
};
