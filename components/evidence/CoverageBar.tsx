import Svg, { Rect } from 'react-native-svg';

import { tones } from '@/constants/theme';
import type { Stretch } from '@/domain/evidence';

const HEIGHT = 10;
/** As a percentage of the route; keeps a short gap of a long route visible. */
const MIN_WIDTH_PERCENT = 1;

interface CoverageBarProps {
  lengthM: number;
  covered: Stretch[];
  gaps: Stretch[];
}

/** The route from left to right: green with evidence, red in a gap as on the map, grey where none is due. */
export function CoverageBar({ lengthM, covered, gaps }: CoverageBarProps) {
  const renderStretch = ({ startM, endM }: Stretch, color: string) => {
    const widthPercent = Math.max(((endM - startM) / lengthM) * 100, MIN_WIDTH_PERCENT);
    return (
      <Rect
        key={startM}
        x={`${Math.min((startM / lengthM) * 100, 100 - widthPercent)}%`}
        width={`${widthPercent}%`}
        height={HEIGHT}
        rx={3}
        fill={color}
      />
    );
  };
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={3} fill={tones.neutral.tint} />
      {covered.map((stretch) => renderStretch(stretch, tones.success.fill))}
      {gaps.map((stretch) => renderStretch(stretch, tones.danger.fill))}
    </Svg>
  );
}
