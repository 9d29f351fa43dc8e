import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import {
  ChipGroup,
  EmptyState,
  ErrorState,
  ListRow,
  SearchField,
  Sheet,
  Text,
  type IconName,
} from '@/components/ui';
import { MAX_LINK_OPTION_COUNT, type Link } from '@/db/queries/links';
import type { FeatureKind } from '@/domain/entities';
import { useFormatter } from '@/hooks/useFormatter';
import { useLinkOptions } from '@/hooks/useLinks';

export type LinkTarget = 'feature' | 'task';

const TARGETS: LinkTarget[] = ['feature', 'task'];
const SHEET_HEIGHT_RATIO = 0.62;
const FEATURE_ICONS: Record<FeatureKind, IconName> = {
  route: 'git-commit-outline',
  area: 'shapes-outline',
  object: 'location-outline',
};

interface LinkPickerProps {
  projectId: string;
  value: Link;
  /** A chosen task comes with its feature. */
  onChange(link: Link): void;
  onClose(): void;
  /** Offers only this kind of target. */
  only?: LinkTarget;
}

interface LinkOption {
  link: Link;
  title: string;
  subtitle?: string;
  icon: IconName;
}

function LinkPicker({ projectId, value, onChange, onClose, only }: LinkPickerProps) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const { height } = useWindowDimensions();
  const [target, setTarget] = useState(only ?? (value.taskId ? 'task' : 'feature'));
  const [searchText, setSearchText] = useState('');
  const { data, error, refetch } = useLinkOptions(projectId, searchText);

  const options: LinkOption[] | undefined =
    target === 'feature'
      ? data?.features.map(({ id, name, kind, lengthM }) => ({
          link: { featureId: id, taskId: null },
          title: name,
          subtitle: [t(`common.featureKind.${kind}`), lengthM && formatLength(lengthM)]
            .filter(Boolean)
            .join(' · '),
          icon: FEATURE_ICONS[kind],
        }))
      : data?.tasks.map(({ id, title, featureId, featureName }) => ({
          link: { featureId, taskId: id },
          title,
          subtitle: featureName ?? undefined,
          icon: 'checkbox-outline',
        }));
  const emptyState = searchText.trim() === '' ? target : 'search';

  return (
    <View className="shrink gap-2" style={{ height: height * SHEET_HEIGHT_RATIO }}>
      <SearchField label={t('links.search')} value={searchText} onChangeText={setSearchText} />
      {!only && (
        <ChipGroup<LinkTarget>
          label={t('links.label')}
          options={TARGETS.map((value) => ({ value, label: t(`links.target.${value}`) }))}
          value={target}
          onChange={setTarget}
        />
      )}
      <ScrollView keyboardShouldPersistTaps="handled" className="flex-1">
        {error && <ErrorState error={error} onRetry={refetch} />}
        {options?.length === 0 && (
          <EmptyState
            icon="search"
            title={t(`links.empty.${emptyState}.title`)}
            message={t(`links.empty.${emptyState}.message`)}
          />
        )}
        {options?.map(({ link, ...row }) => {
          const isSelected =
            link.taskId === value.taskId &&
            (link.taskId !== null || link.featureId === value.featureId);
          return (
            <ListRow
              key={link.taskId ?? link.featureId}
              flush
              {...row}
              selected={isSelected}
              onPress={() => {
                onChange(link);
                onClose();
              }}
            />
          );
        })}
        {options?.length === MAX_LINK_OPTION_COUNT && (
          <Text variant="caption" color="muted" className="py-3 text-center">
            {t('links.truncated', { count: MAX_LINK_OPTION_COUNT })}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

export function LinkPickerSheet({ visible, ...props }: LinkPickerProps & { visible: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t(`links.title.${props.only ?? 'any'}`)}
      scrollable={false}
      onClose={props.onClose}
    >
      <LinkPicker {...props} />
    </Sheet>
  );
}
