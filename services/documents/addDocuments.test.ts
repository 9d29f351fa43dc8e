import { createCanvas } from '@napi-rs/canvas';

import { documents, uploads } from '@/db/schema';
import { createPickedFile } from '@/dev/testing/documentFixtures';
import { createSignedInServices } from '@/dev/testing/services';
import type { PickedFile } from '@/device/pickers/types';

import { addDocuments, type Destination } from './addDocuments';

async function createFixture() {
  const { user, device, projectId } = await createSignedInServices({ role: 'field' });
  const { files } = device;
  device.controls.setNetwork('none');
  return {
    device,
    pickFile: (name: string, content?: string | Uint8Array) =>
      createPickedFile(files, name, content),
    addFiles: (sources: PickedFile[], destination: Partial<Destination> = {}) =>
      addDocuments(user, sources, { projectId, ...destination }),
    listRows: () => user.db.select().from(documents).all(),
    listUploads: () => user.db.select().from(uploads).all(),
    listStoredFiles: () =>
      files.listDirectory(`${user.fileStore.getProjectDirectory(projectId)}/files`),
  };
}

/** A small image whose header states 200 megapixels. */
function createOversizedImage(format: 'jpg' | 'png'): Buffer {
  const canvas = createCanvas(8, 8);
  if (format === 'png') {
    const bytes = canvas.toBuffer('image/png');
    bytes.writeUInt32BE(16_320, 16);
    bytes.writeUInt32BE(12_240, 20);
    return bytes;
  }
  const bytes = canvas.toBuffer('image/jpeg');
  const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(12_240, frameOffset + 5);
  bytes.writeUInt16BE(16_320, frameOffset + 7);
  return bytes;
}

test.each([
  ['Plan.PDF', '\n%PDF-1.7', 'plans', 'application/pdf'],
  ['IMG_1.HEIC', '\0\0\0\x18ftypheic', 'photos', 'image/heic'],
  ['Converted.png', '\xff\xd8\xff\xe0', 'photos', 'image/png'],
  ['Pit.glb', 'glTF', 'scans', 'model/gltf-binary'],
  ['Survey.dwg', 'AC1032', 'plans', 'image/vnd.dwg'],
  ['UTF-16.csv', '\xff\xfea\0', 'plans', 'text/csv'],
  ['Export.xls', 'a\tb', 'plans', 'application/vnd.ms-excel'],
])('adds %s to the folder for its type', async (name, content, folder, mime) => {
  const { addFiles, pickFile, listRows } = await createFixture();
  await addFiles([await pickFile(name, content)]);
  expect(listRows()).toMatchObject([{ name, folder, mime }]);
});

test('adds a file to the chosen folder', async () => {
  const { addFiles, pickFile, listRows } = await createFixture();
  await addFiles([await pickFile('Meeting.pdf')], { folder: 'minutes' });
  expect(listRows()).toMatchObject([{ folder: 'minutes' }]);
});

test('uses the MIME type for a name without an extension', async () => {
  const { addFiles, pickFile, listRows } = await createFixture();
  await addFiles([{ ...(await pickFile('Minutes 11.01.2027')), mime: 'application/pdf' }]);
  expect(listRows()).toMatchObject([{ name: 'Minutes 11.01.2027.pdf' }]);
});

test.each([
  ['setup.exe', 'unsupported_file_type', 'MZ'],
  ['routes.shp', 'shapefile_not_zipped', '\0\0\x27\x0a'],
  ['Empty.pdf', 'empty_file', ''],
  ['Login page.pdf', 'file_content_mismatch', '<html>'],
  ['Binary.txt', 'file_content_mismatch', 'MZ\0'],
  ['Panorama.jpg', 'image_too_large', createOversizedImage('jpg')],
  ['Panorama.png', 'image_too_large', createOversizedImage('png')],
])('refuses %s with %s and keeps nothing of it', async (name, code, content) => {
  const { addFiles, pickFile, listUploads, listStoredFiles } = await createFixture();
  const { failures } = await addFiles([await pickFile(name, content)]);
  expect(failures).toMatchObject([{ name, error: { code } }]);
  expect(listUploads()).toEqual([]);
  expect(await listStoredFiles()).toEqual([]);
});

test('allows more than 200 MB only for a model', async () => {
  const { addFiles, pickFile } = await createFixture();
  const sources = [await pickFile('Plan.pdf'), await pickFile('Pit.glb', 'glTF')];
  const { failures } = await addFiles(
    sources.map((source) => ({ ...source, sizeBytes: 200 * 1024 * 1024 + 1 })),
  );
  expect(failures).toMatchObject([{ name: 'Plan.pdf', error: { code: 'file_too_large' } }]);
});

test('refuses an empty file whose size the picker did not report', async () => {
  const { addFiles, pickFile } = await createFixture();
  const { failures } = await addFiles([{ ...(await pickFile('Notes.txt', '')), sizeBytes: null }]);
  expect(failures).toMatchObject([{ error: { code: 'empty_file' } }]);
});

test('queues the files that follow a refused one', async () => {
  const { addFiles, pickFile, listUploads } = await createFixture();
  await addFiles([await pickFile('setup.exe'), await pickFile('A.pdf'), await pickFile('B.pdf')]);
  expect(listUploads()).toMatchObject([{ name: 'A.pdf' }, { name: 'B.pdf' }]);
});

test('reports full storage', async () => {
  const { device, addFiles, pickFile } = await createFixture();
  const source = await pickFile('Plan.pdf');
  device.controls.setDiskFull(true);
  expect((await addFiles([source])).failures).toMatchObject([{ error: { code: 'disk_full' } }]);
});
