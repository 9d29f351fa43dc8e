import { clampZoom, getContainedSize, NO_ZOOM, scaleAround } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE = getContainedSize({ width: 4000, height: 3000 }, VIEWPORT);

test('keeps the point under the fingers in place', () => {
  const zoom = scaleAround(NO_ZOOM, 3, { x: 300, y: 400 }, VIEWPORT);
  expect(VIEWPORT.width / 2 + zoom.x + 100 * zoom.scale).toBe(300);
});

test('does not shrink below the fitted size', () => {
  expect(scaleAround(NO_ZOOM, 0.5, { x: 0, y: 0 }, VIEWPORT)).toEqual(NO_ZOOM);
});

test('stops panning at the edge of the image', () => {
  expect(clampZoom({ scale: 2, x: 999, y: 0 }, LANDSCAPE, VIEWPORT).x).toBe(200);
});

test('keeps an axis centred while the image is smaller than the viewport', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 50 }, LANDSCAPE, VIEWPORT).y).toBe(0);
});
