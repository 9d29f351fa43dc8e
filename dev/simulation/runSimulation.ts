/**
 * Runs the app's real services on five simulated phones against the real server, with random
 * edits, membership changes, network faults and kills.
 * Usage: `npm run test:simulation -- [operationCount] [seed]`.
 */
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';
import { and, eq } from 'drizzle-orm';

import { findProjectState } from '@/db/projectStates';
import { documents } from '@/db/schema';
import { getPermissions } from '@/domain/permissions';
import { RowNotFoundError } from '@/services/writes/errors';

import { createInvitedAccount, createManagerAccount, signInToApi } from '../demo/accounts';
import { createProject, createRow, createRows } from '../demo/apiClient';
import { createTrenchPhoto } from '../demo/files';
import { startTestBackend, type Backend } from '../runner/backend';
import { CAPTURE_OPERATIONS } from './captureOperations';
import { EDIT_OPERATIONS } from './editOperations';
import { FaultInjector } from './faults';
import { changeMembership, restoreMembership } from './memberOperations';
import { PENDING_OPERATIONS, resolvePendingItems } from './pendingOperations';
import { Phone, type SimulatedAccount } from './phone';
import { Random } from './random';
import { verifyConvergence } from './verify';
import type { World } from './world';

const DEFAULT_OPERATION_COUNT = 500;
const MAX_BACKOFF_MS = 600_000;
const MAX_SETTLE_ROUND_COUNT = 100;

function createAccount(
  name: string,
  membership: Pick<SimulatedAccount, 'role' | 'disruption'>,
): SimulatedAccount {
  return {
    email: `${name}@simulation.example`,
    password: `simulation-${name}`,
    displayName: name,
    ...membership,
  };
}

const OPERATIONS = [...CAPTURE_OPERATIONS, ...EDIT_OPERATIONS, ...PENDING_OPERATIONS];
const OWNER = createAccount('owner', { role: 'manager' });
const INVITEES = [
  createAccount('manager', { role: 'manager', disruption: 'roleChange' }),
  createAccount('crew1', { role: 'field' }),
  createAccount('crew2', { role: 'field', disruption: 'removal' }),
];
const DISRUPTED_ACCOUNTS = INVITEES.filter(({ disruption }) => disruption);
/** The owner uses two phones. */
const PHONE_ACCOUNTS = [OWNER, OWNER, ...INVITEES];

/** Backoff and token expiry read `Date.now`. Moving it lets hours of them pass in minutes. */
function createClockAdvancer(): (durationMs: number) => void {
  const getRealTime = Date.now;
  let offsetMs = 0;
  Date.now = () => getRealTime() + offsetMs;
  return (durationMs) => void (offsetMs += durationMs);
}

async function createWorld(backend: Backend, random: Random, faults: FaultInjector) {
  const manager = await createManagerAccount(backend, OWNER);
  const projectId = await createProject(manager, {
    name: 'Simulation',
    sector: 'fibre',
    startDate: '2027-01-04',
  });
  for (const details of INVITEES) {
    await createInvitedAccount(backend, { manager, projectId, role: details.role }, details);
  }
  const workPackageId = await createRow(manager, projectId, 'workPackage', {
    name: 'Private tasks',
  });
  const taskIds = await createRows(
    manager,
    projectId,
    'task',
    PHONE_ACCOUNTS.map(() => ({ workPackageId, title: 'Private task' })),
  );
  const world: World = {
    random,
    projectId,
    protectedIds: new Set([workPackageId, ...taskIds]),
    photoBytes: (await createTrenchPhoto('trench.jpg', 1)).bytes,
    expected: { captures: [], privateProgress: new Map() },
    eventCounts: {},
  };
  const phones = PHONE_ACCOUNTS.map(
    (account, index) => new Phone(account, taskIds[index] ?? '', backend.apiUrl, faults),
  );
  return { world, phones };
}

async function revokeSession({ device }: Phone): Promise<void> {
  const session = await device.secureStore.getItem('session');
  if (session)
    await axios.post(`${device.config.apiUrl}/auth/logout`, {
      refreshToken: JSON.parse(session).refreshToken,
    });
}

/** Does something that the role, as the phone knows it, allows. */
async function runPermittedOperation(phone: Phone, world: World): Promise<void> {
  const permissions = getPermissions(findProjectState(phone.user.db, world.projectId)?.role);
  const operations = OPERATIONS.filter(({ permission }) => permissions[permission]);
  try {
    await world.random.pickWeighted(operations)?.run(phone, world);
  } catch (error) {
    // The project was wiped during the operation, or has not been pulled again yet.
    const isWiped = error instanceof RowNotFoundError && phone.account.disruption === 'removal';
    if (!isWiped) throw error;
  }
}

async function runMembershipChange(ownerPhone: Phone, world: World): Promise<void> {
  const account = world.random.pickValue(DISRUPTED_ACCOUNTS);
  await ownerPhone.ensureSignedIn();
  ownerPhone.device.controls.setNetwork('wifi');
  await ownerPhone.process.runUntilKilled(
    () => account && changeMembership(ownerPhone, world, account),
  );
}

async function runOperation(phone: Phone, world: World): Promise<void> {
  const { random } = world;
  const { controls } = phone.device;
  if (random.getBoolean(0.002)) await revokeSession(phone);
  await phone.ensureSignedIn();
  const { process, user } = phone;
  if (random.getBoolean(0.08))
    controls.setNetwork(random.pickValue(['wifi', 'cellular', 'none'] as const) ?? 'none');
  if (random.getBoolean(0.04)) process.killAfterSteps(random.getInteger(200));
  if (random.getBoolean(0.1)) await process.runUntilKilled(() => resolvePendingItems(phone, world));

  await process.runUntilKilled(() => runPermittedOperation(phone, world));
  // Mostly the next operation starts while requests are still under way.
  await process.runUntilKilled(() =>
    random.getBoolean(0.1) ? user.sync.syncNow() : setImmediate(),
  );
}

/** Syncs without faults until no phone has anything left to send or resolve. */
async function settlePhones(
  phones: Phone[],
  world: World,
  advanceClock: (durationMs: number) => void,
): Promise<void> {
  for (const phone of phones) {
    phone.process.killAfterSteps(Infinity);
    phone.device.controls.setNetwork('wifi');
  }
  for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round += 1) {
    advanceClock(MAX_BACKOFF_MS);
    let isSettled = true;
    for (const phone of phones) {
      await phone.ensureSignedIn();
      const { sync } = phone.user;
      isSettled &&= phone.listPending().length === 0;
      resolvePendingItems(phone, world);
      await sync.syncWithFiles();
      isSettled &&= sync.status.getState().lastErrorCode === null;
    }
    if (isSettled) return;
  }
  throw new Error(
    `Items are still pending: ${JSON.stringify(phones.flatMap((phone) => phone.listPending()).slice(0, 3))}`,
  );
}

/** The worker's thumbnails change documents after the last upload. */
async function waitForThumbnails({ user }: Phone): Promise<void> {
  while (
    user.db
      .select()
      .from(documents)
      .where(
        and(
          eq(documents.mime, 'image/jpeg'),
          eq(documents.isUploaded, true),
          eq(documents.hasThumbnail, false),
        ),
      )
      .get()
  ) {
    await sleep(200);
    await user.sync.syncNow();
  }
}

async function runSimulation(
  backend: Backend,
  operationCount: number,
  seed: number,
): Promise<void> {
  const faults = new FaultInjector(new Random(seed + 1));
  const { world, phones } = await createWorld(backend, new Random(seed), faults);
  const advanceClock = createClockAdvancer();
  const ownerPhone = phones[0] as Phone;
  try {
    await settlePhones(phones, world, advanceClock);
    faults.isEnabled = true;
    let activePhone: Phone | undefined;
    for (let index = 1; index <= operationCount; index += 1) {
      if (!activePhone || world.random.getBoolean(0.2)) {
        // Some phones stay in the foreground and receive live updates.
        activePhone?.device.controls.setAppActive(world.random.getBoolean(0.1));
        activePhone = world.random.pickValue(phones);
        activePhone?.device.controls.setAppActive(true);
      }
      if (activePhone) await runOperation(activePhone, world);
      if (world.random.getBoolean(0.06)) await runMembershipChange(ownerPhone, world);
      advanceClock(world.random.getInteger(4_000));
      if (index % 1000 === 0) console.log(`${index} operations`);
    }
    faults.isEnabled = false;
    ownerPhone.process.killAfterSteps(Infinity);
    await ownerPhone.ensureSignedIn();
    DISRUPTED_ACCOUNTS.forEach((account) => restoreMembership(ownerPhone, world, account));
    await settlePhones(phones, world, advanceClock);
    for (const phone of phones) await waitForThumbnails(phone);
    await verifyConvergence((await signInToApi(backend, OWNER)).http, phones, world);

    const { captures } = world.expected;
    const restartCount = phones.reduce((total, phone) => total + phone.restartCount, 0);
    const summary = {
      operationCount,
      seed,
      reportCount: captures.filter(({ entity }) => entity === 'fieldReport').length,
      scanCount: captures.filter(({ entity }) => entity === 'scan').length,
      fileCount: captures.flatMap(({ fileHashes }) => fileHashes).length,
      restartCount,
      ...world.eventCounts,
      faults: faults.counts,
    };
    console.log(JSON.stringify(summary));
  } finally {
    phones.forEach((phone) => phone.dispose());
  }
}

async function main(): Promise<void> {
  const [operationCount = DEFAULT_OPERATION_COUNT, seed = 1] = process.argv.slice(2).map(Number);
  if (!Number.isInteger(operationCount) || !Number.isInteger(seed)) {
    throw new Error('operationCount and seed must be integers');
  }
  const backend = await startTestBackend();
  process.once('SIGINT', () => void backend.stop().finally(() => process.exit(1)));
  try {
    await runSimulation(backend, operationCount, seed);
  } finally {
    await backend.stop();
  }
}

main().then(
  // Killed app processes leave requests that never settle.
  () => process.exit(0),
  (error: unknown) => {
    console.error(error);
    process.exit(1);
  },
);
