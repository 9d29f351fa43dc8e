import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Banner, Card, Icon, Pill, StatusPill, SyncStatePill, Text } from '@/components/ui';
import type { ReportDetails } from '@/db/queries/fieldReports';
import type { FieldReport } from '@/db/types';
import { isLowAccuracy } from '@/domain/position';
import { useFormatter } from '@/hooks/useFormatter';

import { AuthorLine } from './AuthorLine';
import { ReviewResult } from './ReviewResult';

interface ReportCardProps {
  details: ReportDetails;
  /** Names the report's task or feature, for lists that mix several. */
  showsSubject?: boolean;
  actions?: ReactNode;
  className?: string;
}

function SubjectLink({ report }: { report: FieldReport }) {
  const { t } = useTranslation();
  const { projectId, taskId, featureId, subjectName } = report;
  const hasSubject = taskId !== null || featureId !== null;

  function openSubject(): void {
    if (taskId) router.navigate(`/projects/${projectId}/tasks/${taskId}`);
    else router.dismissTo(`/projects/${projectId}/map?featureId=${featureId}`);
  }

  return (
    <Pressable
      role="button"
      disabled={!hasSubject}
      onPress={openSubject}
      className="-mt-2.5 min-h-11 flex-row items-center gap-2 border-b border-border py-1.5 active:opacity-60"
    >
      <Text weight="semibold" numberOfLines={2} className="flex-1">
        {hasSubject ? subjectName : t('activity.report.subjectDeleted', { name: subjectName })}
      </Text>
      {hasSubject && <Icon name="chevron-forward" size={18} color="muted" />}
    </Pressable>
  );
}

function ReportValues({ report }: { report: FieldReport }) {
  const { t } = useTranslation();
  const { formatLength, formatPercent } = useFormatter();
  const { status, progress, builtLengthM, accuracyM } = report;
  const pills = [
    report.correctsReportId && (
      <Pill key="correction" icon="create-outline" label={t('activity.report.correction')} />
    ),
    status && <StatusPill key="status" status={status} />,
    progress !== null && <Pill key="progress" tone="primary" label={formatPercent(progress)} />,
    builtLengthM !== null && (
      <Pill
        key="built"
        tone="primary"
        label={t('activity.report.built', { length: formatLength(builtLengthM, 1) })}
      />
    ),
    accuracyM !== null && isLowAccuracy(accuracyM) && (
      <Pill
        key="accuracy"
        tone="warning"
        icon="warning"
        label={t('activity.report.inaccurate', { accuracy: formatLength(accuracyM, 0) })}
      />
    ),
  ].filter(Boolean);
  if (pills.length === 0) return null;
  return <View className="flex-row flex-wrap gap-1.5">{pills}</View>;
}

function AsBuiltValues({ report: { depthM, layingMethod, surface } }: { report: FieldReport }) {
  const { t } = useTranslation();
  const { formatMeasurement } = useFormatter();
  const values = [
    depthM !== null && t('activity.report.depth', { depth: formatMeasurement(depthM) }),
    layingMethod && t(`common.layingMethod.${layingMethod}`),
    surface && t(`common.surface.${surface}`),
  ].filter(Boolean);
  if (values.length === 0) return null;
  return (
    <Text variant="caption" weight="medium" color="muted">
      {values.join(' · ')}
    </Text>
  );
}

export function ReportCard({ details, showsSubject, actions, className = '' }: ReportCardProps) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatLength } = useFormatter();
  const { report, photos, syncState } = details;
  const { lat, accuracyM } = report;
  const uploadingPhotoCount = photos.filter((photo) => !photo.isUploaded).length;
  const missingPhotoCount = report.photoCount - photos.length;
  // The row may reach the server before its photos' rows do.
  const isIncomplete = syncState === 'synced' && missingPhotoCount > 0;

  return (
    <Card testID="report-card" className={`gap-2.5 p-3.5 ${className}`}>
      {showsSubject && <SubjectLink report={report} />}
      <AuthorLine
        userId={report.authorId}
        captionParts={[
          formatDayAndTime(report.capturedAt),
          lat === null && t('activity.report.noPosition'),
          accuracyM !== null && !isLowAccuracy(accuracyM) && `±${formatLength(accuracyM, 0)}`,
        ]}
        trailing={!isIncomplete && <SyncStatePill state={syncState} />}
      />
      <ReportValues report={report} />
      <AsBuiltValues report={report} />
      {report.note ? (
        <Text selectable variant="callout">
          {report.note}
        </Text>
      ) : null}
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      {syncState === 'uploading' && (
        <Text variant="caption" color="warning">
          {t('activity.report.photosArriving', { count: uploadingPhotoCount })}
        </Text>
      )}
      {missingPhotoCount > 0 && (
        <Text variant="caption" color="warning">
          {t('activity.report.photosMissing', { count: missingPhotoCount })}
        </Text>
      )}
      {syncState === 'failed' && (
        <Banner
          tone="danger"
          message={t('activity.report.failed')}
          action={{
            label: t('activity.report.showReason'),
            onPress: () => router.navigate('/unsent'),
          }}
        />
      )}
      <ReviewResult details={details} />
      {actions}
    </Card>
  );
}
