import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Camera } from 'three';

import { IconButton, Pill } from '@/components/ui';
import type { GlSurface } from '@/device/gl/types';
import type { Vector } from '@/domain/scan/vector';
import { useDevice } from '@/hooks/useServices';
import { pickModelPoint, type Model } from '@/services/model/model';
import { createModelRenderer, type ModelRenderer } from '@/services/model/modelRenderer';
import {
  createCamera,
  createInitialOrbit,
  createRay,
  panOrbit,
  projectPoint,
  rotateOrbit,
  zoomOrbit,
  type ScreenPoint,
  type ViewportSize,
} from '@/services/model/orbit';

const ZOOM_STEP = 1.5;
const TAP_TOLERANCE = 10;

export type PointProjector = (point: Vector) => ScreenPoint | null;

interface ModelViewerProps {
  model: Model;
  /** Receives the tapped surface point, or null for a tap beside the model. */
  onPick?(point: Vector | null): void;
  /** Content that is drawn over the model and takes no touches. */
  renderOverlay?(project: PointProjector, viewport: ViewportSize): ReactNode;
}

function ModelCanvas({ model, camera }: { model: Model; camera: Camera }) {
  const { gl } = useDevice();
  const [surface, setSurface] = useState<GlSurface | null>(null);
  const rendererRef = useRef<ModelRenderer>(null);

  useEffect(() => {
    if (!surface) return;
    const renderer = createModelRenderer(surface, model);
    rendererRef.current = renderer;
    return () => renderer.dispose();
  }, [surface, model]);

  useEffect(() => {
    const requestId = requestAnimationFrame(() => rendererRef.current?.drawFrame(camera));
    return () => cancelAnimationFrame(requestId);
  }, [surface, model, camera]);

  return <gl.View style={StyleSheet.absoluteFill} onSurfaceCreate={setSurface} />;
}

function OrbitView({
  model,
  viewport,
  onPick,
  renderOverlay,
}: ModelViewerProps & { viewport: ViewportSize }) {
  const { t } = useTranslation();
  const initialOrbit = useMemo(() => createInitialOrbit(model), [model]);
  const [orbit, setOrbit] = useState(initialOrbit);
  const camera = useMemo(() => createCamera(orbit, viewport), [orbit, viewport]);

  function zoomBy(scale: number) {
    setOrbit((current) => zoomOrbit(current, scale));
  }

  const gesture = useSimultaneousGestures(
    usePanGesture({
      runOnJS: true,
      averageTouches: true,
      minDistance: TAP_TOLERANCE,
      onUpdate({ changeX: x, changeY: y, numberOfPointers }) {
        setOrbit((current) =>
          numberOfPointers > 1
            ? panOrbit(current, { x, y }, viewport)
            : rotateOrbit(current, { x, y }),
        );
      },
    }),
    usePinchGesture({ runOnJS: true, onUpdate: ({ scaleChange }) => zoomBy(scaleChange) }),
    useTapGesture({
      runOnJS: true,
      maxDistance: TAP_TOLERANCE,
      onActivate: (tap) => onPick?.(pickModelPoint(model, createRay(camera, viewport, tap))),
    }),
  );

  return (
    <>
      <ModelCanvas key={`${viewport.width}x${viewport.height}`} model={model} camera={camera} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t('model.viewer')}
          accessibilityHint={t('model.gestures')}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {renderOverlay?.((point) => projectPoint(camera, viewport, point), viewport)}
        {model.hasTextures && (
          <View className="absolute bottom-5 left-gutter right-20 flex-row">
            <Pill icon="information-circle" label={t('model.texturesOmitted')} />
          </View>
        )}
      </View>
      <View className="absolute bottom-3 right-3 rounded-full bg-ink">
        <IconButton
          variant="dark"
          icon="add"
          label={t('model.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
        <IconButton
          variant="dark"
          icon="remove"
          label={t('model.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          variant="dark"
          icon="refresh"
          label={t('model.resetView')}
          onPress={() => setOrbit(initialOrbit)}
        />
      </View>
    </>
  );
}

/** Fills its parent. One finger rotates; two fingers pan and zoom. Draws only after a change. */
export function ModelViewer(props: ModelViewerProps) {
  const [viewport, setViewport] = useState<ViewportSize | null>(null);
  return (
    <View
      className="flex-1 overflow-hidden bg-night"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setViewport({ width: layout.width, height: layout.height });
        }
      }}
    >
      {viewport && <OrbitView viewport={viewport} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
