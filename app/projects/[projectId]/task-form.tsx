import { useLocalSearchParams } from 'expo-router';

import { TaskFormScreen } from '@/components/task/TaskFormScreen';

export default function TaskFormRoute() {
  const { taskId, workPackageId, featureId } = useLocalSearchParams<{
    taskId?: string;
    workPackageId?: string;
    featureId?: string;
  }>();
  return <TaskFormScreen {...{ taskId, workPackageId, featureId }} />;
}
