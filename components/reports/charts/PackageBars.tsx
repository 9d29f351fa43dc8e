import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { tones } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { PackageFigures } from '@/services/evaluation/projectFigures';

export const VISIBLE_PACKAGE_COUNT = 5;
const BAR_HEIGHT = 8;

interface PackageBarsProps {
  packages: PackageFigures[];
  onSelect?(workPackage: PackageFigures): void;
}

export function PackageBars({ packages, onSelect }: PackageBarsProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return packages.map((workPackage) => {
    const { id, name, progress, doneCount, taskCount } = workPackage;
    const taskSummary = t('reports.packages.doneCount', { doneCount, count: taskCount });
    return (
      <Pressable
        key={id}
        role="button"
        aria-label={`${name}: ${formatPercent(progress)}, ${taskSummary}`}
        onPress={() => onSelect?.(workPackage)}
        className="min-h-11 justify-center gap-1.5 active:opacity-60"
      >
        <View className="flex-row items-baseline gap-3">
          <Text variant="callout" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          <Text variant="callout" weight="bold" tabular>
            {formatPercent(progress)}
          </Text>
        </View>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={tones.neutral.tint} />
          <Rect
            width={`${progress}%`}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={tones[progress < 100 ? 'primary' : 'success'].fill}
          />
        </Svg>
      </Pressable>
    );
  });
}
