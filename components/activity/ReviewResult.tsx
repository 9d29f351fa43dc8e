import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Icon, Text } from '@/components/ui';
import type { ReportDetails } from '@/db/queries/fieldReports';
import type { FieldReport } from '@/db/types';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useCurrentUser } from '@/hooks/useSession';
import { useUserName } from '@/hooks/useUserName';

export function CorrectionButton({ report }: { report: FieldReport }) {
  const { t } = useTranslation();
  return (
    <Button
      size="small"
      variant="tinted"
      icon="create-outline"
      label={t('activity.report.correct')}
      onPress={() =>
        router.navigate(`/projects/${report.projectId}/report?correctsReportId=${report.id}`)
      }
    />
  );
}

export function ReturnReason({ report }: { report: FieldReport }) {
  const { t } = useTranslation();
  const name = useUserName(report.reviewedBy);
  return (
    <Banner
      tone="danger"
      icon="arrow-undo"
      title={t('activity.report.returnedBy', { name })}
      message={report.reviewNote ?? ''}
    />
  );
}

/** Renders nothing while the report awaits its review. */
export function ReviewResult({ details: { report, hasCorrection } }: { details: ReportDetails }) {
  const { t } = useTranslation();
  const name = useUserName(report.reviewedBy);
  const isAuthor = useCurrentUser().id === report.authorId;
  const { canContribute } = getPermissions(useCurrentProject().role);

  if (report.reviewState === 'pending') return null;
  if (report.reviewState === 'approved') {
    return (
      <View className="flex-row items-center gap-1.5">
        <Icon name="shield-checkmark" size={16} color="success" />
        <Text variant="caption" weight="semibold" color="success" className="flex-1">
          {t('activity.report.approvedBy', { name })}
        </Text>
      </View>
    );
  }
  return (
    <>
      <ReturnReason report={report} />
      {hasCorrection && (
        <Text variant="caption" color="muted">
          {t('activity.report.corrected')}
        </Text>
      )}
      {!hasCorrection && isAuthor && canContribute && <CorrectionButton report={report} />}
    </>
  );
}
