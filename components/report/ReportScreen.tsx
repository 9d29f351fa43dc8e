import { router } from 'expo-router';
import { useEffect, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoticeScreen } from '@/components/ui';
import { getPermissions } from '@/domain/permissions';
import type { ReportTarget } from '@/domain/report';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useHasReportSubject } from '@/hooks/useReportSubjects';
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
  return <NoticeScreen header={{ title: t('report.title'), leading: 'close' }} {...props} />;
}

/** A link can open the form before the sync has delivered its task or feature. */
function MissingSubject({ target, onArrive }: { target: ReportTarget; onArrive(): void }) {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const { data: hasSubject } = useHasReportSubject(projectId, target);
  const isFirstSync = useIsFirstSync();

  useEffect(() => {
    if (hasSubject) onArrive();
  }, [hasSubject, onArrive]);

  if (isFirstSync) {
    return (
      <ReportNotice
        icon="cloud-download-outline"
        title={t('report.downloadingTitle')}
        message={t('report.downloadingMessage')}
      />
    );
  }
  return (
    <ReportNotice
      icon="help-circle-outline"
      title={t('report.missingTitle')}
      message={t('report.missingMessage')}
      action={{ label: t('report.chooseTask'), onPress: () => setTarget({}) }}
    />
  );
}

function TargetReport({ target }: { target: ReportTarget }) {
  const { projectId, role } = useCurrentProject();
  const services = useUserServices();
  const openSession = () => DraftSession.open(services, projectId, target);
  const [session, setSession] = useState(openSession);

  if (!session) {
    return <MissingSubject target={target} onArrive={() => setSession(openSession())} />;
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
