import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CorrectionButton, ReturnReason } from '@/components/activity/ReviewResult';
import { Card, SectionTitle, Text } from '@/components/ui';
import { useUncorrectedReports } from '@/hooks/useActivity';
import { useFormatter } from '@/hooks/useFormatter';

/** Further reports move up as these are corrected, so that the tasks stay within reach. */
const MAX_VISIBLE_COUNT = 3;

export function ReturnedReports({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const { data: reports = [] } = useUncorrectedReports(projectId);
  if (reports.length === 0) return null;
  return (
    <View className="pt-1">
      <SectionTitle title={`${t('review.returnedToYou')} · ${reports.length}`} />
      {reports.slice(0, MAX_VISIBLE_COUNT).map((report) => (
        <Card key={report.id} className="mb-3 gap-2.5 p-3.5">
          <View>
            <Text weight="semibold" numberOfLines={2}>
              {report.subjectName}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {[formatDayAndTime(report.capturedAt), report.note].filter(Boolean).join(' · ')}
            </Text>
          </View>
          <ReturnReason report={report} />
          <CorrectionButton report={report} />
        </Card>
      ))}
    </View>
  );
}
