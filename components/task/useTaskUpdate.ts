import { useTranslation } from 'react-i18next';

import { confirmMarkDone } from '@/components/report/confirmReport';
import { showErrorToast, showToast } from '@/components/ui';
import type { Task } from '@/db/types';
import type { TaskStatus } from '@/domain/entities';
import { getStatusForProgress } from '@/domain/tasks';
import { useFormatter } from '@/hooks/useFormatter';
import { useUserServices } from '@/hooks/useServices';
import type { UpdatePayload } from '@/services/writes/payloads';

/** The status that goes with a new `progress`; 100 asks whether the task is done. */
export async function resolveStatus(status: TaskStatus, progress: number): Promise<TaskStatus> {
  const isDone = progress === 100 && status !== 'done' && (await confirmMarkDone());
  return isDone ? 'done' : getStatusForProgress(status, progress);
}

/** One-tap changes of status and progress. Each offers Undo, because it is saved at once. */
export function useTaskUpdate(task: Task) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { writer } = useUserServices();

  /** Returns whether the changes were saved. */
  function saveChanges(changes: UpdatePayload<'task'>): boolean {
    try {
      writer.update('task', task.id, changes);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  const undoAction = {
    label: t('common.undo'),
    onPress: () => saveChanges({ status: task.status, progress: task.progress }),
  };

  function setStatus(status: TaskStatus): void {
    if (status === task.status || !saveChanges({ status })) return;
    showToast(t('task.statusChanged', { status: t(`common.status.${status}`) }), undoAction);
  }

  async function setProgress(progress: number): Promise<void> {
    const status = await resolveStatus(task.status, progress);
    const isUnchanged = status === task.status && progress === task.progress;
    if (isUnchanged || !saveChanges({ progress, status })) return;
    showToast(t('task.progressChanged', { progress: formatPercent(progress) }), undoAction);
  }

  return { setStatus, setProgress };
}
