import {
  createReader,
  createRowFactory,
  getPastDay,
  getPastTime,
  getRoutePosition,
} from '@/dev/testing/evaluationFixtures';
import { createViewport } from '@/dev/testing/mapFeatures';
import { createSignedInServices } from '@/dev/testing/services';
import type { Position } from '@/domain/geometry/types';
import { getCutoff } from '@/domain/period';

import { loadProjectEvidence, loadVisibleGaps, MAX_GAP_OVERLAY_COUNT } from './projectEvidence';
import { findRouteEvidence } from './routeEvidence';
import { SlicedReader } from './slicedReader';

async function setUpBuiltRoute(lengthM = 200) {
  const { user, projectId, device } = await createSignedInServices();
  device.controls.setNetwork('none');
  const rows = createRowFactory(user.db, projectId, user.userId);
  const project = { id: projectId, evidenceIntervalM: 50 };
  const featureId = rows.insertRoute(lengthM, { status: 'built' });
  const findEvidence = () => findRouteEvidence(user.db, project, featureId)!;
  return {
    ...rows,
    db: user.db,
    project,
    featureId,
    findEvidence,
    listGaps: () =>
      findEvidence().gaps.map(({ startM, endM }) => [Math.round(startM), Math.round(endM)]),
    loadEvidence: (daysAgo = 0) =>
      loadProjectEvidence(createReader(user.db), project, getCutoff(getPastDay(daysAgo)).before),
  };
}

it('counts a photo linked to the route', async () => {
  const { insertPhoto, featureId, listGaps } = await setUpBuiltRoute();
  insertPhoto({ featureId, ...getRoutePosition(100) });

  expect(listGaps()).toEqual([
    [0, 75],
    [125, 200],
  ]);
});

it('counts a photo linked only to a task of the route', async () => {
  const { insertPhoto, insertTask, insertPackage, featureId, listGaps } = await setUpBuiltRoute();
  insertPhoto({ taskId: insertTask(insertPackage(), { featureId }), ...getRoutePosition(20) });

  expect(listGaps()).toEqual([[45, 200]]);
});

it('counts a scan', async () => {
  const { insertRow, insertPhoto, featureId, listGaps } = await setUpBuiltRoute();
  const documentId = insertPhoto({ folder: 'scans', mime: 'model/gltf-binary' });
  const scan = { documentId, featureId, format: 'glb', capturedAt: getPastTime(1) };
  insertRow('scan', { ...scan, ...getRoutePosition(190) });

  expect(listGaps()).toEqual([[0, 165]]);
});

it('does not count a photo of another route at the same position', async () => {
  const { insertPhoto, insertRoute, listGaps } = await setUpBuiltRoute();
  insertPhoto({ featureId: insertRoute(200), ...getRoutePosition(100) });

  expect(listGaps()).toEqual([[0, 200]]);
});

it('reports a photo without a position as unusable', async () => {
  const { insertPhoto, featureId, findEvidence } = await setUpBuiltRoute();
  insertPhoto({ featureId });

  expect(findEvidence()).toMatchObject({ unusableCount: 1, covered: [] });
});

it('adds up the documented length of all routes', async () => {
  const { insertPhoto, insertRoute, insertReport, featureId, loadEvidence } =
    await setUpBuiltRoute();
  insertPhoto({ featureId, ...getRoutePosition(100) });
  const startedId = insertRoute(500, { status: 'in_progress' });
  insertReport(1, { featureId: startedId, builtLengthM: 100 });
  insertPhoto({ featureId: startedId, ...getRoutePosition(25) });
  insertRoute(900);

  const { requiredM, documentedM } = await loadEvidence();

  expect([Math.round(documentedM), Math.round(requiredM)]).toEqual([100, 300]);
});

it('leaves out photos taken after the last day', async () => {
  const { insertPhoto, featureId, loadEvidence } = await setUpBuiltRoute();
  insertPhoto({ featureId, capturedAt: getPastTime(2), ...getRoutePosition(100) });

  expect((await loadEvidence(3)).documentedM).toBe(0);
});

it('uses the status that the route had on the last day', async () => {
  const { insertHistoryEntry, featureId, loadEvidence } = await setUpBuiltRoute();
  insertHistoryEntry('feature', featureId, 2, {
    changes: { status: { from: 'in_progress', to: 'built' } },
  });

  expect(await loadEvidence(3)).toMatchObject({ gapCount: 0, requiredM: 0 });
});

it('stops when it is aborted', async () => {
  const { db, project } = await setUpBuiltRoute();

  const loading = loadProjectEvidence(new SlicedReader(db, AbortSignal.abort()), project);

  await expect(loading).rejects.toThrow('aborted');
});

it('lists the four routes that lack the most evidence and counts the rest', async () => {
  const { insertRoute, loadEvidence } = await setUpBuiltRoute(200);
  [500, 100, 300, 400].forEach((lengthM) => insertRoute(lengthM, { status: 'built' }));
  insertRoute(900);

  const { incompleteRoutes, incompleteRouteCount } = await loadEvidence();

  expect(incompleteRoutes.map(({ lengthM }) => Math.round(lengthM))).toEqual([500, 400, 300, 200]);
  expect(incompleteRouteCount).toBe(5);
});

describe('gaps on the map', () => {
  /** 20 km with a photo every 100 m. */
  async function setUpManyGaps() {
    const route = await setUpBuiltRoute(20_000);
    const { db, project, featureId } = route;
    for (let chainageM = 0; chainageM <= 20_000; chainageM += 100) {
      route.insertPhoto({ featureId, ...getRoutePosition(chainageM) });
    }
    return {
      ...route,
      gaps: route.findEvidence().gaps,
      loadGaps: (zoom: number, center: Position | undefined, routeId?: string) =>
        loadVisibleGaps(createReader(db), project, createViewport(zoom, center), routeId),
    };
  }

  it('stay within their share of the overlays', async () => {
    const { gaps, loadGaps } = await setUpManyGaps();

    const visibleGaps = await loadGaps(9, gaps[100]!.positions[0]);

    expect([gaps.length, visibleGaps.length]).toEqual([200, MAX_GAP_OVERLAY_COUNT]);
  });

  it('are those in view', async () => {
    const { gaps, loadGaps } = await setUpManyGaps();

    const visibleGaps = await loadGaps(20, gaps[150]!.positions[0]);

    expect(visibleGaps.map(({ positions }) => positions)).toEqual([gaps[150]!.positions]);
  });

  it('begin with the longest', async () => {
    const { gaps, loadGaps, insertRoute } = await setUpManyGaps();
    const routeId = insertRoute(300, { status: 'built' });

    expect((await loadGaps(9, gaps[100]!.positions[0]))[0]).toMatchObject({ routeId });
  });

  it('can be limited to one route', async () => {
    const { gaps, loadGaps, insertRoute } = await setUpManyGaps();
    const routeId = insertRoute(30, { status: 'built' });

    expect(await loadGaps(9, gaps[100]!.positions[0], routeId)).toMatchObject([{ routeId }]);
  });

  it('include one on the other side of the antimeridian', async () => {
    const { loadGaps, insertRoute } = await setUpManyGaps();
    const coordinates = [
      [-179.9999, -16],
      [-179.999, -16],
    ];
    const geometry = { type: 'LineString', coordinates };
    const routeId = insertRoute(96, { status: 'built', geometry });

    expect(await loadGaps(17, [179.9999, -16])).toMatchObject([{ routeId }]);
  });
});
