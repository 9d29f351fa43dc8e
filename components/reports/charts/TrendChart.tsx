import { parseISO } from 'date-fns';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { Text } from '@/components/ui';
import { colors, tones } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { TrendPoint } from '@/services/evaluation/projectFigures';

const HEIGHT = 132;
const TOP = 16;
const INSET = 5;
const BASELINE = HEIGHT - INSET;
const LABEL_HEIGHT = 16;
const AXIS_FACTORS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];
const MIN_AXIS_LENGTH_M = 20;

/** The next round value that holds `lengthM`. */
function getAxisLengthM(lengthM: number): number {
  const limitM = Math.max(lengthM, MIN_AXIS_LENGTH_M);
  const magnitude = 10 ** Math.floor(Math.log10(limitM));
  return magnitude * (AXIS_FACTORS.find((factor) => factor * magnitude >= limitM) ?? 10);
}

export function hasTrend(points: TrendPoint[]): boolean {
  return points.some((point) => point.builtLengthM > 0);
}

/** The total built length by day. `points` has at least two entries. */
export function TrendChart({ points, width }: { points: TrendPoint[]; width: number }) {
  const { formatLength, formatShortDate } = useFormatter();
  const firstDay = points[0]!.day;
  const lastDay = points.at(-1)!.day;
  const getElapsedMs = (day: string) => parseISO(day).getTime() - parseISO(firstDay).getTime();
  const axisLengthM = getAxisLengthM(Math.max(...points.map((point) => point.builtLengthM)));
  const getX = (day: string) =>
    INSET + (getElapsedMs(day) / getElapsedMs(lastDay)) * (width - 2 * INSET);
  const getY = (lengthM: number) => BASELINE - (lengthM / axisLengthM) * (BASELINE - TOP);
  const line = points
    .map(({ day, builtLengthM }) => `${getX(day)},${getY(builtLengthM)}`)
    .join(' ');
  const gridLengthsM = [axisLengthM / 2, axisLengthM];
  const textAlternative = points
    .map(({ day, builtLengthM }) => `${formatShortDate(day)}: ${formatLength(builtLengthM, 0)}`)
    .join('; ');

  return (
    <View accessible role="img" aria-label={textAlternative}>
      <Svg width={width} height={HEIGHT}>
        <Polygon
          points={`${INSET},${BASELINE} ${line} ${width - INSET},${BASELINE}`}
          fill={tones.primary.tint}
        />
        {[0, ...gridLengthsM].map((lengthM) => (
          <Line
            key={lengthM}
            x2={width}
            y1={getY(lengthM)}
            y2={getY(lengthM)}
            stroke={colors.border}
          />
        ))}
        <Polyline
          points={line}
          fill="none"
          stroke={tones.primary.fill}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={getX(lastDay)}
          cy={getY(points.at(-1)!.builtLengthM)}
          r={4.5}
          fill={tones.primary.fill}
        />
      </Svg>
      {gridLengthsM.map((lengthM) => (
        <Text
          key={lengthM}
          variant="micro"
          color="muted"
          className="absolute"
          style={{ top: getY(lengthM) - LABEL_HEIGHT }}
        >
          {formatLength(lengthM, 0)}
        </Text>
      ))}
      <View className="flex-row justify-between">
        {[firstDay, lastDay].map((day) => (
          <Text key={day} variant="micro" color="muted">
            {formatShortDate(day)}
          </Text>
        ))}
      </View>
    </View>
  );
}
