import { useLocalSearchParams } from 'expo-router';

import { TaskScreen } from '@/components/task/TaskScreen';

export default function TaskRoute() {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return <TaskScreen key={taskId} taskId={taskId} />;
}
