import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import {
  Divider,
  EmptyState,
  ErrorState,
  ListRow,
  SearchField,
  Sheet,
  StatusPill,
} from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import type { FeatureListItem } from '@/db/queries/features';
import { useFeatureSearch } from '@/hooks/useFeatures';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

import { getFeatureIcon, getFeatureTypeName } from './featureAppearance';

const PAGE_SIZE = 100;

interface FeatureListSheetProps {
  visible: boolean;
  projectId: string;
  onSelect(feature: FeatureListItem): void;
  onClose(): void;
  footer?: ReactNode;
}

function FeatureRow({ feature, onPress }: { feature: FeatureListItem; onPress(): void }) {
  const { formatLength, formatArea } = useFormatter();
  const details = [
    getFeatureTypeName(feature),
    feature.lengthM && formatLength(feature.lengthM, 0),
    feature.areaM2 && formatArea(feature.areaM2),
  ];
  return (
    <ListRow
      flush
      icon={getFeatureIcon(feature)}
      tone={statusTones[feature.status]}
      title={feature.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<StatusPill status={feature.status} />}
      onPress={onPress}
    />
  );
}

function FeatureList({ projectId, onSelect, onClose }: FeatureListSheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [{ text, limit }, setSearch] = useState({ text: '', limit: PAGE_SIZE });
  const { data: features, error, refetch } = useFeatureSearch(projectId, text, limit);
  const emptyState = text.trim()
    ? { title: t('map.list.noMatchTitle'), message: t('map.list.noMatchMessage') }
    : { title: t('map.empty.title'), message: t('map.empty.memberMessage') };
  return (
    <View className="shrink gap-1" style={{ height: height * 0.7 }}>
      <SearchField
        label={t('map.list.search')}
        value={text}
        onChangeText={(newText) => setSearch({ text: newText, limit: PAGE_SIZE })}
      />
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <FlashList
          data={features}
          keyExtractor={(feature) => feature.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            features && <EmptyState icon="search-outline" tone="neutral" {...emptyState} />
          }
          onEndReached={() => {
            if (features?.length === limit) setSearch({ text, limit: limit * 2 });
          }}
          renderItem={({ item }) => (
            <FeatureRow
              feature={item}
              onPress={() => {
                onClose();
                onSelect(item);
              }}
            />
          )}
        />
      )}
    </View>
  );
}

/** The project's features, filtered by name. Closes itself when one is chosen. */
export function FeatureListSheet(props: FeatureListSheetProps) {
  const { t } = useTranslation();
  const { visible, onClose } = props;
  // Above the keyboard, the results need the footer's room.
  const footer = useIsKeyboardVisible() ? undefined : props.footer;
  return (
    <Sheet title={t('map.list.title')} scrollable={false} {...{ visible, footer, onClose }}>
      <FeatureList {...props} />
    </Sheet>
  );
}
