import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Avatar, StatusPill, Text } from '@/components/ui';
import type { TaskListItem } from '@/db/queries/work';
import { isOverdue } from '@/domain/progress';
import { useFormatter } from '@/hooks/useFormatter';

import { formatDueDate } from './formatDueDate';

interface TaskRowProps {
  task: TaskListItem;
  today: string;
  assigneeName?: string;
}

/** Has no horizontal padding of its own. */
export function TaskRow({ task, today, assigneeName }: TaskRowProps) {
  const dueText = formatDueDate(task, today, useFormatter());
  const featureName =
    task.featureName && !task.title.includes(task.featureName) && task.featureName;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/projects/${task.projectId}/tasks/${task.id}`)}
      className="min-h-[60px] flex-row items-center gap-2 py-2.5 active:opacity-60"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="callout" weight="semibold" numberOfLines={2}>
          {task.title}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          {featureName ? (
            <Text variant="caption" color="muted" numberOfLines={1} className="max-w-full">
              {featureName}
            </Text>
          ) : null}
          {dueText ? (
            <Text
              variant="caption"
              weight="semibold"
              color={isOverdue(task, today) ? 'danger' : 'muted'}
            >
              {dueText}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="max-w-[40%]">
        <StatusPill status={task.status} />
      </View>
      {assigneeName ? <Avatar name={assigneeName} size={28} /> : null}
    </Pressable>
  );
}
