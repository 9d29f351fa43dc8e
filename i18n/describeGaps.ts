import { sumStretches, type Stretch } from '@/domain/evidence';

import { i18n } from '.';
import type { Formatter } from './format';

/** 150–205 m */
export function formatStretch({ startM, endM }: Stretch, formatter: Formatter): string {
  return `${formatter.formatNumber(startM)}–${formatter.formatLength(endM, 0)}`;
}

/** Names a single gap by its position, and several by their count and total length. */
export function describeGaps(gaps: Stretch[], formatter: Formatter): string {
  const [firstGap] = gaps;
  if (!firstGap) return i18n.t('evidence.noGaps');
  if (gaps.length === 1)
    return i18n.t('evidence.gapAt', { stretch: formatStretch(firstGap, formatter) });
  return i18n.t('evidence.gapTotal', {
    count: gaps.length,
    length: formatter.formatLength(sumStretches(gaps), 0),
  });
}

export function formatStretchList(
  stretches: Stretch[],
  maxCount: number,
  formatter: Formatter,
): string {
  const list = stretches
    .slice(0, maxCount)
    .map((stretch) => formatStretch(stretch, formatter))
    .join(', ');
  const omittedCount = stretches.length - maxCount;
  return omittedCount > 0 ? i18n.t('evidence.andMore', { list, count: omittedCount }) : list;
}
