import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet, confirmAction, showErrorToast, showToast } from '@/components/ui';
import type { PackageSummary } from '@/db/queries/work';
import type { WorkPackage } from '@/db/types';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useUserServices } from '@/hooks/useServices';

import { PackageFormSheet } from './PackageFormSheet';
import { PackageReorderSheet, TaskReorderSheet } from './ReorderSheets';

export type WorkSheet =
  | { kind: 'add' }
  | { kind: 'packageMenu'; summary: PackageSummary }
  | { kind: 'packageForm'; original?: WorkPackage }
  | { kind: 'packageOrder' }
  | { kind: 'taskOrder'; workPackage: WorkPackage };

interface MenuProps {
  packageCount: number;
  onChange(sheet: WorkSheet | null): void;
}

function AddMenu({ packageCount, onChange }: MenuProps) {
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  return (
    <ActionSheet
      visible
      title={t('work.add')}
      onClose={() => onChange(null)}
      actions={[
        packageCount > 0 && {
          label: t('work.newTask'),
          icon: 'checkbox-outline',
          onPress: () => router.navigate(`/projects/${projectId}/task-form`),
        },
        packageCount > 0 && {
          label: t('work.bulk.title'),
          description: t('work.bulk.description'),
          icon: 'map-outline',
          onPress: () => router.navigate(`/projects/${projectId}/feature-tasks`),
        },
        {
          label: t('work.newPackage'),
          icon: 'albums-outline',
          onPress: () => onChange({ kind: 'packageForm' }),
        },
      ]}
    />
  );
}

function PackageMenu({ summary, packageCount, onChange }: MenuProps & { summary: PackageSummary }) {
  const { t } = useTranslation();
  const { writer } = useUserServices();
  const { workPackage, taskCount, doneCount } = summary;
  const { id, projectId, name } = workPackage;

  async function deletePackage(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('work.package.deleteTitle', { name }),
      message:
        taskCount === 0
          ? t('work.package.deleteEmpty')
          : t('work.package.deleteMessage', { count: taskCount }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    writer.remove('workPackage', id);
    showToast(t('work.package.deleted'));
  }

  return (
    <ActionSheet
      visible
      title={name}
      onClose={() => onChange(null)}
      actions={[
        {
          label: t('work.package.edit'),
          icon: 'create-outline',
          onPress: () => onChange({ kind: 'packageForm', original: workPackage }),
        },
        {
          label: t('work.bulk.title'),
          icon: 'map-outline',
          onPress: () =>
            router.navigate(`/projects/${projectId}/feature-tasks?workPackageId=${id}`),
        },
        taskCount - doneCount > 1 && {
          label: t('work.reorder.tasks'),
          icon: 'swap-vertical',
          onPress: () => onChange({ kind: 'taskOrder', workPackage }),
        },
        packageCount > 1 && {
          label: t('work.reorder.packages'),
          icon: 'albums-outline',
          onPress: () => onChange({ kind: 'packageOrder' }),
        },
        {
          label: t('work.package.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => deletePackage().catch(showErrorToast),
        },
      ]}
    />
  );
}

interface WorkSheetsProps extends MenuProps {
  sheet: WorkSheet;
  onPackageCreated(workPackageId: string): void;
}

/** The manager's sheets on the Work tab; one is open at a time. */
export function WorkSheets({ sheet, onPackageCreated, ...menuProps }: WorkSheetsProps) {
  const { projectId } = useCurrentProject();
  const closeSheet = () => menuProps.onChange(null);
  switch (sheet.kind) {
    case 'add':
      return <AddMenu {...menuProps} />;
    case 'packageMenu':
      return <PackageMenu summary={sheet.summary} {...menuProps} />;
    case 'packageForm':
      return (
        <PackageFormSheet
          original={sheet.original}
          onCreated={onPackageCreated}
          onClose={closeSheet}
        />
      );
    case 'packageOrder':
      return <PackageReorderSheet projectId={projectId} onClose={closeSheet} />;
    case 'taskOrder':
      return <TaskReorderSheet workPackage={sheet.workPackage} onClose={closeSheet} />;
  }
}
