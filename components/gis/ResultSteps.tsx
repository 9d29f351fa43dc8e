import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, confirmAction, EmptyState, showErrorToast } from '@/components/ui';
import { useImportActions, type ImportDetail } from '@/hooks/useImports';
import { useUserServices } from '@/hooks/useServices';
import { i18n } from '@/i18n';
import type { ImportUndoResult } from '@/services/api/generated';

import { ChangeFigures } from './ChangeFigures';
import { describeProblem } from './describeProblem';
import { ImportStepScreen } from './ImportStepScreen';
import { SkippedRowsNotice } from './SkippedRows';

const UNDO_COUNT_NAMES = [
  'removedCount',
  'removedTaskCount',
  'revertedCount',
  'keptCount',
  'keptTaskCount',
] as const;

function describeUndo(result: ImportUndoResult): string {
  const lines = UNDO_COUNT_NAMES.filter((name) => result[name] > 0).map((name) =>
    i18n.t(`gis.undo.${name}`, { count: result[name] }),
  );
  return lines.join('\n') || i18n.t('gis.undo.nothing');
}

/** Pulls the import's rows without waiting for the live connection. */
function ShowMapButton({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  useEffect(() => void sync.syncNow(), [sync]);
  return (
    <Button
      icon="map-outline"
      label={t('gis.result.showMap')}
      onPress={() => router.dismissTo(`/projects/${projectId}/map`)}
    />
  );
}

export function AppliedStep({ detail }: { detail: ImportDetail }) {
  const { t } = useTranslation();
  const { previewUndo, undo } = useImportActions(detail.id);
  const { applyResult, error } = detail;

  async function confirmUndo(result: ImportUndoResult) {
    const isConfirmed = await confirmAction({
      title: t('gis.undo.title'),
      message: `${t('gis.undo.effects')}\n${describeUndo(result)}`,
      confirmLabel: t('gis.undo.action'),
      destructive: true,
    });
    if (isConfirmed) undo.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <ImportStepScreen
      detail={detail}
      footer={
        <>
          <ShowMapButton projectId={detail.projectId} />
          <Button
            variant="dangerTinted"
            label={t('gis.undo.action')}
            loading={previewUndo.isPending || undo.isPending}
            onPress={() =>
              previewUndo.mutate(undefined, { onSuccess: confirmUndo, onError: showErrorToast })
            }
          />
        </>
      }
    >
      {error && (
        <Banner tone="danger" title={t('gis.undo.failed')} message={describeProblem(error)} />
      )}
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t('gis.result.title')}
        message={
          applyResult?.taskCount
            ? t('gis.result.withTasks', { count: applyResult.taskCount })
            : t('gis.result.message')
        }
      />
      {applyResult && (
        <Card className="p-4">
          <ChangeFigures counts={applyResult} />
        </Card>
      )}
      <SkippedRowsNotice detail={detail} />
    </ImportStepScreen>
  );
}

export function UndoneStep({ detail }: { detail: ImportDetail }) {
  const { t } = useTranslation();
  return (
    <ImportStepScreen detail={detail} footer={<ShowMapButton projectId={detail.projectId} />}>
      <EmptyState
        icon="arrow-undo-outline"
        tone="neutral"
        title={t('gis.undo.done')}
        message={detail.undoResult ? describeUndo(detail.undoResult) : t('gis.undo.nothing')}
      />
    </ImportStepScreen>
  );
}
