import { useLocalSearchParams } from 'expo-router';

import { ReportScreen } from '@/components/report/ReportScreen';

export default function ReportRoute() {
  const { taskId, featureId, correctsReportId } = useLocalSearchParams<{
    taskId?: string;
    featureId?: string;
    correctsReportId?: string;
  }>();
  return <ReportScreen {...{ taskId, featureId, correctsReportId }} />;
}
