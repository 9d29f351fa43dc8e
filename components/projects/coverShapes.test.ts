import type { CoverFeature } from '@/db/queries/projectCover';

import { COVER_HEIGHT, COVER_WIDTH, createCoverShapes } from './coverShapes';

function createRoute(vertexCount: number): CoverFeature {
  const coordinates = Array.from({ length: vertexCount }, (_, index): [number, number] => [
    9.6 + index * 1e-5,
    52.6,
  ]);
  return { status: 'built', geometry: { type: 'LineString', coordinates } };
}

test('centres a single object', () => {
  const shapes = createCoverShapes([
    { status: 'planned', geometry: { type: 'Point', coordinates: [9.6, 52.6] } },
  ]);

  expect(shapes?.objects).toEqual([{ x: COVER_WIDTH / 2, y: COVER_HEIGHT / 2, status: 'planned' }]);
});

test('fits a route to the width of the cover', () => {
  expect(createCoverShapes([createRoute(3)])?.routePaths).toEqual({
    built: 'M22 75L195 75L368 75',
  });
});

test('limits the vertices drawn for a very detailed route', () => {
  const path = createCoverShapes([createRoute(20_000)])?.routePaths.built;

  expect(path?.split('L').length).toBeLessThan(50);
});
