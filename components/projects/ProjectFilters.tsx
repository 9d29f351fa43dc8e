import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, IconButton, SearchField, Text } from '@/components/ui';
import type { ProjectWithRole } from '@/db/queries/projects';
import type { ProjectStatus } from '@/domain/entities';
import { useCurrentUser } from '@/hooks/useSession';
import { i18n } from '@/i18n';

export interface ProjectFilter {
  status: ProjectStatus | null;
  /** Null while the search field is closed. */
  query: string | null;
}

export const NO_FILTER: ProjectFilter = { status: null, query: null };

const STATUS_ORDER = ['active', 'planning', 'done', 'archived'] as const;

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss');
}

/** Returns the matching projects, active ones first. */
export function filterProjects(projects: ProjectWithRole[], { status, query }: ProjectFilter) {
  const words = foldText(query ?? '').split(/\s+/);
  const matches = projects.filter((project) => {
    const sector = i18n.t(`common.sector.${project.sector}`);
    const text = foldText(`${project.name} ${sector} ${project.description}`);
    return (!status || project.status === status) && words.every((word) => text.includes(word));
  });
  return STATUS_ORDER.flatMap((next) => matches.filter((project) => project.status === next));
}

function getDayPeriod(hour: number) {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

interface ProjectFiltersProps {
  projects: ProjectWithRole[];
  filter: ProjectFilter;
  onChange(filter: ProjectFilter): void;
}

export function ProjectFilters({ projects, filter, onChange }: ProjectFiltersProps) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const countProjects = (status: ProjectStatus) =>
    projects.filter((project) => project.status === status).length;
  const activeCount = countProjects('active');
  const isSearching = filter.query !== null;

  return (
    <View className="gap-2">
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Text variant="callout" color="muted" numberOfLines={1}>
            {t(`projects.greeting.${getDayPeriod(new Date().getHours())}`, {
              name: displayName.split(' ')[0] ?? '',
            })}
          </Text>
          <Text role="heading" variant="display">
            {activeCount > 0
              ? t('projects.activeCount', { count: activeCount })
              : t('projects.count', { count: projects.length })}
          </Text>
        </View>
        <IconButton
          variant={isSearching ? 'dark' : 'raised'}
          icon={isSearching ? 'close' : 'search'}
          label={t(isSearching ? 'common.close' : 'common.search')}
          onPress={() => onChange({ ...filter, query: isSearching ? null : '' })}
        />
      </View>
      {filter.query !== null && (
        <SearchField
          autoFocus
          label={t('projects.search')}
          value={filter.query}
          onChangeText={(query) => onChange({ ...filter, query })}
        />
      )}
      <ChipRow>
        <Chip
          label={t('common.all')}
          count={projects.length}
          selected={filter.status === null}
          onPress={() => onChange({ ...filter, status: null })}
        />
        {STATUS_ORDER.filter((status) => countProjects(status) > 0).map((status) => (
          <Chip
            key={status}
            label={t(`common.status.${status}`)}
            count={countProjects(status)}
            selected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
