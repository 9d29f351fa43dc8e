import { GLView } from 'expo-gl';

import type { GlAdapter, GlViewProps } from './types';

function PhoneGlView({ style, onSurfaceCreate }: GlViewProps) {
  return (
    <GLView
      style={style}
      onContextCreate={(context) =>
        onSurfaceCreate({ context, presentFrame: () => context.endFrameEXP() })
      }
    />
  );
}

export const phoneGl: GlAdapter = { View: PhoneGlView };
