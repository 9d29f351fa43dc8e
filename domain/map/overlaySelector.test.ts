import { createNetwork, createViewport, getOffsetPosition } from '@/dev/testing/mapFeatures';

import { createFeatureIndex } from './featureIndex';
import { MAX_OVERLAY_COUNT, selectOverlays } from './overlays';
import { OverlaySelector } from './overlaySelector';

const index = createFeatureIndex(createNetwork(1000));

function createSelector(initialZoom: number) {
  const selector = new OverlaySelector(index, MAX_OVERLAY_COUNT);
  return { selector, initialOverlays: selector.getOverlays(createViewport(initialZoom)) };
}

it('keeps the overlays after a pan within the margin', () => {
  const { selector, initialOverlays } = createSelector(18);
  expect(selector.getOverlays(createViewport(18, getOffsetPosition(10, 0)))).toBe(initialOverlays);
});

it('keeps the overlays after a long pan over a project that fits the screen', () => {
  const { selector, initialOverlays } = createSelector(14);
  expect(selector.getOverlays(createViewport(14, getOffsetPosition(900, 0)))).toBe(initialOverlays);
});

it.each([
  ['a pan beyond the margin', createViewport(18, getOffsetPosition(100, 0))],
  ['zooming in', createViewport(19)],
])('selects again after %s', (_, viewport) => {
  const { selector } = createSelector(18);
  expect(selector.getOverlays(viewport)).toEqual(
    selectOverlays(index, viewport, MAX_OVERLAY_COUNT),
  );
});
