import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, tones } from '@/constants/theme';
import {
  COVERAGE_CELL_SIZE_M,
  type CoverageCell,
  type CoverageClass,
} from '@/domain/scan/coverage';
import { getCameraPosition, getHeading, type Pose } from '@/domain/scan/pose';

/** In cells: 7 by 11 m, with the user 7 m from the bottom edge. */
const VIEW_BOX = '-17.5 -20 35 55';
const MAP_SIZE = { width: 98, height: 154 };
const CLASS_COLORS: Record<CoverageClass, string> = {
  sparse: tones.neutral.fill,
  ground: tones.success.fill,
  excavated: colors.duct,
};

function createCellPath(cells: CoverageCell[], coverageClass: string): string {
  return cells
    .filter((cell) => cell.coverageClass === coverageClass)
    .map(({ column, row }) => `M${column} ${row}h.86v.86h-.86z`)
    .join('');
}

/** The fused points from above, centred on the user and turned so that up is ahead. */
export function CoverageMap({ cells, pose }: { cells: CoverageCell[]; pose: Pose }) {
  const { t } = useTranslation();
  const paths = useMemo(
    () =>
      Object.entries(CLASS_COLORS).map(([coverageClass, color]) => (
        <Path key={coverageClass} d={createCellPath(cells, coverageClass)} fill={color} />
      )),
    [cells],
  );
  const [x, , z] = getCameraPosition(pose);
  const [headingX, , headingZ] = getHeading(pose);
  const rotationDeg = -90 - (Math.atan2(headingZ, headingX) * 180) / Math.PI;
  const translation = `${-x / COVERAGE_CELL_SIZE_M} ${-z / COVERAGE_CELL_SIZE_M}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('scan.capture.coverage')}
      className="overflow-hidden rounded-card border border-white/20 bg-night/90"
    >
      <Svg {...MAP_SIZE} viewBox={VIEW_BOX}>
        <G transform={`rotate(${rotationDeg}) translate(${translation})`}>{paths}</G>
        <Path d="M0 0L-4.5 -8A9 9 0 0 1 4.5 -8z" fill={colors.white} opacity={0.35} />
        <Circle r={2} fill={tones.primary.fill} stroke={colors.white} strokeWidth={0.8} />
      </Svg>
    </View>
  );
}
