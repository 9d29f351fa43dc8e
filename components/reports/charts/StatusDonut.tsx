import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { statusTones } from '@/constants/statusTones';
import { tones } from '@/constants/theme';
import type { TaskStatus } from '@/domain/entities';
import { useFormatter } from '@/hooks/useFormatter';
import type { TaskFigures } from '@/services/evaluation/taskFigures';

const STATUS_ORDER = ['done', 'in_progress', 'blocked', 'open'] as const;
const SIZE = 124;
const CENTER = SIZE / 2;
const RING_WIDTH = 18;
const RADIUS = (SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEPARATOR_LENGTH = 2.5;
const MIN_ARC_LENGTH = 1;

interface StatusDonutProps {
  figures: Pick<TaskFigures, 'statusCounts' | 'taskCount'>;
  onSelect?(status: TaskStatus): void;
}

function Ring({ figures: { statusCounts, taskCount } }: StatusDonutProps) {
  const statuses = STATUS_ORDER.filter((status) => statusCounts[status] > 0);
  const arcLengths = statuses.map((status) => (statusCounts[status] / taskCount) * CIRCUMFERENCE);
  const separatorLength = statuses.length > 1 ? SEPARATOR_LENGTH : 0;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      {statuses.map((status, index) => {
        const start = arcLengths.slice(0, index).reduce((sum, length) => sum + length, 0);
        const length = Math.max(arcLengths[index]! - separatorLength, MIN_ARC_LENGTH);
        return (
          <Circle
            key={status}
            cx={CENTER}
            cy={CENTER}
            r={RADIUS}
            fill="none"
            stroke={tones[statusTones[status]].fill}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${(start / CIRCUMFERENCE) * 360 - 90} ${CENTER} ${CENTER})`}
          />
        );
      })}
    </Svg>
  );
}

/** The legend carries every value as text. */
export function StatusDonut({ figures, onSelect }: StatusDonutProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { statusCounts, taskCount } = figures;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-5">
      <View>
        <Ring figures={figures} />
        <View accessible className="absolute inset-5 items-center justify-center">
          <Text variant="title" numberOfLines={1} adjustsFontSizeToFit allowFontScaling={false}>
            {formatNumber(taskCount)}
          </Text>
          <Text variant="micro" color="muted" numberOfLines={1} allowFontScaling={false}>
            {t('reports.status.unit', { count: taskCount })}
          </Text>
        </View>
      </View>
      {/* With large text the legend moves below the ring. */}
      <View className="grow">
        {STATUS_ORDER.map((status) => (
          <Pressable
            key={status}
            role="button"
            aria-label={`${t(`common.status.${status}`)}: ${formatNumber(statusCounts[status])}`}
            onPress={() => onSelect?.(status)}
            className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
          >
            <View
              className="h-2.5 w-2.5 rounded-full"
              style={{ backgroundColor: tones[statusTones[status]].fill }}
            />
            <Text variant="callout" className="grow">
              {t(`common.status.${status}`)}
            </Text>
            <Text variant="callout" weight="bold" tabular>
              {formatNumber(statusCounts[status])}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
