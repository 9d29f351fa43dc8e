import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import { getEntityTable } from '@/db/entityTables';
import { historyEntries, rowPatches, serverRows } from '@/db/schema';
import { ENTITY_NAMES, type EntityName, type Fields } from '@/domain/entities';
import { pickFields } from '@/domain/merge';

import type { Phone } from './phone';
import type { Capture, World } from './world';

type ServerState = Record<EntityName, Map<unknown, Fields>>;

async function fetchServerState(http: AxiosInstance, projectId: string): Promise<ServerState> {
  const state = Object.fromEntries(
    ENTITY_NAMES.map((entity) => [entity, new Map()]),
  ) as ServerState;
  for (let since = 0, hasMore = true; hasMore;) {
    const { data } = await http.get(`/projects/${projectId}/sync`, { params: { since } });
    for (const entity of ENTITY_NAMES) {
      data.changes[`${entity}s`].forEach((row: Fields) => state[entity].set(row.id, row));
    }
    ({ cursor: since, hasMore } = data);
  }
  return state;
}

async function countServerHistory(http: AxiosInstance, projectId: string): Promise<number> {
  let entryCount = 0;
  for (let since = 0, hasMore = true; hasMore;) {
    const { data } = await http.get(`/projects/${projectId}/history`, { params: { since } });
    entryCount += data.entries.length;
    ({ cursor: since, hasMore } = data);
  }
  return entryCount;
}

function verifyPhone({ user, device }: Phone, server: ServerState, historyCount: number): void {
  for (const entity of ENTITY_NAMES) {
    const rows: Fields[] = user.db.select().from(getEntityTable(entity)).all();
    assert.equal(rows.length, server[entity].size, `Row count of ${entity}`);
    for (const row of rows) {
      const serverRow = server[entity].get(row.id);
      assert.ok(serverRow, `The server has no ${entity} ${row.id}`);
      assert.deepEqual(pickFields(row, Object.keys(serverRow)), serverRow);
    }
  }
  assert.equal(user.db.select().from(historyEntries).all().length, historyCount, 'History entries');
  assert.deepEqual(
    [user.db.select().from(rowPatches).all(), user.db.select().from(serverRows).all()],
    [[], []],
  );
  assert.deepEqual(device.controls.capturedErrors, []);
}

function verifyReports(server: ServerState, captures: Capture[]): void {
  const reports = captures.filter(({ entity }) => entity === 'fieldReport');
  const savedReports = reports.filter(
    ({ id, isRequired }) => isRequired || server.fieldReport.has(id),
  );
  assert.deepEqual(
    new Map([...server.fieldReport].map(([id, row]) => [id, row.note])),
    new Map(savedReports.map(({ id, note }) => [id, note])),
  );
}

/** The id of the report or scan that holds `document`. */
function findParentId(server: ServerState, document: Fields): unknown {
  const scan = [...server.scan.values()].find(({ documentId }) => documentId === document.id);
  return document.fieldReportId ?? document.scanId ?? scan?.id;
}

async function verifyFiles(
  http: AxiosInstance,
  server: ServerState,
  captures: Capture[],
): Promise<void> {
  const savedHashes = new Set(captures.flatMap(({ fileHashes }) => fileHashes));
  const parentIdsByHash = new Map<string, unknown>();
  for (const [id, document] of server.document) {
    if (!document.isUploaded) continue;
    const { data } = await http.get(`/files/${document.fileRef}`, { responseType: 'arraybuffer' });
    const hash = createHash('sha256').update(data).digest('hex');
    assert.ok(savedHashes.has(hash), `The file of document ${id} is altered`);
    assert.ok(!parentIdsByHash.has(hash), `Document ${id} is a duplicate`);
    parentIdsByHash.set(hash, findParentId(server, document));
  }
  for (const { entity, id, fileHashes } of captures.filter(({ isRequired }) => isRequired)) {
    const missingHashes = fileHashes.filter((hash) => parentIdsByHash.get(hash) !== id);
    assert.deepEqual(missingHashes, [], `Missing files of ${entity} ${id}`);
  }
}

/** Only a removed member's wipe may leave a document without its file. */
function verifyUploadsEnded(server: ServerState, phones: Phone[]): void {
  const removedUserIds = phones
    .filter(({ account }) => account.disruption === 'removal')
    .map(({ user }) => user.userId);
  const incompleteDocuments = [...server.document.values()].filter(
    ({ isUploaded, uploadedBy }) => !isUploaded && !removedUserIds.includes(String(uploadedBy)),
  );
  assert.deepEqual(incompleteDocuments, [], 'Documents without their file');
}

/** Throws unless the server has exactly what the users saved, and every phone equals the server. */
export async function verifyConvergence(
  http: AxiosInstance,
  phones: Phone[],
  { projectId, expected }: World,
): Promise<void> {
  const server = await fetchServerState(http, projectId);
  verifyReports(server, expected.captures);
  await verifyFiles(http, server, expected.captures);
  verifyUploadsEnded(server, phones);
  for (const { privateTaskId } of phones.filter(({ account }) => !account.disruption)) {
    const progress = expected.privateProgress.get(privateTaskId) ?? 0;
    assert.equal(server.task.get(privateTaskId)?.progress, progress, `Task ${privateTaskId}`);
  }
  const historyCount = await countServerHistory(http, projectId);
  phones.forEach((phone) => verifyPhone(phone, server, historyCount));
}
