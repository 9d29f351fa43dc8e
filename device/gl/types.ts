import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GlSurface {
  context: WebGL2RenderingContext;
  /** Shows what was drawn since the previous call. */
  presentFrame(): void;
}

export interface GlViewProps {
  style: StyleProp<ViewStyle>;
  /** The drawing buffer keeps the size that it has at this call; remount the view to resize it. */
  onSurfaceCreate(surface: GlSurface): void;
}

export interface GlAdapter {
  View: ComponentType<GlViewProps>;
}
