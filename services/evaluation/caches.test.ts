import { cacheRouteLengths } from '@/db/queries/routeLengths';
import { deleteEntityRows, findRow, upsertEntityRows } from '@/db/rows';
import { builtLengthSpans, evidenceGaps, plannedLengths, routeCoverages } from '@/db/schema';
import {
  createReader,
  createRowFactory,
  getPastDay,
  getPastTime,
  getRoutePosition,
} from '@/dev/testing/evaluationFixtures';
import { createViewport } from '@/dev/testing/mapFeatures';
import { insertRandomProject } from '@/dev/testing/randomProject';
import { createSyncFixture } from '@/dev/testing/syncFixtures';
import type { EntityName, Fields } from '@/domain/entities';
import { getCutoff } from '@/domain/period';

import { deleteProjectRows } from '../sync/removal';
import { loadBuiltLength } from './builtLengths';
import { loadProjectEvidence, loadVisibleGaps } from './projectEvidence';
import { loadBuiltTrend, loadProjectFigures } from './projectFigures';
import { loadAllRouteEvidence } from './routeEvidence';

const CACHES = [plannedLengths, builtLengthSpans, routeCoverages, evidenceGaps];
const PAST_DAY = getPastDay(5);

/** A built route with a task, a report and a photo from ten days ago, and filled caches. */
async function setUpCachedProject() {
  const fixture = await createSyncFixture();
  const { user, projectId, workPackageId } = fixture;
  const { db, writer } = user;
  fixture.goOffline();
  const rows = createRowFactory(db, projectId, user.userId);
  const routeId = rows.insertRoute(400, { status: 'built' });
  const otherRouteId = rows.insertRoute(300, { status: 'built' });
  const taskId = rows.insertTask(workPackageId, { featureId: routeId });
  const reportId = rows.insertReport(10, { featureId: routeId, taskId, builtLengthM: 100 });
  const photoId = rows.insertPhoto({ taskId, ...getRoutePosition(50) });
  const { lon, lat } = getRoutePosition(0);

  async function loadAll() {
    const reader = createReader(db);
    const project = findRow(db, 'project', projectId)!;
    return {
      figures: await loadProjectFigures(reader, projectId, { start: null, end: getPastDay(0) }),
      trend: await loadBuiltTrend(reader, projectId, { start: null, end: getPastDay(0) }),
      evidence: await loadProjectEvidence(reader, project),
      pastEvidence: await loadProjectEvidence(reader, project, getCutoff(PAST_DAY).before),
      gaps: await loadVisibleGaps(reader, project, createViewport(14, [lon, lat])),
    };
  }

  return {
    ...rows,
    ...{ fixture, db, writer, projectId, routeId, otherRouteId, taskId, reportId, photoId },
    loadAll,
    initialResult: await loadAll(),
    loadUncached() {
      CACHES.forEach((cache) => db.delete(cache).run());
      return loadAll();
    },
    /** Writes a row again with `changes`, as a pull does. */
    replaceRow: (entity: EntityName, id: string, changes: Fields) =>
      upsertEntityRows(db, entity, [{ ...findRow(db, entity, id), ...changes }]),
  };
}

type CachedProject = Awaited<ReturnType<typeof setUpCachedProject>>;

const CHANGES: Record<string, (project: CachedProject) => unknown> = {
  'a pull': ({ fixture: { server, colleague, featureId, goOnline }, projectId }) => {
    const report = { featureId, builtLengthM: 70, capturedAt: getPastTime(0, 0) };
    server.rows.create(colleague, 'fieldReport', projectId, report);
    return goOnline();
  },
  'an offline report': ({ writer, projectId, taskId }) =>
    writer.create('fieldReport', projectId, { taskId, builtLengthM: 250 }),
  'returning a report': ({ writer, reportId }) =>
    writer.update('fieldReport', reportId, { reviewState: 'returned', reviewNote: 'Too long' }),
  'moving a report to another route': ({ replaceRow, reportId, otherRouteId }) =>
    replaceRow('fieldReport', reportId, { featureId: otherRouteId }),
  'removing a report': ({ db, reportId }) => deleteEntityRows(db, 'fieldReport', [reportId]),
  "changing a route's status": ({ writer, routeId }) =>
    writer.update('feature', routeId, { status: 'planned' }),
  'deleting a route': ({ writer, routeId }) => writer.remove('feature', routeId),
  'moving a task to another route': ({ writer, taskId, otherRouteId }) =>
    writer.update('task', taskId, { featureId: otherRouteId }),
  'deleting a task': ({ writer, taskId }) => writer.remove('task', taskId),
  'deleting a package': ({ writer, fixture }) =>
    writer.remove('workPackage', fixture.workPackageId),
  'adding a photo': ({ insertPhoto, routeId }) =>
    insertPhoto({ featureId: routeId, ...getRoutePosition(300) }),
  'moving a photo to another route': ({ replaceRow, photoId, otherRouteId }) =>
    replaceRow('document', photoId, { featureId: otherRouteId }),
  'deleting a photo': ({ writer, photoId }) => writer.remove('document', photoId),
  'adding a scan': ({ insertRow, taskId, photoId }) => {
    const scan = { documentId: photoId, taskId, format: 'glb', capturedAt: getPastTime(1) };
    insertRow('scan', { ...scan, ...getRoutePosition(200) });
  },
  "the arrival of a route's history": ({ insertHistoryEntry, routeId }) =>
    insertHistoryEntry('feature', routeId, 2, {
      changes: { status: { from: 'planned', to: 'built' } },
    }),
  'changing the evidence interval': ({ writer, projectId }) =>
    writer.update('project', projectId, { evidenceIntervalM: 20 }),
};

it.each(Object.entries(CHANGES))('equal a full evaluation after %s', async (_, applyChange) => {
  const project = await setUpCachedProject();

  await applyChange(project);

  const result = await project.loadAll();
  expect(result).not.toEqual(project.initialResult);
  expect(result).toEqual(await project.loadUncached());
});

it('follow a task to another package after it was unlinked from its route', async () => {
  const { writer, taskId, insertPackage, loadAll } = await setUpCachedProject();
  writer.update('task', taskId, { featureId: null });
  await loadAll();

  writer.update('task', taskId, { workPackageId: insertPackage({ order: 9 }) });

  const { packages } = (await loadAll()).figures;
  expect(packages.map(({ builtLengthM }) => builtLengthM)).toEqual([0, 100]);
});

it('return to their values after a change is discarded', async () => {
  const { fixture, writer, routeId, loadAll, initialResult } = await setUpCachedProject();
  writer.remove('feature', routeId);
  await loadAll();

  fixture.user.sync.discard(fixture.getPending('feature'));

  expect(await loadAll()).toEqual(initialResult);
});

it('keep the rows of the routes that did not change', async () => {
  const { db, writer, projectId, taskId, fixture, otherRouteId } = await setUpCachedProject();

  writer.create('fieldReport', projectId, { taskId, builtLengthM: 250 });

  const routeIds = db
    .select()
    .from(routeCoverages)
    .all()
    .map(({ routeId }) => routeId);
  expect(new Set(routeIds)).toEqual(new Set([fixture.featureId, otherRouteId]));
});

it('leave out a route that a pull deletes during a refresh', async () => {
  const { db, projectId, routeId } = await setUpCachedProject();
  deleteEntityRows(db, 'feature', [routeId]);

  cacheRouteLengths(db, projectId, [routeId]);

  expect(await loadBuiltLength(createReader(db), projectId)).toBe(0);
});

it('are wiped with the project', async () => {
  const { db, fixture, projectId } = await setUpCachedProject();

  deleteProjectRows(fixture.user.store, projectId);

  expect(CACHES.flatMap((cache) => db.select().from(cache).all())).toEqual([]);
});

it('sum up like the evaluation of each route, on one day after another', async () => {
  const { db, projectId } = await setUpCachedProject();
  insertRandomProject(db, projectId, 150);
  const project = findRow(db, 'project', projectId)!;

  for (const daysAgo of [40, 0, 10, 40, 120]) {
    const end = getPastDay(daysAgo);
    const { before } = getCutoff(end);
    const routes = await loadAllRouteEvidence(createReader(db), project, before);
    const expectSum = (key: 'requiredM' | 'documentedM' | 'builtLengthM') =>
      expect.closeTo(
        routes.reduce((sum, route) => sum + route[key], 0),
        6,
      );

    expect(await loadProjectEvidence(createReader(db), project, before)).toMatchObject({
      requiredM: expectSum('requiredM'),
      documentedM: expectSum('documentedM'),
      gapCount: routes.flatMap((route) => route.gaps).length,
    });
    expect(
      await loadProjectFigures(createReader(db), projectId, { start: null, end }),
    ).toMatchObject({
      builtLengthM: expectSum('builtLengthM'),
    });
  }
});
