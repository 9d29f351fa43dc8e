import { useLocalSearchParams } from 'expo-router';

import { ScanScreen } from '@/components/scan/ScanScreen';

export default function ScanRoute() {
  const { featureId, taskId } = useLocalSearchParams<{ featureId?: string; taskId?: string }>();
  return <ScanScreen featureId={featureId} taskId={taskId} />;
}
