import { findRow } from '@/db/rows';
import { documents, exportJobs, uploads } from '@/db/schema';
import { createRowFactory, getPastDay, getPastTime } from '@/dev/testing/evaluationFixtures';
import { createPhotoSource } from '@/dev/testing/reportFixtures';
import { createSignedInServices } from '@/dev/testing/services';
import type { Role } from '@/domain/entities';
import { i18n } from '@/i18n';

import { createPhotoDocument, storePhoto } from '../photos/storePhoto';
import { exportReport, type ReportRequest } from './exportReport';
import { PDF_LIMITS } from './pdfContent';

async function setUpOfflineExport(role: Role = 'manager') {
  const { user, projectId, device } = await createSignedInServices({ role });
  device.controls.setNetwork('none');
  const project = findRow(user.db, 'project', projectId)!;
  const runExport = (overrides: Partial<ReportRequest> = {}) =>
    exportReport(device, user, {
      project,
      role,
      format: 'pdf',
      period: { start: getPastDay(6), end: getPastDay(0) },
      language: 'en',
      authorName: 'Jana Keller',
      signal: new AbortController().signal,
      captureCharts: async () => [],
      onProgress: () => {},
      ...overrides,
    });
  return {
    ...createRowFactory(user.db, projectId, user.userId),
    user,
    device,
    project,
    runExport,
    /** The test printer stores the HTML in place of the PDF. */
    async printHtml(overrides?: Partial<ReportRequest>) {
      const pdf = await runExport(overrides);
      return device.files.readText(pdf!.file.path);
    },
    async attachLocalPhoto(fieldReportId: string) {
      const position = { lat: 52.6, lon: 9.6, accuracyM: 3.2, capturedAt: getPastTime(1, 9) };
      const source = await createPhotoSource(device.files, position);
      const photo = await storePhoto(user.fileStore, projectId, source);
      createPhotoDocument(user.writer, projectId, photo, { fieldReportId });
    },
    listDocuments: () => user.db.select().from(documents).all(),
  };
}

afterEach(() => i18n.changeLanguage('en'));

describe('the file', () => {
  it('is stored in the Reports folder', async () => {
    const { runExport, listDocuments } = await setUpOfflineExport();

    const pdf = await runExport();

    expect(listDocuments()).toMatchObject([
      { id: pdf?.documentId, folder: 'reports', mime: 'application/pdf' },
    ]);
  });

  it('is not stored for a viewer', async () => {
    const { printHtml, listDocuments } = await setUpOfflineExport('viewer');

    expect(await printHtml()).toContain('Progress report');
    expect(listDocuments()).toEqual([]);
  });

  it('has no path separator of the project name in its name', async () => {
    const { runExport, project } = await setUpOfflineExport();

    const pdf = await runExport({
      project: { ...project, name: 'Lot 3/4: North' },
      period: { start: null, end: '2027-01-08' },
    });

    expect(pdf?.file.name).toBe('Report Lot 3 4 North 2027-01-08.pdf');
  });

  it('is not stored if the export is cancelled while printing', async () => {
    const { runExport, listDocuments, device } = await setUpOfflineExport();
    const controller = new AbortController();
    device.printer.printToPdf = async () => controller.abort();

    await expect(runExport({ signal: controller.signal })).rejects.toThrow('aborted');
    expect(listDocuments()).toEqual([]);
  });

  it('is queued with the request for a ZIP', async () => {
    const { runExport, user } = await setUpOfflineExport();

    await runExport({ format: 'zip' });

    const upload = user.db.select().from(uploads).get();
    expect(user.db.select().from(exportJobs).all()).toMatchObject([
      { kind: 'zip', state: 'queued', periodStart: getPastDay(6), pdfFileId: upload?.fileId },
    ]);
  });
});

describe('the content', () => {
  it("keeps users' text as text", async () => {
    const { insertRoute, insertPackage, insertTask, insertReport, printHtml, project } =
      await setUpOfflineExport();
    const text = '"><u>a & b</u>';
    insertRoute(100, { name: text });
    insertTask(insertPackage({ name: text }), { title: text, dueDate: getPastDay(1) });
    const review = { reviewState: 'returned', reviewedAt: getPastTime(1), reviewNote: text };
    insertReport(1, { subjectName: text, note: text, ...review });

    const html = await printHtml({ project: { ...project, name: text }, authorName: text });

    expect(html).not.toContain('<u>');
    expect(html).toContain('&#34;&#62;&#60;u&#62;a &#38; b');
  });

  it("is in the user's language", async () => {
    const { insertRoute, printHtml } = await setUpOfflineExport();
    insertRoute(1240);
    await i18n.changeLanguage('de');

    expect(await printHtml({ language: 'de' })).toMatch(/Fortschrittsbericht.*1\.240\sm/s);
  });

  it('has only the reports of the period', async () => {
    const { insertReport, printHtml } = await setUpOfflineExport();
    insertReport(6, { note: 'First day' });
    insertReport(7, { note: 'Day before' });

    const html = await printHtml();

    expect(html).toContain('First day');
    expect(html).not.toContain('Day before');
  });

  it('captions a photo with its author, time, position and accuracy', async () => {
    const { insertReport, attachLocalPhoto, printHtml } = await setUpOfflineExport();
    await attachLocalPhoto(insertReport(1, {}));

    expect(await printHtml()).toMatch(
      /<img src="data:image\/jpeg.*Jana Keller · .*09:00.*52\.600000, 9\.600000 · ±4\sm/s,
    );
  });

  it('names a photo that is not on the phone', async () => {
    const { insertReport, insertPhoto, printHtml } = await setUpOfflineExport();
    insertPhoto({ fieldReportId: insertReport(1, {}), isUploaded: true, hasThumbnail: true });

    expect(await printHtml()).toContain('1 photo was not available on this phone');
  });

  it('is created although a photo cannot be decoded', async () => {
    const { insertReport, attachLocalPhoto, printHtml, device } = await setUpOfflineExport();
    await attachLocalPhoto(insertReport(1, {}));
    device.imageResizer.resizeImage = () => Promise.reject(new Error('Decoding failed'));

    expect(await printHtml()).toContain('1 photo was not available on this phone');
  });

  it('says which reports and photos it leaves to the ZIP', async () => {
    const { insertReport, insertPhoto, printHtml } = await setUpOfflineExport();
    for (let index = 0; index < 200; index++) insertPhoto({ fieldReportId: insertReport(1, {}) });

    const html = await printHtml();

    expect(html.match(/<article/g)).toHaveLength(PDF_LIMITS.reportCount);
    expect(html).toContain(`latest ${PDF_LIMITS.reportCount} of 200 reports`);
    expect(html).toContain(`latest ${PDF_LIMITS.photoCount} of 200 photos`);
  });
});
