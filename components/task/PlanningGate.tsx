import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ManagersOnlyScreen } from '@/components/navigation/ManagersOnlyScreen';
import { PendingScreen } from '@/components/navigation/PendingScreen';
import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { PackageFormSheet } from '@/components/work/PackageFormSheet';
import type { WorkPackage } from '@/db/types';
import { getPermissions } from '@/domain/permissions';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useIsFirstSync } from '@/hooks/useIsFirstSync';
import { useWorkPackages } from '@/hooks/useWork';

interface PlanningGateProps {
  title: string;
  children(workPackages: WorkPackage[]): ReactNode;
}

/** Renders a task form only for a manager, and only once the project has a work package. */
export function PlanningGate({ title, children }: PlanningGateProps) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const query = useWorkPackages(projectId);
  const isFirstSync = useIsFirstSync();
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (!getPermissions(role).canManage) return <ManagersOnlyScreen title={title} />;
  if (!query.data) return <PendingScreen title={title} query={query} />;
  if (query.data.length > 0) return children(query.data);
  if (isFirstSync) return <PendingScreen title={title} />;
  return (
    <Screen>
      <StackHeader leading="close" title={title} />
      <EmptyState
        icon="albums-outline"
        title={t('task.form.noPackageTitle')}
        message={t('task.form.noPackageMessage')}
        action={{ label: t('work.newPackage'), icon: 'add', onPress: () => setIsFormOpen(true) }}
      />
      {isFormOpen && <PackageFormSheet onClose={() => setIsFormOpen(false)} />}
    </Screen>
  );
}
