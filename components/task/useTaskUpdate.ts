import { useMutation } from '@tanstack/react-query';

import { confirmMarkDone } from '@/components/report/confirmReport';
import { showErrorToast } from '@/components/ui';
import type { Task } from '@/db/types';
import type { TaskStatus } from '@/domain/entities';
import { getStatusForProgress } from '@/domain/tasks';
import { useUserServices } from '@/hooks/useServices';
import type { UpdatePayload } from '@/services/writes/payloads';

/** The status that goes with a new `progress`; 100 asks whether the task is done. */
export async function resolveStatus(status: TaskStatus, progress: number): Promise<TaskStatus> {
  const isDone = progress === 100 && status !== 'done' && (await confirmMarkDone());
  return isDone ? 'done' : getStatusForProgress(status, progress);
}

export function useTaskUpdate(task: Task) {
  const { writer } = useUserServices();
  const { mutate: updateTask } = useMutation({
    mutationFn: async (changes: UpdatePayload<'task'>) => writer.update('task', task.id, changes),
    onError: showErrorToast,
  });
  return {
    setStatus: (status: TaskStatus) => updateTask({ status }),
    setProgress: async (progress: number) =>
      updateTask({ progress, status: await resolveStatus(task.status, progress) }),
  };
}
