import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { getPermissions } from '@/domain/permissions';
import { isFilterActive, type TaskFilter } from '@/domain/tasks';
import { useCurrentProject } from '@/hooks/useCurrentProject';

interface WorkEmptyStateProps {
  hasPackages: boolean;
  filter: TaskFilter;
  onClearFilter(): void;
  onAddPackage(): void;
}

export function WorkEmptyState(props: WorkEmptyStateProps) {
  const { hasPackages, filter, onClearFilter, onAddPackage } = props;
  const { t } = useTranslation();
  const { canManage } = getPermissions(useCurrentProject().role);

  if (!hasPackages) {
    return (
      <EmptyState
        icon="checkbox-outline"
        title={t('work.empty.title')}
        message={t(canManage ? 'work.empty.manager' : 'work.empty.member')}
        action={
          canManage
            ? { label: t('work.newPackage'), icon: 'add', onPress: onAddPackage }
            : undefined
        }
      />
    );
  }
  const isOnlyMine = !isFilterActive({ ...filter, assigneeId: undefined });
  return (
    <EmptyState
      icon={isOnlyMine ? 'person-outline' : 'funnel-outline'}
      title={t(isOnlyMine ? 'work.empty.mineTitle' : 'work.empty.filterTitle')}
      message={t(isOnlyMine ? 'work.empty.mine' : 'work.empty.filter')}
      action={{ label: t('work.filter.showAll'), variant: 'tinted', onPress: onClearFilter }}
    />
  );
}
