import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagersOnlyScreen } from '@/components/navigation/ManagersOnlyScreen';
import { ErrorState, ListSkeleton, Screen, ScreenScroll, StackHeader } from '@/components/ui';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useImport, type ImportDetail } from '@/hooks/useImports';

import { CrsStep, FailedStep, RunningStep } from './AnalysisSteps';
import { updateImportDraft, useDraftLayerIds } from './importDrafts';
import { OptionsStep } from './OptionsStep';
import { PreviewStep } from './PreviewStep';
import { AppliedStep, UndoneStep } from './ResultSteps';

/** After a failed attempt the import is ready again, and has the options that were tried. */
function ReadySteps({ detail }: { detail: ImportDetail }) {
  const [isConfiguring, setIsConfiguring] = useState(detail.error !== null);
  const draftLayerIds = useDraftLayerIds(detail.id);
  const layerIds = useMemo(
    () =>
      draftLayerIds ??
      detail.options?.layerIds ??
      detail.layers.filter((layer) => !layer.isAnnotation).map(({ id }) => id),
    [draftLayerIds, detail],
  );
  const layers = detail.layers.filter(({ id }) => layerIds.includes(id));

  return isConfiguring ? (
    <OptionsStep detail={detail} layers={layers} onBack={() => setIsConfiguring(false)} />
  ) : (
    <PreviewStep
      detail={detail}
      layerIds={layerIds}
      onLayerIdsChange={(ids) => updateImportDraft(detail.id, { layerIds: ids })}
      onContinue={() => setIsConfiguring(true)}
    />
  );
}

const STEP_BY_STATE = {
  running: RunningStep,
  needs_crs: CrsStep,
  failed: FailedStep,
  ready: ReadySteps,
  applied: AppliedStep,
  undone: UndoneStep,
};

export function ImportScreen() {
  const { t } = useTranslation();
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const { role } = useCurrentProject();
  const { data: detail, error, refetch } = useImport(importId);

  if (!getPermissions(role).canManage) return <ManagersOnlyScreen title={t('gis.title')} />;
  if (detail) {
    const Step = STEP_BY_STATE[detail.state];
    return <Step key={detail.crs} detail={detail} />;
  }
  return (
    <Screen>
      <StackHeader title={t('gis.title')} />
      <ScreenScroll>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </ScreenScroll>
    </Screen>
  );
}
