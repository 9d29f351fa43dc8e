import { createPoint } from '@/dev/testing/mapFeatures';
import { createSignedInServices } from '@/dev/testing/services';
import { TOWN_CENTER } from '@/dev/town/streetGrid';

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
  const refreshIndex = () => loader.refresh();
  await refreshIndex();
  const listIndexed = () =>
    loader.index.searchAround(TOWN_CENTER, 5, 100).map((entry) => entry.feature);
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

  it('drops a deleted feature from a packed index', async () => {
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
