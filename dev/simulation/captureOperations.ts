import { createHash, randomUUID } from 'node:crypto';

import { findRow } from '@/db/rows';
import { createMeasurement } from '@/domain/scan/measurement';
import type { StoredPhoto } from '@/services/photos/storePhoto';
import { saveModelScan } from '@/services/scans/modelScan';
import { savePhotoSeries } from '@/services/scans/photoSeries';
import type { ScanContext } from '@/services/scans/scanDraft';

import type { Phone } from './phone';
import {
  markCaptureOptional,
  pickSharedId,
  withSharedRow,
  type Capture,
  type Operation,
  type World,
} from './world';

const NO_POSITION = { lat: null, lon: null, accuracyM: null };

interface ReportFields {
  taskId?: string;
  featureId?: string;
  progress?: number;
  status?: 'in_progress' | 'done';
}

/** Each photo has content of its own, so its hash identifies it. */
function storePhotos(
  { user, process }: Phone,
  { projectId, photoBytes }: World,
  photoCount: number,
): Promise<StoredPhoto[]> {
  const storePhoto = async () => {
    const path = `incoming/${randomUUID()}`;
    await process.files.writeBytes(path, Buffer.concat([photoBytes, Buffer.from(path)]));
    const source = { path, name: 'trench.jpg', mime: 'image/jpeg' };
    const file = await user.fileStore.adoptFile(projectId, source);
    return { file, capturedAt: null, ...NO_POSITION };
  };
  return Promise.all(Array.from({ length: photoCount }, storePhoto));
}

function listHashes(photos: StoredPhoto[]): string[] {
  return photos.map(({ file }) => file.sha256);
}

/** `save` returns the new row's id. The capture is required only once it has returned. */
async function saveCapture(
  { account }: Phone,
  { expected }: World,
  content: Omit<Capture, 'id' | 'isRequired'>,
  save: () => string | Promise<string>,
): Promise<void> {
  const capture: Capture = { ...content, id: null, isRequired: false };
  expected.captures.push(capture);
  capture.id = await save();
  capture.isRequired = account.disruption !== 'removal';
}

async function fileReport(phone: Phone, world: World, fields: ReportFields): Promise<void> {
  const { random, projectId, expected } = world;
  const { writer } = phone.user;
  const photoCount = random.getBoolean(0.25) ? 1 + random.getInteger(2) : 0;
  const photos = await storePhotos(phone, world, photoCount);
  const note = randomUUID();
  const report = { ...fields, note, photoCount, builtLengthM: random.getInteger(130) };
  const content = { entity: 'fieldReport' as const, note, fileHashes: listHashes(photos) };
  await saveCapture(phone, world, content, () =>
    writer.transaction(() => {
      const fieldReportId = writer.create('fieldReport', projectId, report);
      const document = { folder: 'photos' as const, fieldReportId, taskId: fields.taskId };
      photos.forEach(({ file }) => writer.createDocument(projectId, file, document));
      return fieldReportId;
    }),
  );
  if (fields.taskId === phone.privateTaskId)
    expected.privateProgress.set(fields.taskId, fields.progress ?? 0);
}

function getScanContext({ user, process }: Phone, { projectId }: World): ScanContext {
  return { ...user, projectId, files: process.files };
}

function createScanDetails(phone: Phone, world: World) {
  return {
    name: 'Trench',
    link: { taskId: pickSharedId(phone, world, 'task') ?? null, featureId: null },
    capturedAt: new Date().toISOString(),
    position: NO_POSITION,
  };
}

export async function captureSeries(phone: Phone, world: World): Promise<void> {
  const context = getScanContext(phone, world);
  const photos = await storePhotos(phone, world, 2 + world.random.getInteger(2));
  await saveCapture(phone, world, { entity: 'scan', fileHashes: listHashes(photos) }, () =>
    savePhotoSeries(context, { ...createScanDetails(phone, world), kind: 'series', photos }),
  );
}

async function captureModel(phone: Phone, world: World): Promise<void> {
  // The server checks only a model's signature.
  const glb = new TextEncoder().encode(`glTF${randomUUID()}`);
  const fileHashes = [createHash('sha256').update(glb).digest('hex')];
  const measurements = [createMeasurement('depth', [0, 0, 0], [0, -0.6, 0])];
  await saveCapture(phone, world, { entity: 'scan', fileHashes }, () =>
    saveModelScan(
      getScanContext(phone, world),
      { ...createScanDetails(phone, world), kind: 'model', measurements },
      { glb, pointCount: 1000, lengthM: 5 },
    ),
  );
}

/** Deleting its cover deletes a scan with its photos and measurements. */
function deleteScan(scanId: string, { user }: Phone, world: World): void {
  const scan = findRow(user.db, 'scan', scanId);
  if (!scan) return;
  markCaptureOptional(world, scanId);
  user.writer.remove('document', scan.documentId);
}

export const CAPTURE_OPERATIONS: Operation[] = [
  {
    weight: 14,
    permission: 'canContribute',
    run: withSharedRow('task', (taskId, phone, world) =>
      fileReport(phone, world, {
        taskId,
        progress: world.random.getInteger(100),
        status: world.random.getBoolean(0.2) ? 'done' : 'in_progress',
      }),
    ),
  },
  {
    weight: 3,
    permission: 'canContribute',
    run: withSharedRow('feature', (featureId, phone, world) =>
      fileReport(phone, world, { featureId, status: 'in_progress' }),
    ),
  },
  {
    weight: 6,
    permission: 'canContribute',
    run: (phone, world) =>
      fileReport(phone, world, {
        taskId: phone.privateTaskId,
        progress: world.random.getInteger(100),
      }),
  },
  { weight: 2, permission: 'canContribute', run: captureSeries },
  { weight: 2, permission: 'canContribute', run: captureModel },
  { weight: 1, permission: 'canManage', run: withSharedRow('scan', deleteScan) },
];
