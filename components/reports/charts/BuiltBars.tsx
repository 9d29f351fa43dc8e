import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import Svg, { Rect, type RectProps } from 'react-native-svg';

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
const STROKE_WIDTH = 1;
const BUILT_PAINT = { fill: tones.primary.fill, stroke: tones.primary.fill };
/** Dashed like a planned route. The tint alone vanishes in sunlight and in print. */
const PLANNED_PAINT = { ...BUILT_PAINT, fill: tones.primary.tint, strokeDasharray: [3, 3] };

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

  function renderBar(lengthM: number, paint: RectProps) {
    if (lengthM <= 0) return null;
    const height = Math.max((lengthM / maxLengthM) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
    // A stroke straddles the edge, so the rectangle is inset by half its width.
    return (
      <Rect
        x={STROKE_WIDTH / 2}
        y={MAX_BAR_HEIGHT - height + STROKE_WIDTH / 2}
        width={BAR_WIDTH - STROKE_WIDTH}
        height={height - STROKE_WIDTH}
        rx={Math.min(6, height / 2)}
        strokeWidth={STROKE_WIDTH}
        {...paint}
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
          {renderBar(plannedLengthM, PLANNED_PAINT)}
          {renderBar(builtLengthM, BUILT_PAINT)}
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
