import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/navigation/PendingScreen';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useLastDefined } from '@/hooks/useLastDefined';
import { useTaskDetails } from '@/hooks/useWork';

import { PlanningGate } from './PlanningGate';
import { TaskForm } from './TaskForm';
import { TaskMissingScreen } from './TaskMissingScreen';

interface TaskFormScreenProps {
  taskId?: string;
  workPackageId?: string;
  featureId?: string;
}

export function TaskFormScreen({ taskId, ...initialLinks }: TaskFormScreenProps) {
  const { t } = useTranslation();
  const query = useTaskDetails(useCurrentProject().projectId, taskId);
  // The form stays open, with its text, if a colleague deletes the task meanwhile.
  const task = useLastDefined(query.data?.task ?? null);
  const title = t(taskId ? 'task.edit' : 'work.newTask');

  if (query.data === undefined) return <PendingScreen title={title} query={query} />;
  if (taskId && !task) return <TaskMissingScreen />;
  return (
    <PlanningGate title={title}>
      {(workPackages) => (
        <TaskForm
          task={task}
          isDeleted={task !== null && query.data === null}
          workPackages={workPackages}
          initialLinks={initialLinks}
        />
      )}
    </PlanningGate>
  );
}
