import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, ProgressBar, Text } from '@/components/ui';
import type { PackageSummary } from '@/db/queries/work';
import { usePackageBuiltLength } from '@/hooks/useBuiltLength';
import { useFormatter } from '@/hooks/useFormatter';

import { useIsTitleInline } from './useIsTitleInline';

interface PackageHeaderProps {
  summary: PackageSummary;
  isExpanded: boolean;
  /** Null unless the list is filtered. */
  matchCount: number | null;
  onToggle(): void;
}

export function PackageHeader({ summary, isExpanded, matchCount, onToggle }: PackageHeaderProps) {
  const { t } = useTranslation();
  const { formatLength, formatNumber, formatPercent } = useFormatter();
  const { workPackage, progress, taskCount, doneCount, overdueCount } = summary;
  const { id, projectId, name, plannedLengthM } = workPackage;
  const builtLengthM = usePackageBuiltLength(projectId, id);
  const isTitleInline = useIsTitleInline(name);

  function formatCounts(): string {
    if (taskCount === 0) return t('work.package.noTasks');
    if (matchCount !== null && !isExpanded)
      return t('work.package.matchCount', { count: matchCount });
    return t('work.package.doneCount', {
      done: formatNumber(doneCount),
      total: formatNumber(taskCount),
    });
  }

  function formatLengths(): string | null {
    if (builtLengthM === undefined) return null;
    if (plannedLengthM) {
      const planned = formatLength(plannedLengthM, 0);
      return t('work.package.length', { built: formatNumber(builtLengthM), planned });
    }
    if (builtLengthM === 0) return null;
    return t('work.package.built', { built: formatLength(builtLengthM, 0) });
  }

  const title = (
    <Text variant="headline" numberOfLines={3}>
      {name}
    </Text>
  );

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onToggle}
      className={`gap-2 pt-3.5 active:opacity-60 ${isExpanded ? 'pb-2' : 'pb-4'}`}
    >
      {!isTitleInline && title}
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {isTitleInline && title}
          <Text variant="caption" color="muted">
            {[formatCounts(), formatLengths()].filter(Boolean).join(' · ')}
          </Text>
          {overdueCount > 0 && !isExpanded && (
            <Text variant="caption" weight="semibold" color="danger">
              {t('work.package.overdueCount', { count: overdueCount })}
            </Text>
          )}
        </View>
        <Text variant="heading" tabular>
          {formatPercent(progress)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
      </View>
      <ProgressBar percent={progress} label={name} />
    </Pressable>
  );
}
