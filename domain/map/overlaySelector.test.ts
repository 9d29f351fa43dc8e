import {
  NO_SLICING,
  createNetwork,
  createViewport,
  getOffsetPosition,
} from '@/dev/testing/mapFeatures';

import { createFeatureIndex } from './featureIndex';
import { MAX_OVERLAY_COUNT, selectOverlays } from './overlays';
import { OverlaySelector } from './overlaySelector';

const index = createFeatureIndex(createNetwork(1000));

async function createSelector(initialZoom: number) {
  const selector = new OverlaySelector(index, MAX_OVERLAY_COUNT);
  return {
    selector,
    initialOverlays: await selector.loadOverlays(createViewport(initialZoom), NO_SLICING),
  };
}

it('keeps the overlays after a pan within the margin', async () => {
  const { selector, initialOverlays } = await createSelector(18);
  expect(
    await selector.loadOverlays(createViewport(18, getOffsetPosition(10, 0)), NO_SLICING),
  ).toBe(initialOverlays);
});

it('keeps the overlays after a long pan over a project that fits the screen', async () => {
  const { selector, initialOverlays } = await createSelector(14);
  expect(
    await selector.loadOverlays(createViewport(14, getOffsetPosition(900, 0)), NO_SLICING),
  ).toBe(initialOverlays);
});

it.each([
  ['a pan beyond the margin', createViewport(18, getOffsetPosition(100, 0))],
  ['zooming in', createViewport(19)],
])('selects again after %s', async (_, viewport) => {
  const { selector } = await createSelector(18);
  expect(await selector.loadOverlays(viewport, NO_SLICING)).toEqual(
    await selectOverlays(index, viewport, MAX_OVERLAY_COUNT, NO_SLICING),
  );
});

it('keeps the overlays of a zoom level for a return to it', async () => {
  const { selector, initialOverlays } = await createSelector(16);
  await selector.loadOverlays(createViewport(18), NO_SLICING);
  expect(await selector.loadOverlays(createViewport(16), NO_SLICING)).toBe(initialOverlays);
});
