import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Text, type ContentColor } from '@/components/ui';
import type { TaskSelection } from '@/db/queries/figures';
import { getDayStart } from '@/domain/period';
import { useFormatter } from '@/hooks/useFormatter';
import { describeCutoff, formatLengthChange } from '@/i18n/describePeriod';
import type { ProjectFigures } from '@/services/evaluation/projectFigures';

interface KeyFigure {
  label: string;
  value: string;
  scope: string;
  color?: ContentColor;
  selection: TaskSelection;
}

interface KeyFiguresProps {
  figures: ProjectFigures;
  onSelect(title: string, selection: TaskSelection): void;
}

export function KeyFigures({ figures, onSelect }: KeyFiguresProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { start, end } = figures.period;
  const cutoff = describeCutoff(end, formatter);
  const keyFigures: KeyFigure[] = [
    {
      label: t('reports.figures.progress'),
      value: formatter.formatPercent(figures.progress),
      scope: cutoff,
      selection: {},
    },
    {
      label: t('reports.figures.built'),
      value: start
        ? formatLengthChange(figures.periodBuiltLengthM, formatter)
        : formatter.formatLength(figures.builtLengthM, 0),
      scope: start ? t('reports.period.inPeriod') : cutoff,
      selection: { builtSince: start && getDayStart(start) },
    },
    {
      label: t('reports.figures.overdue'),
      value: formatter.formatNumber(figures.overdueCount),
      scope: cutoff,
      color: figures.overdueCount > 0 ? 'danger' : 'ink',
      selection: { isOverdue: true },
    },
  ];
  return (
    <Card className="flex-row px-4 py-3">
      {keyFigures.map(({ label, value, scope, color, selection }, index) => (
        <Pressable
          key={label}
          role="button"
          aria-label={`${label}: ${value}, ${scope}`}
          onPress={() => onSelect(label, selection)}
          className="shrink grow active:opacity-60"
        >
          <View className={`grow pr-1 ${index > 0 ? 'border-l border-border pl-3' : ''}`}>
            <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
            <Text variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            <Text variant="micro" color="muted">
              {scope}
            </Text>
          </View>
        </Pressable>
      ))}
    </Card>
  );
}
