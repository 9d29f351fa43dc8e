import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, IconButton, ListRow, Sheet } from '@/components/ui';
import type { WorkPackage } from '@/db/types';
import type { OrderedRow } from '@/domain/ordering';
import { useRowSwap } from '@/hooks/useRowSwap';
import { useToday } from '@/hooks/useToday';
import { useTasks, useWorkPackages } from '@/hooks/useWork';
import { getErrorMessage } from '@/i18n/getErrorMessage';

const ROW_HEIGHT = 65;
const MAX_VISIBLE_ROW_COUNT = 7.5;
const PAGE_SIZE = 100;

interface ReorderSheetProps {
  entity: 'workPackage' | 'task';
  title: string;
  subtitle?: string;
  rows: (OrderedRow & { name: string; description?: string })[];
  onEndReached?(): void;
  onClose(): void;
}

/** Buttons instead of dragging, which fails with gloves and screen readers. Each move is saved. */
function ReorderSheet({ entity, rows, onEndReached, ...sheetProps }: ReorderSheetProps) {
  const { t } = useTranslation();
  const swap = useRowSwap(entity, rows);
  return (
    <Sheet
      visible
      scrollable={false}
      footer={
        <>
          {swap.error && <Banner tone="danger" message={getErrorMessage(swap.error)} />}
          <Button label={t('common.done')} onPress={sheetProps.onClose} />
        </>
      }
      {...sheetProps}
    >
      <View
        className="shrink"
        style={{ height: Math.min(rows.length, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT }}
      >
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={onEndReached}
          renderItem={({ item: { name, description }, index }) => (
            <View className="border-t border-border">
              <ListRow
                flush
                title={name}
                subtitle={description}
                action={
                  <>
                    <IconButton
                      variant="tinted"
                      icon="arrow-up"
                      label={t('work.reorder.up', { name })}
                      disabled={index === 0}
                      onPress={() => swap.mutate(index - 1)}
                    />
                    <IconButton
                      variant="tinted"
                      icon="arrow-down"
                      label={t('work.reorder.down', { name })}
                      disabled={index === rows.length - 1}
                      onPress={() => swap.mutate(index)}
                    />
                  </>
                }
              />
            </View>
          )}
        />
      </View>
    </Sheet>
  );
}

export function PackageReorderSheet({
  projectId,
  onClose,
}: {
  projectId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { data: workPackages = [] } = useWorkPackages(projectId);
  return (
    <ReorderSheet
      entity="workPackage"
      title={t('work.reorder.packages')}
      rows={workPackages}
      onClose={onClose}
    />
  );
}

export function TaskReorderSheet({
  workPackage,
  onClose,
}: {
  workPackage: WorkPackage;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = { filter: { workPackageId: workPackage.id }, today: useToday() };
  const { data: tasks = [] } = useTasks(workPackage.projectId, query, limit);
  return (
    <ReorderSheet
      entity="task"
      title={t('work.reorder.tasks')}
      subtitle={t('work.reorder.tasksHint')}
      rows={tasks
        .filter(({ status }) => status !== 'done')
        .map((task) => ({ ...task, name: task.title, description: task.featureName ?? undefined }))}
      onEndReached={() => setLimit(tasks.length + PAGE_SIZE)}
      onClose={onClose}
    />
  );
}
