import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { createReader } from '@/dev/testing/evaluationFixtures';
import { createDisposableDevice, createFakeServer, signInServices } from '@/dev/testing/services';
import { ROUTE_GEOMETRY } from '@/dev/testing/syncFixtures';
import { loadBuiltLength } from '@/services/evaluation/builtLengths';

import { openStore } from './openStore';
import { outboxItems, uploads } from './schema';

/** A field user's database with unsent work, one statement per line. Never regenerate it. */
const FIXTURE_SQL = readFileSync(join(__dirname, 'fixtures/release-1.0.0.sql'), 'utf8');
const USER_ID = 'c8703a62-5bc7-43e4-b4cc-3131d1dc23f2';
const PROJECT_ID = 'c67f3127-9edd-41ea-bcfc-da031d46eb57';
const TASK_ID = 'ec0ab639-d3f1-451e-a732-d4b8eb51f394';
const FEATURE_ID = 'c7325041-db28-4abd-8f7b-776b0ad85675';
const WORK_PACKAGE_ID = 'e8c19e06-d0d3-4bbb-b2a4-dfb55b5e9390';
const PHOTO_FILE_ID = 'ba54f88e-c51a-4f2b-a346-de0832ed210b';
const PHOTO_CONTENT = 'photo content';

async function createDeviceWithFixture() {
  const device = createDisposableDevice();
  const { db } = await device.database.open(`user-${USER_ID}.db`);
  for (const statement of FIXTURE_SQL.trim().split('\n')) db.run(sql.raw(statement));
  const photoPath = `users/${USER_ID}/projects/${PROJECT_ID}/files/${PHOTO_FILE_ID}.jpg`;
  await device.files.writeText(photoPath, PHOTO_CONTENT);
  return device;
}

function createServerWithProject() {
  const server = createFakeServer();
  const account = server.auth.addAccount({ id: USER_ID });
  const route = { kind: 'route', name: 'Lindenallee', geometry: ROUTE_GEOMETRY };
  const task = { workPackageId: WORK_PACKAGE_ID, featureId: FEATURE_ID, title: 'Dig trench' };
  server.rows.createProject(account, {}, PROJECT_ID);
  server.rows.create(account, 'feature', PROJECT_ID, route, FEATURE_ID);
  server.rows.create(account, 'workPackage', PROJECT_ID, { name: 'North' }, WORK_PACKAGE_ID);
  server.rows.create(account, 'task', PROJECT_ID, task, TASK_ID);
  return { server, account };
}

describe('a database of release 1.0.0', () => {
  it('keeps rows in every table through the migrations', async () => {
    const device = await createDeviceWithFixture();

    const { db } = await openStore(device.database, USER_ID);

    const tableNames = FIXTURE_SQL.match(/(?<=CREATE TABLE `)\w+/g) ?? [];
    const emptyTableNames = tableNames.filter(
      (name) => db.all(sql`select 1 from ${sql.identifier(name)}`).length === 0,
    );
    expect(tableNames).toContain('outboxItems');
    expect(emptyTableNames).toEqual([]);
  });

  it('yields the built length of the reports that it holds', async () => {
    const device = await createDeviceWithFixture();
    const released = await device.database.open(`user-${USER_ID}.db`);
    released.db.run(sql`update fieldReports set builtLengthM = 120`);

    const { db } = await openStore(device.database, USER_ID);

    expect(await loadBuiltLength(createReader(db), PROJECT_ID)).toBe(120);
  });

  it('sends its outbox and its uploads', async () => {
    const { server, account } = createServerWithProject();
    const { user } = await signInServices(await createDeviceWithFixture(), server, account);

    await user.sync.syncWithFiles();

    expect(server.rows.find(TASK_ID)).toMatchObject({ status: 'blocked', progress: 40 });
    expect(server.rows.list('fieldReport')).toMatchObject([{ note: 'Trench open' }]);
    expect(server.files.read(PHOTO_FILE_ID).toString()).toBe(PHOTO_CONTENT);
    expect([outboxItems, uploads].flatMap((table) => user.db.select().from(table).all())).toEqual(
      [],
    );
  });
});
