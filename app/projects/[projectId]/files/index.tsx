import { useLocalSearchParams } from 'expo-router';

import { LinkedFilesScreen } from '@/components/documents/LinkedFilesScreen';

export default function LinkedFilesRoute() {
  const { featureId, taskId } = useLocalSearchParams<{ featureId?: string; taskId?: string }>();
  return <LinkedFilesScreen featureId={featureId} taskId={taskId} />;
}
