import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionSheet, Chip, ChipRow } from '@/components/ui';
import { TASK_STATUSES } from '@/domain/entities';
import { DUE_FILTERS, isFilterActive, type TaskFilter } from '@/domain/tasks';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useLinkedName } from '@/hooks/useLinkedName';
import { useUserServices } from '@/hooks/useServices';
import { useOwnTaskCount } from '@/hooks/useWork';

/** On a narrower screen the icons would push the last chip out of view. */
const MIN_WIDTH_FOR_ICONS = 390;

interface WorkFiltersProps {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}

export function WorkFilters({ filter, onChange }: WorkFiltersProps) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const { userId } = useUserServices();
  const { data: ownTaskCount } = useOwnTaskCount(projectId);
  const { data: packageName } = useLinkedName('workPackageId', filter.workPackageId);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const [openSheet, setOpenSheet] = useState<'status' | 'due' | null>(null);

  return (
    <>
      <ChipRow>
        <Chip
          label={t('common.all')}
          selected={!isFilterActive(filter)}
          onPress={() => onChange({})}
        />
        {packageName ? (
          <Chip
            selected
            icon="close"
            label={packageName}
            onPress={() => onChange({ ...filter, workPackageId: undefined })}
          />
        ) : null}
        {role !== 'viewer' && (
          <Chip
            role="checkbox"
            icon={hasIcons ? 'person-outline' : undefined}
            label={t('work.filter.mine')}
            count={ownTaskCount || undefined}
            selected={filter.assigneeId !== undefined}
            onPress={() =>
              onChange({ ...filter, assigneeId: filter.assigneeId ? undefined : userId })
            }
          />
        )}
        <Chip
          icon={hasIcons ? 'funnel-outline' : undefined}
          label={filter.status ? t(`common.status.${filter.status}`) : t('work.filter.status')}
          selected={filter.status !== undefined}
          onPress={() => setOpenSheet('status')}
        />
        <Chip
          icon={hasIcons ? 'calendar-outline' : undefined}
          label={t(`work.filter.${filter.due ?? 'due'}`)}
          selected={filter.due !== undefined}
          onPress={() => setOpenSheet('due')}
        />
      </ChipRow>
      <ActionSheet
        visible={openSheet === 'status'}
        title={t('work.filter.status')}
        onClose={() => setOpenSheet(null)}
        actions={[undefined, ...TASK_STATUSES].map((status) => ({
          label: status ? t(`common.status.${status}`) : t('work.filter.anyStatus'),
          selected: status === filter.status,
          onPress: () => onChange({ ...filter, status }),
        }))}
      />
      <ActionSheet
        visible={openSheet === 'due'}
        title={t('work.filter.dueTitle')}
        onClose={() => setOpenSheet(null)}
        actions={[undefined, ...DUE_FILTERS].map((due) => ({
          label: t(`work.filter.${due ?? 'anyDue'}`),
          selected: due === filter.due,
          onPress: () => onChange({ ...filter, due }),
        }))}
      />
    </>
  );
}
