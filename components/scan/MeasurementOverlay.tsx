import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { PointProjector } from '@/components/model/ModelViewer';
import { Icon, Text, type IconName } from '@/components/ui';
import { colors, shadows, tones } from '@/constants/theme';
import {
  getMeasuredSegment,
  type MeasurementKind,
  type ScanMeasurement,
} from '@/domain/scan/measurement';
import type { Vector } from '@/domain/scan/vector';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenPoint, ViewportSize } from '@/services/model/orbit';

import { getLabelLayout, LABEL_HEIGHT } from './labelLayout';

export const MEASUREMENT_ICONS: Record<MeasurementKind, IconName> = {
  distance: 'resize',
  depth: 'arrow-down',
};

interface MeasurementOverlayProps {
  measurements: ScanMeasurement[];
  /** The first point of a measurement in progress. */
  pendingPoint: Vector | null;
  project: PointProjector;
  viewport: ViewportSize;
}

function Marker({ point }: { point: ScreenPoint | null }) {
  if (!point) return null;
  const style = { fill: tones.primary.fill, stroke: colors.white, strokeWidth: 2.5 };
  return <Circle cx={point.x} cy={point.y} r={7} {...style} />;
}

function Segment(props: { from: ScreenPoint | null; to: ScreenPoint | null; dashed?: boolean }) {
  const { from, to, dashed } = props;
  if (!from || !to) return null;
  const line = { x1: from.x, y1: from.y, x2: to.x, y2: to.y };
  return (
    <>
      <Line {...line} stroke={colors.night} strokeOpacity={0.45} strokeWidth={5} />
      <Line
        {...line}
        stroke={colors.white}
        strokeWidth={dashed ? 1.5 : 2.5}
        strokeDasharray={dashed ? '4 4' : undefined}
      />
    </>
  );
}

export function MeasurementOverlay(props: MeasurementOverlayProps) {
  const { measurements, pendingPoint, project, viewport } = props;
  const { formatMeasurement } = useFormatter();
  const shapes = measurements.map((measurement) => {
    const [from, to] = getMeasuredSegment(measurement);
    const otherPoint = from === measurement.start ? measurement.end : measurement.start;
    return { measurement, from: project(from), to: project(to), other: project(otherPoint) };
  });

  return (
    <>
      <Svg {...viewport} style={StyleSheet.absoluteFill}>
        {shapes.map(({ measurement, from, to, other }, index) => (
          <Fragment key={index}>
            {measurement.kind === 'depth' && <Segment dashed from={to} to={other} />}
            <Segment from={from} to={to} />
            <Marker point={from} />
            <Marker point={other} />
          </Fragment>
        ))}
        {pendingPoint && <Marker point={project(pendingPoint)} />}
      </Svg>
      {shapes.map(({ measurement, from, to, other }, index) => {
        if (!from || !to || !other) return null;
        const prefersLeft = measurement.kind === 'depth' && other.x > (from.x + to.x) / 2;
        const layout = getLabelLayout([from, to], viewport.width, prefersLeft);
        return (
          <View key={index} className="absolute" style={layout}>
            <View
              className="flex-row items-center gap-1 rounded-full bg-card pl-2.5 pr-3"
              style={[shadows.raised, { minHeight: LABEL_HEIGHT }]}
            >
              <Icon name={MEASUREMENT_ICONS[measurement.kind]} size={14} color="primary" />
              <Text variant="callout" weight="bold" tabular numberOfLines={1}>
                {formatMeasurement(measurement.valueM)}
              </Text>
            </View>
          </View>
        );
      })}
    </>
  );
}
