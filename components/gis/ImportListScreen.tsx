import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ManagersOnlyScreen } from '@/components/navigation/ManagersOnlyScreen';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  ListSection,
  ListSkeleton,
  Pill,
  Screen,
  ScreenScroll,
  StackHeader,
} from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFormatter } from '@/hooks/useFormatter';
import { useImports } from '@/hooks/useImports';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePlanUpload } from '@/hooks/usePlanUpload';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { ErrorCode, hasErrorCode } from '@/services/api/errors';
import type { ImportState, ImportSummary } from '@/services/api/generated';

import { PlanUploadCard } from './PlanUploadCard';

const STATE_TONES: Record<ImportState, Tone> = {
  running: 'warning',
  needs_crs: 'warning',
  ready: 'primary',
  applied: 'success',
  undone: 'neutral',
  failed: 'danger',
};

function openImport({ projectId, id }: ImportSummary) {
  router.push(`/projects/${projectId}/imports/${id}`);
}

function Introduction() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="map-outline" title={t('gis.list.heading')} message={t('gis.list.formats')} />
  );
}

/** The introduction stands in until there is an import to list. */
function EarlierImports() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { data: imports = [], isPending, error, refetch } = useImports();
  if (isPending) return <ListSkeleton rowCount={2} />;
  if (error) {
    return (
      <>
        <Banner
          title={t('gis.list.loadFailed')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
        <Introduction />
      </>
    );
  }
  if (imports.length === 0) return <Introduction />;
  return (
    <ListSection title={t('gis.list.earlier')} footer={t('gis.list.formats')}>
      {imports.map((item) => (
        <ListRow
          key={item.id}
          title={item.fileName}
          subtitle={formatDayAndTime(item.createdAt)}
          trailing={
            <Pill dot label={t(`gis.state.${item.state}`)} tone={STATE_TONES[item.state]} />
          }
          onPress={() => openImport(item)}
        />
      ))}
    </ListSection>
  );
}

export function ImportListScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentProject();
  const isOffline = useIsOffline();
  const { mutation, activeFile } = usePlanUpload();
  const hasFailed = mutation.isError && !hasErrorCode(mutation.error, ErrorCode.cancelled);

  if (!getPermissions(role).canManage) return <ManagersOnlyScreen title={t('gis.title')} />;

  function choosePlan() {
    mutation.mutate(undefined, { onSuccess: (created) => created && openImport(created) });
  }

  return (
    <Screen
      footer={
        <Button
          icon="folder-open-outline"
          label={t('gis.list.choose')}
          disabled={isOffline || mutation.isPending}
          loading={mutation.isPending && !activeFile}
          onPress={choosePlan}
        />
      }
    >
      <StackHeader title={t('gis.title')} />
      <ScreenScroll bottomSpace={24}>
        {isOffline && <Banner icon="cloud-offline" message={t('gis.list.offline')} />}
        {hasFailed && <Banner tone="danger" message={getErrorMessage(mutation.error)} />}
        {activeFile && <PlanUploadCard file={activeFile} />}
        {isOffline ? <Introduction /> : <EarlierImports />}
      </ScreenScroll>
    </Screen>
  );
}
