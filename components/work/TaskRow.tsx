import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { Avatar, StatusPill, Text } from '@/components/ui';
import type { TaskListItem } from '@/db/queries/work';
import { isOverdue } from '@/domain/progress';
import { useFormatter } from '@/hooks/useFormatter';

import { formatDueDate } from './formatDueDate';
import { getFeatureCaption } from './getFeatureCaption';
import { useIsTitleInline } from './useIsTitleInline';

interface TaskRowProps {
  task: TaskListItem;
  today: string;
  assigneeName?: string;
}

/** Has no horizontal padding of its own. */
export function TaskRow({ task, today, assigneeName }: TaskRowProps) {
  const dueText = formatDueDate(task, today, useFormatter());
  const featureName = getFeatureCaption(task);
  const isTitleInline = useIsTitleInline(task.title);
  const title = (
    <Text variant="callout" weight="semibold" numberOfLines={3}>
      {task.title}
    </Text>
  );

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/projects/${task.projectId}/tasks/${task.id}`)}
      className="min-h-[60px] justify-center gap-1 py-2.5 active:opacity-60"
    >
      {!isTitleInline && title}
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          {isTitleInline && title}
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
                className="max-w-full"
              >
                {dueText}
              </Text>
            ) : null}
          </View>
        </View>
        <View className="max-w-[52%]">
          <StatusPill status={task.status} />
        </View>
        {assigneeName ? <Avatar name={assigneeName} size={28} /> : null}
      </View>
    </Pressable>
  );
}
