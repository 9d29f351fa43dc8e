import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { createHash, randomUUID } from 'node:crypto';

import type { EntityName } from '@/domain/entities';

const BATCH_SIZE = 100;

export interface Account {
  id: string;
  email: string;
  password: string;
  displayName: string;
  http: AxiosInstance;
}

export interface FileContent {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

export type Payload = Record<string, unknown>;

export interface RowVersion {
  id: string;
  version: number;
}

interface Change {
  entity: EntityName;
  op: 'create' | 'update' | 'delete';
  entityId: string;
  baseVersion?: number;
  payload: Payload;
}

export function createAccountClient(apiUrl: string, accessToken: string): AxiosInstance {
  const http = axios.create({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  http.interceptors.response.use(undefined, (error: AxiosError) => {
    const responseBody = JSON.stringify(error.response?.data);
    throw new Error(`Request to ${error.config?.url} failed: ${error.message} ${responseBody}`);
  });
  return http;
}

async function sendChanges(account: Account, projectId: string, changes: Change[]) {
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    const items = changes
      .slice(start, start + BATCH_SIZE)
      .map((change) => ({ id: randomUUID(), projectId, ...change }));
    const { data } = await account.http.post<{ results: { status: number }[] }>('/outbox/batch', {
      items,
    });
    const failure = data.results.find(({ status }) => status !== 200);
    if (failure) {
      throw new Error(`The server refused an outbox item: ${JSON.stringify(failure)}`);
    }
  }
}

/** Returns the new rows' ids in the order of `payloads`. */
export async function createRows(
  account: Account,
  projectId: string,
  entity: EntityName,
  payloads: Payload[],
): Promise<string[]> {
  const changes = payloads.map((payload): Change => ({
    entity,
    op: 'create',
    entityId: randomUUID(),
    payload,
  }));
  await sendChanges(account, projectId, changes);
  return changes.map(({ entityId }) => entityId);
}

export async function createRow(
  account: Account,
  projectId: string,
  entity: EntityName,
  payload: Payload,
): Promise<string> {
  const entityId = entity === 'project' ? projectId : randomUUID();
  await sendChanges(account, projectId, [{ entity, op: 'create', entityId, payload }]);
  return entityId;
}

export function createProject(account: Account, payload: Payload): Promise<string> {
  return createRow(account, randomUUID(), 'project', payload);
}

export async function updateRow(
  account: Account,
  projectId: string,
  entity: EntityName,
  row: RowVersion,
  payload: Payload,
): Promise<void> {
  await sendChanges(account, projectId, [
    { entity, op: 'update', entityId: row.id, baseVersion: row.version, payload },
  ]);
}

export async function deleteRow(
  account: Account,
  projectId: string,
  entity: EntityName,
  row: RowVersion,
): Promise<void> {
  await sendChanges(account, projectId, [
    { entity, op: 'delete', entityId: row.id, baseVersion: row.version, payload: {} },
  ]);
}

/** Uploads `file` in one chunk and creates its document. */
export async function createDocument(
  account: Account,
  projectId: string,
  file: FileContent,
  payload: Payload,
): Promise<string> {
  const { name, mime, bytes } = file;
  const fileRef = randomUUID();
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const metadata = { name, mime, sizeBytes: bytes.length, sha256 };
  await account.http.post('/files', { id: fileRef, projectId, ...metadata });
  const form = new FormData();
  form.append('chunk', new Blob([Buffer.from(bytes)]));
  await account.http.put(`/files/${fileRef}?offset=0`, form);
  return createRow(account, projectId, 'document', { ...metadata, fileRef, ...payload });
}
