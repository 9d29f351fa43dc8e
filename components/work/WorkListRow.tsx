import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Divider, IconButton } from '@/components/ui';
import { INITIAL_ROW_LIMIT } from '@/db/queries/work';
import { useFormatter } from '@/hooks/useFormatter';

import { PackageHeader } from './PackageHeader';
import { TaskRow } from './TaskRow';
import type { WorkRow } from './workRows';
import type { WorkSheet } from './WorkSheets';

const ROW_LIMIT_STEP = 100;

interface WorkListRowProps {
  row: WorkRow;
  today: string;
  isFiltered: boolean;
  userNames: ReadonlyMap<string, string>;
  onRowLimitChange(workPackageId: string, limit: number): void;
  onOpenSheet(sheet: WorkSheet): void;
}

function RowContent(props: WorkListRowProps) {
  const { row, today, isFiltered, userNames, onRowLimitChange, onOpenSheet } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  switch (row.kind) {
    case 'package':
      return (
        <PackageHeader
          summary={row.summary}
          isExpanded={row.isExpanded}
          matchCount={isFiltered ? row.matchCount : null}
          onToggle={() =>
            onRowLimitChange(row.summary.workPackage.id, row.isExpanded ? 0 : INITIAL_ROW_LIMIT)
          }
        />
      );
    case 'task':
      return (
        <>
          {!row.isFirst && <Divider />}
          <TaskRow
            task={row.task}
            today={today}
            assigneeName={userNames.get(row.task.assigneeId ?? '')}
          />
        </>
      );
    case 'more':
      return (
        <Button
          size="small"
          variant="neutral"
          label={t('work.showMore', { remaining: formatNumber(row.remainingCount) })}
          onPress={() => onRowLimitChange(row.workPackageId, row.loadedCount + ROW_LIMIT_STEP)}
          className="mb-3"
        />
      );
    case 'actions': {
      const { id, projectId, name } = row.summary.workPackage;
      return (
        <View className="-mx-4 flex-row items-center justify-between border-t border-border py-1 pr-1">
          <Button
            size="small"
            variant="plain"
            icon="add"
            label={t('work.package.addTask')}
            onPress={() => router.navigate(`/projects/${projectId}/task-form?workPackageId=${id}`)}
            className="shrink"
          />
          <IconButton
            variant="plain"
            color="muted"
            icon="ellipsis-horizontal"
            label={t('work.package.options', { name })}
            onPress={() => onOpenSheet({ kind: 'packageMenu', summary: row.summary })}
          />
        </View>
      );
    }
  }
}

/**
 * One slice of a package's card. It has a border, since shadows would show between slices.
 * Memoized, so that a keystroke in the search field renders no rows.
 */
export const WorkListRow = memo(function WorkListRow(props: WorkListRowProps) {
  const { kind, isLast } = props.row;
  const top = kind === 'package' ? 'rounded-t-card border-t' : '';
  const bottom = isLast ? 'mb-3 rounded-b-card border-b' : '';
  return (
    <View className={`mx-gutter border-x border-border/60 bg-card px-4 ${top} ${bottom}`}>
      <RowContent {...props} />
    </View>
  );
});
