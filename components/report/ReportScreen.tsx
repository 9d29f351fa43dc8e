import { router } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { getPermissions } from '@/domain/permissions';
import type { ReportTarget } from '@/domain/report';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useUserServices } from '@/hooks/useServices';
import { DraftSession } from '@/services/reports/draftSession';
import { getReportDraftKey } from '@/services/reports/reportDrafts';

import { ReportEditor } from './ReportEditor';
import { TaskChooser } from './TaskChooser';

/** The target lives in the route, so that a restored navigation state reopens the same form. */
function setTarget({ taskId, featureId, correctsReportId }: ReportTarget): void {
  router.setParams({ taskId, featureId, correctsReportId });
}

function ReportNotice(props: ComponentProps<typeof EmptyState>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader leading="close" title={t('report.title')} />
      <EmptyState {...props} />
    </Screen>
  );
}

function TargetReport({ target }: { target: ReportTarget }) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const services = useUserServices();
  const [session] = useState(() => DraftSession.open(services, projectId, target));

  if (!session) {
    return (
      <ReportNotice
        icon="help-circle-outline"
        title={t('report.missingTitle')}
        message={t('report.missingMessage')}
        action={{ label: t('report.chooseTask'), onPress: () => setTarget({}) }}
      />
    );
  }
  return (
    <ReportEditor
      session={session}
      canManage={getPermissions(role).canManage}
      onChangeSubject={() => setTarget({})}
    />
  );
}

export function ReportScreen({ taskId, featureId, correctsReportId }: ReportTarget) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const target = { taskId, featureId, correctsReportId };

  if (!getPermissions(role).canContribute) {
    return (
      <ReportNotice
        icon="eye-outline"
        title={t('report.readOnlyTitle')}
        message={t('report.readOnlyMessage')}
      />
    );
  }
  if (!taskId && !featureId && !correctsReportId) {
    return <TaskChooser projectId={projectId} onChoose={setTarget} />;
  }
  return <TargetReport key={getReportDraftKey(projectId, target)} target={target} />;
}
