import { DirectionalLight, HemisphereLight, Scene, WebGLRenderer, type Camera } from 'three';

import { colors } from '@/constants/theme';
import type { GlSurface } from '@/device/gl/types';

import type { Model } from './model';

export interface ModelRenderer {
  drawFrame(camera: Camera): void;
  dispose(): void;
}

/** The members of a canvas that WebGLRenderer uses when it is given a context. */
function createCanvasShim({ drawingBufferWidth, drawingBufferHeight }: WebGL2RenderingContext) {
  const canvas: Partial<HTMLCanvasElement> = {
    width: drawingBufferWidth,
    height: drawingBufferHeight,
    addEventListener() {},
    removeEventListener() {},
  };
  return canvas as HTMLCanvasElement;
}

export function createModelRenderer(surface: GlSurface, model: Model): ModelRenderer {
  const { context } = surface;
  const renderer = new WebGLRenderer({ context, canvas: createCanvasShim(context) });
  renderer.setClearColor(colors.night);
  const headlight = new DirectionalLight(colors.white, 1.4);
  const scene = new Scene().add(
    model.root,
    new HemisphereLight(colors.white, colors.muted, 1.6),
    headlight,
  );

  return {
    drawFrame(camera) {
      camera.getWorldDirection(headlight.position).negate();
      renderer.render(scene, camera);
      surface.presentFrame();
    },
    dispose: () => renderer.dispose(),
  };
}
