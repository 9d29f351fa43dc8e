import {
  NO_SLICING,
  createMapFeature,
  createNetwork,
  createPoint,
  createViewport,
  getOffsetPosition,
} from '@/dev/testing/mapFeatures';
import { pullFeatures } from '@/dev/testing/pullFeatures';
import { createSignedInServices } from '@/dev/testing/services';
import { TOWN_CENTER } from '@/dev/town/streetGrid';
import type { Position } from '@/domain/geometry/types';
import type { Viewport } from '@/domain/map/camera';
import {
  createFeatureIndex,
  type FeatureIndex,
  type IndexedFeature,
  type MapFeature,
} from '@/domain/map/featureIndex';
import { findFeatureAt } from '@/domain/map/hitTesting';
import { getViewBox, isAnyFeature } from '@/domain/map/overlays';

import { FeatureIndexLoader } from './featureIndexLoader';

async function createLoadedIndex(featureCount: number) {
  const context = await createSignedInServices();
  const { user, device, projectId } = context;
  device.controls.setNetwork('none');
  const { store, writer } = user;
  const featureIds = writer.transaction(() =>
    Array.from({ length: featureCount }, (_, index) =>
      writer.create('feature', projectId, {
        kind: 'object',
        name: `Pole ${index}`,
        geometry: createPoint(index, 0),
      }),
    ),
  );
  const loader = new FeatureIndexLoader(store, projectId);
  let entries: IndexedFeature[] = [];
  async function refreshIndex() {
    const index = await loader.loadIndex(NO_SLICING);
    entries = await index.source.loadBox(getViewBox(index, createViewport(5)), NO_SLICING);
  }
  await refreshIndex();
  const listIndexed = () => entries.map((entry) => entry.feature);
  return { ...context, writer, featureId: featureIds[0]!, refreshIndex, listIndexed };
}

describe('FeatureIndexLoader', () => {
  it('indexes more features than fit in one slice', async () => {
    expect((await createLoadedIndex(450)).listIndexed()).toHaveLength(450);
  });

  it('reloads only the feature that changed', async () => {
    const { writer, featureId, refreshIndex, listIndexed } = await createLoadedIndex(250);
    const previousFeatures = new Set(listIndexed());
    writer.update('feature', featureId, { geometry: createPoint(0, 50) });
    await refreshIndex();
    expect(listIndexed().filter((feature) => !previousFeatures.has(feature))).toMatchObject([
      { id: featureId, geometry: createPoint(0, 50) },
    ]);
  });

  it('drops a deleted feature', async () => {
    const { writer, featureId, refreshIndex, listIndexed } = await createLoadedIndex(250);
    writer.remove('feature', featureId);
    await refreshIndex();
    expect(listIndexed()).toHaveLength(249);
  });

  it('ignores a feature of another project', async () => {
    const { writer, refreshIndex, listIndexed } = await createLoadedIndex(1);
    const otherProjectId = writer.createProject({
      name: 'Other project',
      sector: 'water',
      startDate: '2027-01-04',
    });
    const geometry = createPoint(0, 0);
    writer.create('feature', otherProjectId, { kind: 'object', name: 'Valve', geometry });
    await refreshIndex();
    expect(listIndexed()).toMatchObject([{ name: 'Pole 0' }]);
  });

  it('drops a feature that a colleague deleted', async () => {
    const { user, device, server, colleague, featureId, refreshIndex, listIndexed } =
      await createLoadedIndex(1);
    device.controls.setNetwork('wifi');
    await user.sync.syncNow();
    await refreshIndex();
    server.rows.remove(colleague, featureId);
    await user.sync.syncNow();
    await refreshIndex();
    expect(listIndexed()).toEqual([]);
  });

  it('picks up the status that a report sets', async () => {
    const { writer, projectId, featureId, refreshIndex, listIndexed } = await createLoadedIndex(1);
    writer.create('fieldReport', projectId, { featureId, status: 'built' });
    await refreshIndex();
    expect(listIndexed()).toMatchObject([{ status: 'built' }]);
  });
});

describe('an index over the database', () => {
  async function loadIndex(features: MapFeature[]) {
    const { user, projectId } = await createSignedInServices();
    pullFeatures(user.store, projectId, features);
    return new FeatureIndexLoader(user.store, projectId).loadIndex(NO_SLICING);
  }

  async function listIdsInView(index: FeatureIndex, viewport: Viewport) {
    const entries = await index.source.loadBox(getViewBox(index, viewport), NO_SLICING);
    return entries.map((entry) => entry.feature.id).sort();
  }

  const network = createNetwork(1000);
  const coordinates: Position[] = [
    [179.99, -16],
    [179.999, -16],
    [-179.999, -16],
    [-179.98, -16],
  ];
  const antimeridian = [
    createMapFeature('Crossing', { type: 'LineString', coordinates }),
    createMapFeature('West', { type: 'Point', coordinates: [179.9995, -16] }),
    createMapFeature('East', { type: 'Point', coordinates: [-179.9995, -16] }),
    createMapFeature('Far', { type: 'Point', coordinates: [179.991, -16] }),
  ];

  it.each([
    ['a street', network, createViewport(18, getOffsetPosition(130, -70))],
    ['a district', network, createViewport(16)],
    ['the whole world', network, createViewport(1)],
    ['the antimeridian', antimeridian, createViewport(18, [-180, -16])],
  ])('finds the same features as one in memory in a view of %s', async (_, features, viewport) => {
    const expectedIds = await listIdsInView(createFeatureIndex(features), viewport);

    const ids = await listIdsInView(await loadIndex(features), viewport);

    expect(ids.length).toBeGreaterThan(2);
    expect(ids).toEqual(expectedIds);
  });

  it('has the bounds of its features', async () => {
    expect((await loadIndex(network)).getBounds()).toEqual(createFeatureIndex(network).getBounds());
  });

  it('has narrow bounds on the antimeridian', async () => {
    const { west, east } = (await loadIndex(antimeridian)).getBounds()!;

    expect([west, east]).toEqual([expect.closeTo(179.99, 6), expect.closeTo(180.02, 6)]);
  });

  it('finds the tapped feature among many that it has not read yet', async () => {
    const expected = findFeatureAt(createFeatureIndex(network), TOWN_CENTER, 11, isAnyFeature);

    const feature = findFeatureAt(await loadIndex(network), TOWN_CENTER, 11, isAnyFeature);

    expect(feature).toEqual(expected);
  });
});
