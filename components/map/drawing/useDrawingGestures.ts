import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui';
import type { Position } from '@/domain/geometry/types';
import type { Viewport } from '@/domain/map/camera';
import { hasUnsavedChanges, moveVertex, type Vertex } from '@/domain/map/drawing';
import { applyTap } from '@/domain/map/drawingHandles';
import type { FeatureIndex } from '@/domain/map/featureIndex';
import { findSnapTarget } from '@/domain/map/hitTesting';
import type { FeaturePredicate } from '@/domain/map/overlays';
import type { DrawingEditor } from '@/hooks/useDrawing';
import { useDevice } from '@/hooks/useServices';

import { createDrawingShapes } from '../shapes/drawingShapes';

/** Connects a drawing to the map: its shapes, and what taps, drags and Cancel do to it. */
export function useDrawingGestures(
  editor: DrawingEditor,
  index: FeatureIndex,
  viewport: Viewport,
  isVisible: FeaturePredicate,
) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { drawing, update } = editor;

  const { shapes, snapVertex } = useMemo(() => {
    const snap = (position: Position): Vertex =>
      findSnapTarget(index, position, viewport.camera.zoom, isVisible) ?? { position };
    const dragVertex = (vertexIndex: number, position: Position) =>
      update((current) => moveVertex(current, vertexIndex, snap(position)));
    return {
      shapes: drawing ? createDrawingShapes(drawing, viewport, dragVertex) : {},
      snapVertex: snap,
    };
  }, [drawing, index, viewport, isVisible, update]);

  function handleTap(position: Position) {
    haptics.notifySelection();
    const vertex = snapVertex(position);
    update((current) => applyTap(current, viewport, position, vertex));
  }

  async function cancelDrawing() {
    const hasChanges = drawing !== null && hasUnsavedChanges(drawing, editor.original);
    const mayDiscard =
      !hasChanges ||
      (await confirmAction({
        title: t('map.drawing.discardTitle'),
        message: t('map.drawing.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('map.drawing.keepDrawing'),
        destructive: true,
      }));
    if (mayDiscard) editor.discard();
  }

  return { shapes, handleTap, cancelDrawing };
}
