import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { tones } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { PackageFigures } from '@/services/evaluation/projectFigures';

export const VISIBLE_BAR_COUNT = 4;
const BAR_WIDTH = 44;
const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 4;
/** Part of one more bar shows that the chart scrolls. */
const OVERFLOW_BAR_FRACTION = 0.4;

export function hasLength({ builtLengthM, plannedLengthM }: PackageFigures): boolean {
  return builtLengthM > 0 || plannedLengthM > 0;
}

interface BuiltBarsProps {
  packages: PackageFigures[];
  width: number;
  onSelect?(workPackage: PackageFigures): void;
}

/** Each package's built length in front of its pale planned length. */
export function BuiltBars({ packages, width, onSelect }: BuiltBarsProps) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const maxLengthM = Math.max(...packages.flatMap((row) => [row.builtLengthM, row.plannedLengthM]));
  const columnWidth = width / Math.min(packages.length, VISIBLE_BAR_COUNT + OVERFLOW_BAR_FRACTION);

  function renderBar(lengthM: number, color: string) {
    if (lengthM <= 0) return null;
    const height = Math.max((lengthM / maxLengthM) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    const radius = Math.min(6, height / 2);
    return (
      <Rect
        y={MAX_BAR_HEIGHT - height}
        width={BAR_WIDTH}
        height={height}
        rx={radius}
        fill={color}
      />
    );
  }

  function renderColumn(workPackage: PackageFigures) {
    const { name, builtLengthM, plannedLengthM } = workPackage;
    const built = formatLength(builtLengthM, 0);
    const planned = formatLength(plannedLengthM, 0);
    return (
      <Pressable
        role="button"
        aria-label={t('reports.built.barLabel', { name, built, planned })}
        onPress={() => onSelect?.(workPackage)}
        className="items-center px-1 active:opacity-60"
        style={{ width: columnWidth }}
      >
        <Svg width={BAR_WIDTH} height={MAX_BAR_HEIGHT}>
          {renderBar(plannedLengthM, tones.primary.tint)}
          {renderBar(builtLengthM, tones.primary.fill)}
        </Svg>
        <Text
          variant="caption"
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="mt-1.5"
        >
          {built}
        </Text>
        <Text variant="micro" color="muted" numberOfLines={1} adjustsFontSizeToFit>
          {plannedLengthM > 0 ? t('reports.built.ofPlanned', { planned }) : ' '}
        </Text>
        <Text variant="micro" numberOfLines={2} className="mt-1 px-1 text-center">
          {name}
        </Text>
      </Pressable>
    );
  }

  return (
    <FlatList
      horizontal
      data={packages}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderColumn(item)}
      showsHorizontalScrollIndicator={false}
    />
  );
}
