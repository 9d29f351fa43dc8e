import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getFeatureTypeName } from '@/components/map/featureAppearance';
import { ListPlaceholder } from '@/components/navigation/ListPlaceholder';
import { Button, Chip, ChipRow, EmptyState, Icon, SearchField, Text } from '@/components/ui';
import type { FeatureListItem } from '@/db/queries/features';
import { listTaskCandidates, type FeatureType } from '@/db/queries/featureTasks';
import { useCurrentProject } from '@/hooks/useCurrentProject';
import { useFeatureTypes, useTaskCandidates } from '@/hooks/useFeatureTasks';
import { useUserServices } from '@/hooks/useServices';

const PAGE_SIZE = 100;

/** Feature names by id. */
export type FeatureSelection = ReadonlyMap<string, string>;

interface FeatureChecklistProps {
  workPackageId: string;
  header: ReactNode;
  selection: FeatureSelection;
  onChange(selection: FeatureSelection): void;
}

interface FeatureCheckboxProps {
  feature: FeatureListItem;
  isChecked: boolean;
  onPress(): void;
}

function FeatureCheckbox({ feature, isChecked, onPress }: FeatureCheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-t border-border bg-card px-gutter py-2 active:opacity-60"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'primary' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="callout" weight="semibold" numberOfLines={2}>
          {feature.name}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {getFeatureTypeName(feature)}
        </Text>
      </View>
    </Pressable>
  );
}

export function FeatureChecklist(props: FeatureChecklistProps) {
  const { workPackageId, header, selection, onChange } = props;
  const { t } = useTranslation();
  const { projectId } = useCurrentProject();
  const { db } = useUserServices();
  const [type, setType] = useState<FeatureType | null>(null);
  const [search, setSearch] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const filter = { workPackageId, type, search };
  const { data: types = [] } = useFeatureTypes(projectId);
  const { data: candidates = [], ...query } = useTaskCandidates(projectId, filter, limit);

  function toggleFeature({ id, name }: FeatureListItem): void {
    const newSelection = new Map(selection);
    if (!newSelection.delete(id)) newSelection.set(id, name);
    onChange(newSelection);
  }

  /** Includes the matches that the list has not loaded. */
  function selectAll(): void {
    const newSelection = new Map(selection);
    listTaskCandidates(db, projectId, filter).forEach(({ id, name }) => newSelection.set(id, name));
    onChange(newSelection);
  }

  const emptyState = (
    <ListPlaceholder query={query}>
      <EmptyState
        icon="map-outline"
        title={t('work.bulk.emptyTitle')}
        message={t('work.bulk.emptyMessage')}
      />
    </ListPlaceholder>
  );

  return (
    <FlashList
      data={candidates}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => setLimit(candidates.length + PAGE_SIZE)}
      ListEmptyComponent={<View className="px-gutter">{emptyState}</View>}
      ListHeaderComponent={
        <View className="px-gutter pt-1.5">
          {header}
          <SearchField
            label={t('work.bulk.search')}
            value={search}
            onChangeText={setSearch}
            className="mb-1.5 mt-3"
          />
          <ChipRow>
            {[null, ...types].map((option) => (
              <Chip
                key={JSON.stringify(option)}
                role="radio"
                label={option ? getFeatureTypeName(option) : t('common.all')}
                selected={option?.kind === type?.kind && option?.objectType === type?.objectType}
                onPress={() => setType(option)}
              />
            ))}
          </ChipRow>
          <View className="-mx-gutter flex-row justify-between">
            <Button
              size="small"
              variant="plain"
              label={t('work.bulk.selectAll')}
              disabled={candidates.length === 0}
              onPress={selectAll}
            />
            <Button
              size="small"
              variant="plain"
              label={t('work.bulk.selectNone')}
              disabled={selection.size === 0}
              onPress={() => onChange(new Map())}
              className="shrink"
            />
          </View>
        </View>
      }
      renderItem={({ item }) => (
        <FeatureCheckbox
          feature={item}
          isChecked={selection.has(item.id)}
          onPress={() => toggleFeature(item)}
        />
      )}
    />
  );
}
