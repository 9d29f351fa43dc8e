import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import { getEntityTable } from '@/db/entityTables';
import { historyEntries, rowPatches, serverRows } from '@/db/schema';
import { ENTITY_NAMES, type EntityName, type Fields } from '@/domain/entities';
import { pickFields } from '@/domain/merge';

import type { World } from './operations';
import type { Phone } from './phone';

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

/** Throws unless the server has exactly what the users saved, and every phone equals the server. */
export async function verifyConvergence(
  http: AxiosInstance,
  phones: Phone[],
  { projectId, expected }: World,
): Promise<void> {
  const server = await fetchServerState(http, projectId);
  assert.deepEqual(
    new Map([...server.fieldReport].map(([id, row]) => [id, row.note])),
    expected.reportNotes,
  );

  const photoHashes = new Map<unknown, string>();
  for (const [id, document] of server.document) {
    assert.ok(
      document.isUploaded && server.fieldReport.has(document.fieldReportId),
      `Photo ${id} is incomplete`,
    );
    const { data } = await http.get(`/files/${document.fileRef}`, { responseType: 'arraybuffer' });
    photoHashes.set(id, createHash('sha256').update(data).digest('hex'));
  }
  assert.deepEqual(photoHashes, expected.photoHashes);

  for (const [taskId, progress] of expected.privateProgress) {
    assert.equal(server.task.get(taskId)?.progress, progress, `Last progress of task ${taskId}`);
  }
  const historyCount = await countServerHistory(http, projectId);
  phones.forEach((phone) => verifyPhone(phone, server, historyCount));
}
