import type { ScreenPoint } from '@/services/model/orbit';

export const LABEL_HEIGHT = 32;
const LABEL_GAP = 14;
/** The width of the box that holds a label. The label itself is as wide as its text. */
const LABEL_BOX_WIDTH = 130;

interface LabelLayout {
  left: number;
  top: number;
  width: number;
  alignItems: 'flex-start' | 'center' | 'flex-end';
}

/**
 * Positions a label clear of the segment's ends: above a flat segment, beside a steep one.
 * `prefersLeft` chooses the side where both have room.
 */
export function getLabelLayout(
  [from, to]: [ScreenPoint, ScreenPoint],
  viewportWidth: number,
  prefersLeft: boolean,
): LabelLayout {
  const width = LABEL_BOX_WIDTH;
  const x = (from.x + to.x) / 2;
  const rise = Math.abs(to.y - from.y);
  const isFlat = rise < LABEL_HEIGHT && rise < Math.abs(to.x - from.x);
  if (isFlat) {
    const top = Math.min(from.y, to.y) - LABEL_GAP - LABEL_HEIGHT;
    return { left: x - width / 2, top, width, alignItems: 'center' };
  }
  const top = (from.y + to.y - LABEL_HEIGHT) / 2;
  const isLeft = (prefersLeft && x > width) || x > viewportWidth - width;
  return isLeft
    ? { left: x - LABEL_GAP - width, top, width, alignItems: 'flex-end' }
    : { left: x + LABEL_GAP, top, width, alignItems: 'flex-start' };
}
