import { mapOverviews } from '@/db/schema';
import { NO_SLICING, createLine, createNetwork, createViewport } from '@/dev/testing/mapFeatures';
import { pullFeatures } from '@/dev/testing/pullFeatures';
import { createSignedInServices } from '@/dev/testing/services';
import { DiskFullError } from '@/device/files/errors';
import { MAX_OVERLAY_COUNT, selectOverlays, type FeaturePredicate } from '@/domain/map/overlays';
import { OverlaySelector } from '@/domain/map/overlaySelector';

import { deleteProjectRows } from '../sync/removal';
import { FeatureIndexLoader } from './featureIndexLoader';
import { createOverviewStorage } from './storedOverviews';

const NETWORK = createNetwork(400);
const ROUTE = NETWORK[0]!;
const OVERVIEW = createViewport(14);

async function setUpProject() {
  const { user, device, projectId } = await createSignedInServices();
  const { store, db, writer } = user;
  device.controls.setNetwork('none');
  pullFeatures(store, projectId, NETWORK);

  /** Starts with no feature in memory, as after a restart. */
  async function openMap(isVisible?: FeaturePredicate, maxCount = MAX_OVERLAY_COUNT) {
    const overviews = createOverviewStorage(store, projectId);
    const index = await new FeatureIndexLoader(store, projectId).loadIndex(NO_SLICING);
    const selector = new OverlaySelector(index, maxCount, isVisible, overviews);
    return {
      index,
      findStoredOverlays: () => selector.findStoredOverlays(OVERVIEW),
      loadOverlays: (viewport = OVERVIEW) => selector.loadOverlays(viewport, NO_SLICING),
    };
  }

  const listOverviews = () => db.select().from(mapOverviews).all();
  return { store, writer, projectId, openMap, listOverviews };
}

async function setUpStoredOverview() {
  const project = await setUpProject();
  return { ...project, initialOverlays: await (await project.openMap()).loadOverlays() };
}

type Project = Awaited<ReturnType<typeof setUpProject>>;

it('opens the map again without reading a feature', async () => {
  const { openMap, initialOverlays } = await setUpStoredOverview();
  const { index, loadOverlays } = await openMap();
  const loadBox = jest.spyOn(index.source, 'loadBox');

  expect(await loadOverlays()).toEqual(initialOverlays);
  expect(loadBox).not.toHaveBeenCalled();
});

it('is shown at first although a feature has changed', async () => {
  const { writer, openMap, initialOverlays } = await setUpStoredOverview();

  writer.remove('feature', ROUTE.id);

  expect((await openMap()).findStoredOverlays()).toEqual(initialOverlays);
});

it.each<[string, (project: Project) => void]>([
  [
    'a pull',
    ({ store, projectId }) =>
      pullFeatures(
        store,
        projectId,
        NETWORK.map((feature) => ({ ...feature, status: 'built' })),
      ),
  ],
  [
    'an offline edit',
    ({ writer }) => writer.update('feature', ROUTE.id, { geometry: createLine([0, 0], [300, 40]) }),
  ],
  ['a deletion', ({ writer }) => writer.remove('feature', ROUTE.id)],
])('is selected again after %s', async (_, applyChange) => {
  const project = await setUpStoredOverview();

  applyChange(project);

  const { index, loadOverlays } = await project.openMap();
  const overlays = await loadOverlays();
  expect(overlays).not.toEqual(project.initialOverlays);
  expect(overlays).toEqual(await selectOverlays(index, OVERVIEW, MAX_OVERLAY_COUNT, NO_SLICING));
});

it('is not used for a filtered map', async () => {
  const { openMap } = await setUpStoredOverview();

  const { loadOverlays } = await openMap((feature) => feature.kind === 'object');

  expect((await loadOverlays()).routes).toEqual([]);
});

it('is not used when fewer overlays are allowed', async () => {
  const { openMap } = await setUpStoredOverview();

  expect((await openMap(undefined, 200)).findStoredOverlays()).toBeUndefined();
});

it('is not saved for a view of a part of the project', async () => {
  const { openMap, listOverviews } = await setUpProject();

  await (await openMap()).loadOverlays(createViewport(18));

  expect(listOverviews()).toEqual([]);
});

it('is not saved if a feature changes during the selection', async () => {
  const { writer, openMap, listOverviews } = await setUpProject();
  const loading = (await openMap()).loadOverlays();

  writer.remove('feature', ROUTE.id);
  await loading;

  expect(listOverviews()).toEqual([]);
});

it('is not saved if the project is wiped during the selection', async () => {
  const { store, projectId, openMap, listOverviews } = await setUpProject();
  const loading = (await openMap()).loadOverlays();

  deleteProjectRows(store, projectId);
  await loading;

  expect(listOverviews()).toEqual([]);
});

it('is not needed to show the map when the storage is full', async () => {
  const { store, openMap } = await setUpProject();
  jest.spyOn(store, 'transaction').mockImplementationOnce(() => {
    throw new DiskFullError('the database');
  });

  expect((await (await openMap()).loadOverlays()).routes).not.toEqual([]);
});
