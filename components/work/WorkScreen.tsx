import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ListPlaceholder } from '@/components/navigation/ListPlaceholder';
import { useTabBarInset } from '@/components/navigation/tabBarMetrics';
import { TabHeader } from '@/components/navigation/TabHeader';
import { IconButton, Screen, SearchField } from '@/components/ui';
import { INITIAL_ROW_LIMIT, type RowLimits } from '@/db/queries/work';
import { getPermissions } from '@/domain/permissions';
import { isFilterActive, type TaskFilter } from '@/domain/tasks';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useManualSync } from '@/hooks/useManualSync';
import { useUserNames } from '@/hooks/useMembers';
import { useUserServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useTaskGroups } from '@/hooks/useWork';

import { WorkEmptyState } from './WorkEmptyState';
import { WorkFilters } from './WorkFilters';
import { WorkInbox } from './WorkInbox';
import { WorkListRow } from './WorkListRow';
import { createWorkParams, parseTaskFilter, type WorkParams } from './workParams';
import { listWorkRows, type WorkRow } from './workRows';
import { WorkSheets, type WorkSheet } from './WorkSheets';

interface WorkScreenProps {
  params: object;
  onParamsChange(params: WorkParams): void;
}

/** Each filter starts from its default expansion. */
function useRowLimits(filterKey: string) {
  const [state, setState] = useState<{ filterKey: string; limits: RowLimits } | null>(null);
  const rowLimits = state?.filterKey === filterKey ? state.limits : {};

  const setRowLimit = useCallback(
    (workPackageId: string, limit: number) =>
      setState((previous) => {
        const limits = previous?.filterKey === filterKey ? previous.limits : {};
        return { filterKey, limits: { ...limits, [workPackageId]: limit } };
      }),
    [filterKey],
  );

  return { rowLimits, setRowLimit };
}

export function WorkScreen({ params, onParamsChange }: WorkScreenProps) {
  const { t } = useTranslation();
  const { projectId, role } = useCurrentProject();
  const { canManage } = getPermissions(role);
  const { userId } = useUserServices();
  const manualSync = useManualSync();
  const paddingBottom = useTabBarInset();
  const userNames = useUserNames();
  const today = useToday();
  const [sheet, setSheet] = useState<WorkSheet | null>(null);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);

  const search = useDeferredValue(searchText?.trim() || undefined);
  const filter = { ...parseTaskFilter(params, role, userId), search };
  const filterKey = JSON.stringify(filter);
  const { rowLimits, setRowLimit } = useRowLimits(filterKey);
  const { query, loadMore } = useTaskGroups(projectId, { filter, today }, rowLimits);
  const packageCount = query.data?.packageCount ?? 0;
  const rows = useMemo(
    () => listWorkRows(query.data?.items ?? [], canManage),
    [query.data, canManage],
  );

  const list = useRef<FlashListRef<WorkRow>>(null);
  useEffect(() => {
    list.current?.scrollToTop();
  }, [filterKey]);

  function changeFilter(newFilter: TaskFilter): void {
    if (search && !newFilter.search) setSearchText(null);
    onParamsChange(createWorkParams(newFilter));
  }

  const emptyState = (
    <ListPlaceholder query={query}>
      <WorkEmptyState
        hasPackages={packageCount > 0}
        filter={filter}
        onClearFilter={() => changeFilter({})}
        onAddPackage={() => setSheet({ kind: 'packageForm' })}
      />
    </ListPlaceholder>
  );

  return (
    <Screen>
      <TabHeader
        title={t('work.title')}
        actions={
          <>
            {packageCount > 0 && (
              <IconButton
                variant={searchText === null ? 'raised' : 'dark'}
                icon={searchText === null ? 'search' : 'close'}
                label={t(searchText === null ? 'common.search' : 'common.close')}
                onPress={() => setSearchText(searchText === null ? '' : null)}
              />
            )}
            {canManage && (
              <IconButton
                icon="add"
                label={t('work.add')}
                onPress={() => setSheet({ kind: 'add' })}
              />
            )}
          </>
        }
      />
      {packageCount > 0 && (
        <View className="gap-1.5 px-gutter pb-1.5">
          {searchText !== null && (
            <SearchField
              autoFocus
              label={t('work.filter.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
          <WorkFilters filter={filter} onChange={changeFilter} />
        </View>
      )}
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: 4, paddingBottom }}
        ListHeaderComponent={search ? null : WorkInbox}
        ListEmptyComponent={<View className="px-gutter">{emptyState}</View>}
        renderItem={({ item }) => (
          <WorkListRow
            row={item}
            today={today}
            isFiltered={isFilterActive(filter)}
            userNames={userNames}
            onRowLimitChange={setRowLimit}
            onOpenSheet={setSheet}
          />
        )}
        {...manualSync}
      />
      {canManage && sheet && (
        <WorkSheets
          sheet={sheet}
          packageCount={packageCount}
          onChange={setSheet}
          onPackageCreated={(id) => {
            if (isFilterActive(filter)) changeFilter({});
            else setRowLimit(id, INITIAL_ROW_LIMIT);
          }}
        />
      )}
    </Screen>
  );
}
