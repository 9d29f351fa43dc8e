import { useLocalSearchParams } from 'expo-router';

import { FeatureTasksScreen } from '@/components/task/FeatureTasksScreen';

export default function FeatureTasksRoute() {
  const { workPackageId } = useLocalSearchParams<{ workPackageId?: string }>();
  return <FeatureTasksScreen workPackageId={workPackageId} />;
}
