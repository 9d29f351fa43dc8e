import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ActionSheet, Icon, Text, type IconName } from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import { tones } from '@/constants/theme';
import type { Task } from '@/db/types';
import { TASK_STATUSES, type TaskStatus } from '@/domain/entities';

import { useTaskUpdate } from './useTaskUpdate';

const STATUS_ICONS: Record<TaskStatus, IconName> = {
  open: 'ellipse-outline',
  in_progress: 'construct-outline',
  blocked: 'hand-left-outline',
  done: 'checkmark-circle-outline',
};

export function StatusControl({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { setStatus } = useTaskUpdate(task);
  const [isOpen, setIsOpen] = useState(false);
  const tone = statusTones[task.status];
  const label = t(`common.status.${task.status}`);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('task.statusButton', { status: label })}
        onPress={() => setIsOpen(true)}
        className="-my-2 min-h-11 justify-center active:opacity-70"
      >
        <View
          className="min-h-7 flex-row items-center gap-1.5 rounded-full border pl-2.5 pr-2"
          style={{ backgroundColor: tones[tone].tint, borderColor: tones[tone].fill }}
        >
          <Text variant="caption" weight="semibold" color={tone}>
            {label}
          </Text>
          <Icon name="chevron-down" size={15} color={tone} />
        </View>
      </Pressable>
      <ActionSheet
        visible={isOpen}
        title={t('task.changeStatus')}
        onClose={() => setIsOpen(false)}
        actions={TASK_STATUSES.map((status) => ({
          label: t(`common.status.${status}`),
          icon: STATUS_ICONS[status],
          tone: statusTones[status],
          selected: status === task.status,
          onPress: () => setStatus(status),
        }))}
      />
    </>
  );
}
