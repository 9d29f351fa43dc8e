import {
  NO_SLICING,
  PHONE_SIZE,
  createLine,
  createMapFeature,
  createNetwork,
  createPoint,
  createViewport,
} from '@/dev/testing/mapFeatures';
import { createRandom } from '@/dev/town/random';

import { getPlanarDistance } from '../geometry/planar';
import { getOutline } from '../geometry/positions';
import { convertPositionToScreen, fitCamera, type Viewport } from './camera';
import { createFeatureIndex, type FeatureIndex, type MapFeature } from './featureIndex';
import {
  MAX_OVERLAY_COUNT,
  selectOverlays,
  type FeaturePredicate,
  type Overlays,
} from './overlays';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const ZOOM_LEVELS = [3, 8, 11, 12, 13, 13.7, 14, 15, 15.5, 16, 17, 18, 21];

function countOverlays(overlays: Overlays): number {
  return Object.values(overlays).reduce((sum, list) => sum + list.length, 0);
}

function fitViewport(index: FeatureIndex): Viewport {
  return { camera: fitCamera(index.getBounds()!, PHONE_SIZE, NO_INSETS), size: PHONE_SIZE };
}

function selectFromIndex(index: FeatureIndex, viewport: Viewport, isVisible?: FeaturePredicate) {
  return selectOverlays(index, viewport, MAX_OVERLAY_COUNT, NO_SLICING, isVisible);
}

function selectAll(features: MapFeature[], viewport: Viewport): Promise<Overlays> {
  return selectFromIndex(createFeatureIndex(features), viewport);
}

/** Short routes that touch nothing, the worst case for merging. */
function createScatteredRoutes(count: number): MapFeature[] {
  const random = createRandom(count);
  return Array.from({ length: count }, (_, index) => {
    const [x, y] = [(random() - 0.5) * 8000, (random() - 0.5) * 8000];
    return createMapFeature(`Route ${index}`, createLine([x, y], [x + 40, y + random() * 40]));
  });
}

describe('selectOverlays with 10,000 features', () => {
  const network = createNetwork(10_000);
  const networkIndex = createFeatureIndex(network);
  const scatteredIndex = createFeatureIndex(createScatteredRoutes(10_000));

  it.each(ZOOM_LEVELS)('stays within the limit for a network at zoom %d', async (zoom) => {
    const count = countOverlays(await selectFromIndex(networkIndex, createViewport(zoom)));
    expect(count).toBeGreaterThan(0);
    expect(count).toBeLessThanOrEqual(MAX_OVERLAY_COUNT);
  });

  it.each(ZOOM_LEVELS)('stays within the limit for scattered routes at zoom %d', async (zoom) => {
    const overlays = await selectFromIndex(scatteredIndex, createViewport(zoom));
    expect(countOverlays(overlays)).toBeLessThanOrEqual(MAX_OVERLAY_COUNT);
  });

  it('draws a line within five points of every street route when zoomed out', async () => {
    const viewport = fitViewport(networkIndex);
    const project = (position: [number, number]) => convertPositionToScreen(viewport, position);
    const { routes } = await selectFromIndex(networkIndex, viewport);
    const drawnPoints = routes.flatMap((route) => route.positions.map(project));
    const missingRoutes = network.filter(({ lengthM, geometry }) => {
      if (lengthM !== 100) return false;
      const point = project(getOutline(geometry)[1]!);
      return !drawnPoints.some((drawnPoint) => getPlanarDistance(point, drawnPoint) <= 5);
    });
    expect(missingRoutes).toEqual([]);
  });

  it('shows or counts every object when zoomed out', async () => {
    const isObject = (feature: MapFeature) => feature.kind === 'object';
    const overlays = await selectFromIndex(networkIndex, fitViewport(networkIndex), isObject);
    const clusteredCount = overlays.clusters.reduce(
      (sum, { featureCount }) => sum + featureCount,
      0,
    );
    expect(overlays.objects.length + clusteredCount).toBe(network.filter(isObject).length);
  });

  it('offers to yield many times while it merges routes', async () => {
    const slicer = { yieldIfDue: jest.fn(async () => {}) };
    await selectOverlays(networkIndex, createViewport(14), MAX_OVERLAY_COUNT, slicer);
    expect(slicer.yieldIfDue.mock.calls.length).toBeGreaterThan(20);
  });

  it('draws every feature by itself at street level', async () => {
    const { routes, clusters } = await selectFromIndex(networkIndex, createViewport(18));
    expect(routes.length).toBeGreaterThan(10);
    expect([routes.filter((route) => route.isMerged), clusters]).toEqual([[], []]);
  });
});

describe('selectOverlays', () => {
  it('leaves out a feature far from the view', async () => {
    const features = [createMapFeature('Far', createPoint(5000, 0))];
    expect((await selectAll(features, createViewport(18))).objects).toEqual([]);
  });

  it('keeps a route that crosses the view without a vertex in it', async () => {
    const features = [createMapFeature('Long', createLine([-5000, 0], [5000, 0]))];
    expect((await selectAll(features, createViewport(18))).routes).toHaveLength(1);
  });

  it('leaves out filtered features', async () => {
    const index = createFeatureIndex([createMapFeature('Cabinet', createPoint(0, 0))]);
    expect(countOverlays(await selectFromIndex(index, createViewport(18), () => false))).toBe(0);
  });

  it('shrinks a house connection to a dot where it would cover a cabinet', async () => {
    const features = [
      createMapFeature('House', createPoint(0, 0), { objectType: 'house_connection' }),
      createMapFeature('Cabinet', createPoint(3, 0), { objectType: 'cabinet' }),
    ];
    const dots = (await selectAll(features, createViewport(18))).objects.filter(
      (object) => object.isCompact,
    );
    expect(dots.map((dot) => dot.feature.name)).toEqual(['House']);
  });

  it('labels only a route that is long enough on screen', async () => {
    const features = [
      createMapFeature('Street', createLine([-40, 40], [40, 40]), { lengthM: 80 }),
      createMapFeature('Drop', createLine([0, -40], [8, -40]), { lengthM: 8 }),
    ];
    const { labels } = await selectAll(features, createViewport(18));
    expect(labels.map((label) => label.feature.name)).toEqual(['Street']);
  });

  it('does not label a route whose length is unknown', async () => {
    const features = [createMapFeature('Preview', createLine([-40, 40], [40, 40]))];
    expect((await selectAll(features, createViewport(18))).labels).toEqual([]);
  });

  it('thins out the vertices of a detailed route when zoomed out', async () => {
    const offsets = Array.from({ length: 1000 }, (_, index): [number, number] => [index, 0]);
    const features = [createMapFeature('Walked', createLine(...offsets))];
    expect(
      (await selectAll(features, createViewport(13))).routes[0]!.positions.length,
    ).toBeLessThan(50);
  });

  it('shows features on both sides of the antimeridian', async () => {
    const index = createFeatureIndex([
      createMapFeature('West', { type: 'Point', coordinates: [179.999, -16] }),
      createMapFeature('East', { type: 'Point', coordinates: [-179.999, -16] }),
    ]);
    const viewport = fitViewport(index);
    expect(viewport.camera.zoom).toBeGreaterThan(17);
    expect((await selectFromIndex(index, viewport)).objects).toHaveLength(2);
  });
});
