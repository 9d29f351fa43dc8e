import { getScanDetails, listMeasurements } from '@/db/queries/scans';
import { renderTrenchWalk } from '@/dev/fakes/depth/syntheticTrench';
import { captureFrames } from '@/dev/testing/scanFixtures';
import { createSignedInServices } from '@/dev/testing/services';
import { createMeasurement } from '@/domain/scan/measurement';
import type { StoredPhoto } from '@/services/photos/storePhoto';

import { encodeScan, readCheckpoint, saveModelScan, writeCheckpoint } from './modelScan';
import { MAX_SERIES_BYTES, movePhoto, putPhoto, savePhotoSeries } from './photoSeries';
import { getScanName, updateScanDetails } from './savedScan';
import { discardDraft, getDraftKey, type ModelDraft, type ScanContext } from './scanDraft';

const POSITION = { lat: 52.64, lon: 9.61, accuracyM: 4 };
const DETAILS = {
  name: 'Lindenallee',
  link: { featureId: null, taskId: null },
  capturedAt: '2027-01-11T09:00:00.000Z',
  position: POSITION,
};
const MODEL_DRAFT: ModelDraft = { ...DETAILS, kind: 'model', measurements: [] };
const records = captureFrames(renderTrenchWalk(0.3)).getVoxelRecords();
const encodedScan = encodeScan(records)!;

async function createScanContext() {
  const { device, user, projectId } = await createSignedInServices({ role: 'field' });
  const context: ScanContext = { ...user, projectId, files: device.files };
  const getDetails = (scanId: string) => getScanDetails(user.db, projectId, scanId)!;
  return { context, device, user, getDetails };
}

async function createPhoto(context: ScanContext, content: string): Promise<StoredPhoto> {
  const source = { path: 'photo.jpg', name: 'photo.jpg', mime: 'image/jpeg' };
  await context.files.writeText(source.path, content);
  const file = await context.fileStore.adoptFile(context.projectId, source);
  return { file, capturedAt: DETAILS.capturedAt, ...POSITION };
}

async function createSeriesDraft(context: ScanContext) {
  const photos = [await createPhoto(context, 'a'), await createPhoto(context, 'b')];
  return { ...DETAILS, kind: 'series' as const, photos };
}

describe('a model scan', () => {
  it('is rebuilt unchanged from its checkpoint', async () => {
    const { context } = await createScanContext();
    await writeCheckpoint(context, records);

    const recoveredScan = encodeScan(await readCheckpoint(context))!;

    expect(Buffer.compare(recoveredScan.glb, encodedScan.glb)).toBe(0);
  });

  it('is empty without a checkpoint', async () => {
    const { context } = await createScanContext();

    expect(encodeScan(await readCheckpoint(context))).toBeNull();
  });

  it('is saved in Scans with its position and point count', async () => {
    const { context, getDetails } = await createScanContext();

    const scanId = await saveModelScan(context, MODEL_DRAFT, encodedScan);

    expect(getDetails(scanId)).toMatchObject({
      scan: { format: 'glb', pointCount: encodedScan.pointCount, ...POSITION },
      cover: { folder: 'scans', name: 'Lindenallee.glb', sizeBytes: encodedScan.glb.length },
    });
  });

  it('syncs its measurements', async () => {
    const { context, user } = await createScanContext();
    const measurements = [createMeasurement('depth', [0, 0, 0], [1, -0.6, 0])];
    const scanId = await saveModelScan(context, { ...MODEL_DRAFT, measurements }, encodedScan);

    await user.sync.syncNow();

    expect(listMeasurements(user.db, scanId)).toMatchObject([{ valueM: 0.6, version: 1 }]);
  });

  it('is saved without a link to a feature that was deleted meanwhile', async () => {
    const { context, device, getDetails } = await createScanContext();
    const link = { featureId: device.ids.createUuid(), taskId: null };

    const scanId = await saveModelScan(context, { ...MODEL_DRAFT, link }, encodedScan);

    expect(getDetails(scanId).scan.featureId).toBeNull();
  });

  it('keeps its draft and checkpoint when the disk is full', async () => {
    const { context, device } = await createScanContext();
    context.drafts.set(getDraftKey(context.projectId), MODEL_DRAFT);
    await writeCheckpoint(context, records);
    device.controls.setDiskFull(true);

    await expect(saveModelScan(context, MODEL_DRAFT, encodedScan)).rejects.toMatchObject({
      code: 'disk_full',
    });

    expect(context.drafts.get(getDraftKey(context.projectId))).toEqual(MODEL_DRAFT);
    expect((await readCheckpoint(context)).length).toBe(records.length);
  });
});

describe('a photo series', () => {
  it('is saved as one photoset in the chosen order', async () => {
    const { context, getDetails } = await createScanContext();
    const draft = await createSeriesDraft(context);
    const [first, second] = draft.photos.map((photo) => photo.file.fileId);

    const scanId = savePhotoSeries(context, { ...draft, photos: movePhoto(draft.photos, 1, 0) });

    expect(getDetails(scanId)).toMatchObject({
      scan: { format: 'photoset' },
      documents: [{ fileRef: second }, { fileRef: first }],
    });
  });

  it('puts a retaken photo at the index of the old one', async () => {
    const { context } = await createScanContext();
    const { photos } = await createSeriesDraft(context);
    const retakenPhoto = await createPhoto(context, 'c');

    expect(putPhoto(photos, 0, retakenPhoto)).toEqual([retakenPhoto, photos[1]]);
  });

  it('refuses the photo that would take it over 2 GB', async () => {
    const { context } = await createScanContext();
    const photo = await createPhoto(context, 'a');
    const photos = [{ ...photo, file: { ...photo.file, sizeBytes: MAX_SERIES_BYTES } }];

    expect(() => putPhoto(photos, 1, photo)).toThrow(
      expect.objectContaining({ code: 'series_too_large' }),
    );
  });

  it('removes its files when the draft is discarded', async () => {
    const { context } = await createScanContext();
    const draft = await createSeriesDraft(context);

    await discardDraft(context, draft);

    expect(await context.files.getSize(draft.photos[0]!.file.path)).toBeNull();
  });

  it('is renamed together with its photos', async () => {
    const { context, getDetails } = await createScanContext();
    const scanId = savePhotoSeries(context, await createSeriesDraft(context));

    updateScanDetails(context, getDetails(scanId), { name: 'Birkenweg', link: DETAILS.link });

    expect(getScanName(getDetails(scanId))).toBe('Birkenweg');
    expect(getDetails(scanId).documents[1]?.name).toBe('Birkenweg 002.jpg');
  });
});
