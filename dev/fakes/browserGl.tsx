import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import type { GlAdapter, GlViewProps } from '@/device/gl/types';

function BrowserGlView({ style, onSurfaceCreate }: GlViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const notifySurfaceCreate = useEffectEvent(onSurfaceCreate);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    canvas.width = canvas.clientWidth * window.devicePixelRatio;
    canvas.height = canvas.clientHeight * window.devicePixelRatio;
    const context = canvas.getContext('webgl2', { antialias: false, preserveDrawingBuffer: true });
    if (!context) throw new Error('The browser has no WebGL 2 context.');
    notifySurfaceCreate({ context, presentFrame: () => context.flush() });
  }, []);

  return (
    <View style={style}>
      <canvas ref={canvasRef} style={{ width: '100%', height: '100%' }} />
    </View>
  );
}

export const browserGl: GlAdapter = { View: BrowserGlView };
