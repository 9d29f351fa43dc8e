import { getLabelLayout, LABEL_HEIGHT } from './labelLayout';

const VIEWPORT_WIDTH = 360;

function layOutLabel(fromX: number, fromY: number, toX: number, toY: number) {
  const from = { x: fromX, y: fromY };
  const to = { x: toX, y: toY };
  return getLabelLayout([from, to], VIEWPORT_WIDTH, false);
}

test('puts the label of a flat segment above both ends', () => {
  expect(layOutLabel(100, 200, 220, 190).top + LABEL_HEIGHT).toBeLessThan(190);
});

test('puts the label of a steep segment to its right', () => {
  expect(layOutLabel(100, 100, 100, 200).left).toBeGreaterThan(100);
});

test('puts the label to the left near the right edge', () => {
  const { left, width } = layOutLabel(340, 100, 340, 200);
  expect(left + width).toBeLessThan(340);
});
