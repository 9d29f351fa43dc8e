import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  confirmAction,
  goBack,
  IconButton,
  showErrorToast,
  showToast,
} from '@/components/ui';
import type { Task } from '@/db/types';
import { useUserServices } from '@/hooks/useServices';

export function TaskMenu({ task, canManage }: { task: Task; canManage: boolean }) {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(name: string): void {
    router.navigate(`/projects/${task.projectId}/${name}?taskId=${task.id}`);
  }

  async function deleteTask(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('task.deleteTitle', { title: task.title }),
      message: t('task.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    writer.remove('task', task.id);
    showToast(t('task.deleted'));
    goBack();
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('task.options')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={task.title}
        onClose={() => setIsOpen(false)}
        actions={[
          canManage && {
            label: t('task.edit'),
            icon: 'create-outline',
            onPress: () => openRoute('task-form'),
          },
          { label: t('task.addAttachment'), icon: 'attach', onPress: () => openRoute('files') },
          {
            label: t('task.scan'),
            icon: 'scan-outline',
            tone: 'scan',
            onPress: () => openRoute('scan'),
          },
          canManage && {
            label: t('task.delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => deleteTask().catch(showErrorToast),
          },
        ]}
      />
    </>
  );
}
