import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Text, showErrorToast } from '@/components/ui';
import type { LocationFix } from '@/device/location/types';
import {
  appendFix,
  canUndo,
  deleteVertex,
  findDraftProblem,
  placeVertex,
  undoStep,
  type Drawing,
} from '@/domain/map/drawing';
import type { DrawingEditor, FeatureFields } from '@/hooks/useDrawing';
import { useFormatter } from '@/hooks/useFormatter';
import { useDevice } from '@/hooks/useServices';

import { FeatureFormSheet } from '../feature/FeatureFormSheet';
import { MapPanel } from '../MapPanel';
import type { MyLocation } from '../useMyLocation';
import { getDrawingFigure, getDrawingHint, getDrawingSummary, getWalkingHint } from './drawingText';
import { useWalkRecording } from './useWalkRecording';

interface DrawingPanelProps {
  drawing: Drawing;
  editor: DrawingEditor;
  location: MyLocation;
  onFollowFix(fix: LocationFix): void;
  onSaved(featureId: string): void;
}

export function DrawingPanel({
  drawing,
  editor,
  location,
  onFollowFix,
  onSaved,
}: DrawingPanelProps) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const formatter = useFormatter();
  const [isNaming, setIsNaming] = useState(false);
  const { isRecording, setIsRecording } = useWalkRecording(location.fix, (fix) => {
    editor.update((current) => appendFix(current, [fix.lon, fix.lat], fix.accuracyM));
    onFollowFix(fix);
  });
  const problem = useMemo(() => findDraftProblem(drawing), [drawing]);
  const figure = useMemo(
    () => getDrawingFigure(drawing, problem, formatter),
    [drawing, problem, formatter],
  );
  const summary = getDrawingSummary(drawing);
  const hint = isRecording
    ? getWalkingHint(location.fix, formatter)
    : getDrawingHint(drawing, problem);
  const { selectedIndex } = drawing;

  function saveFeature(fields: FeatureFields) {
    onSaved(editor.save(fields));
    haptics.notifySuccess();
  }

  function finishDrawing() {
    setIsRecording(false);
    if (!editor.original) return setIsNaming(true);
    try {
      saveFeature(editor.original);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function placeObjectAtFix(fix: LocationFix) {
    editor.update((current) => placeVertex(current, { position: [fix.lon, fix.lat] }));
    onFollowFix(fix);
  }

  function renderToolButton() {
    if (selectedIndex !== null) {
      return (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('map.drawing.deletePoint')}
          onPress={() => editor.update((current) => deleteVertex(current, selectedIndex))}
        />
      );
    }
    if (location.isDenied) return null;
    if (drawing.kind === 'object') {
      return (
        <IconButton
          icon="navigate"
          label={t('map.drawing.useMyPosition')}
          onPress={() => location.requestFix(placeObjectAtFix)}
        />
      );
    }
    return (
      <IconButton
        variant={isRecording ? 'filled' : 'raised'}
        icon={isRecording ? 'pause' : 'walk'}
        label={t(isRecording ? 'map.drawing.stopWalking' : 'map.drawing.startWalking')}
        onPress={() => {
          if (!isRecording) location.requestFix(onFollowFix);
          setIsRecording(!isRecording);
        }}
      />
    );
  }

  return (
    <MapPanel label={t('map.draw')}>
      <View className="gap-3.5 px-gutter pt-5">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="display" tabular numberOfLines={1}>
              {figure}
            </Text>
            {summary ? (
              <Text variant="callout" color="muted" numberOfLines={1}>
                {summary}
              </Text>
            ) : null}
            {hint && (
              <Text
                role="status"
                aria-live="polite"
                variant="caption"
                weight="medium"
                color={hint.color}
              >
                {hint.text}
              </Text>
            )}
          </View>
          {renderToolButton()}
        </View>
        <View className="flex-row gap-2.5">
          <Button
            variant="tinted"
            icon="arrow-undo"
            label={t('common.undo')}
            disabled={!canUndo(drawing)}
            onPress={() => editor.update(undoStep)}
            className="min-w-[38%] shrink"
          />
          <Button
            icon="checkmark"
            label={t('map.drawing.finish')}
            disabled={problem !== null}
            onPress={finishDrawing}
            className="grow"
          />
        </View>
      </View>
      {isNaming && (
        <FeatureFormSheet
          kind={drawing.kind}
          onSubmit={saveFeature}
          onClose={() => setIsNaming(false)}
        />
      )}
    </MapPanel>
  );
}
