import { findRow } from '@/db/rows';
import {
  createReader,
  createRowFactory,
  getPastDay,
  getPastTime,
} from '@/dev/testing/evaluationFixtures';
import { createSignedInServices } from '@/dev/testing/services';
import { getCutoff } from '@/domain/period';

import { loadProjectEvidence } from './projectEvidence';
import { loadProjectFigures } from './projectFigures';

/** A built route of 400 m with a task, unchanged for twenty days. */
async function setUpRoute() {
  const { user, projectId, device } = await createSignedInServices();
  device.controls.setNetwork('none');
  const { db } = user;
  const rows = createRowFactory(db, projectId, user.userId);
  const featureId = rows.insertRoute(400, { status: 'built', updatedAt: getPastTime(20) });
  rows.insertTask(rows.insertPackage(), { featureId });

  /** A reader that runs `interruption` whenever it could yield, from call `firstCallIndex` on. */
  function createInterruptedReader(interruption: () => unknown, firstCallIndex = 0) {
    const reader = createReader(db);
    let callIndex = 0;
    jest.spyOn(reader, 'yieldIfDue').mockImplementation(async () => {
      if (callIndex++ >= firstCallIndex) await interruption();
    });
    return reader;
  }

  return {
    db,
    project: findRow(db, 'project', projectId)!,
    createInterruptedReader,
    pullReport: () => rows.insertReport(0, { featureId }),
  };
}

it('counts the planned length of a route whose reports arrive during the load', async () => {
  const { project, createInterruptedReader, pullReport } = await setUpRoute();
  const period = { start: null, end: getPastDay(0) };

  const figures = await loadProjectFigures(createInterruptedReader(pullReport), project.id, period);

  expect(figures.packages).toMatchObject([{ plannedLengthM: 400 }]);
});

it('counts the evidence of a route whose reports arrive during the load', async () => {
  const { project, createInterruptedReader, pullReport } = await setUpRoute();

  const evidence = await loadProjectEvidence(createInterruptedReader(pullReport), project);

  expect(evidence).toMatchObject({ requiredM: expect.closeTo(400), incompleteRouteCount: 1 });
});

it('counts a route once on a past day while its current evidence is being cached', async () => {
  const { db, project, createInterruptedReader } = await setUpRoute();
  const reader = createInterruptedReader(() => loadProjectEvidence(createReader(db), project), 1);

  const evidence = await loadProjectEvidence(reader, project, getCutoff(getPastDay(5)).before);

  expect(evidence).toMatchObject({ requiredM: expect.closeTo(400), incompleteRouteCount: 1 });
});
