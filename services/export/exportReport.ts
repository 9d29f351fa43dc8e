import type { Project } from '@/db/types';
import type { HeadlessDevice } from '@/device/types';
import type { Role } from '@/domain/entities';
import type { Period } from '@/domain/period';
import { i18n, type Language } from '@/i18n';
import { getFormatter } from '@/i18n/format';

import type { UserServices } from '../createUserServices';
import { loadBuiltTrend, type ProjectFigures, type TrendPoint } from '../evaluation/projectFigures';
import { SlicedReader } from '../evaluation/slicedReader';
import type { StoredFile } from '../files/fileStore';
import { loadPdfData, PDF_LIMITS, type ChartImage } from './pdfContent';
import { renderPdfHtml } from './pdfHtml';
import { loadPhotoImages } from './photoImages';

const PDF_MIME_TYPE = 'application/pdf';
/** The percentage reached at the end of each phase. */
const PROGRESS = { data: 15, charts: 25, photos: 85 };

export type ReportFormat = 'pdf' | 'zip';

export interface ReportRequest {
  project: Project;
  role: Role;
  format: ReportFormat;
  period: Period;
  /** The app's current language. */
  language: Language;
  authorName: string;
  signal: AbortSignal;
  captureCharts(figures: ProjectFigures, trend: TrendPoint[]): Promise<ChartImage[]>;
  onProgress(percent: number): void;
}

export interface ExportedPdf {
  file: Pick<StoredFile, 'path' | 'name' | 'mime' | 'sizeBytes'>;
  /** Null for a viewer, whose export is not stored in Documents. */
  documentId: string | null;
}

function getFileName({ project, period: { start, end } }: ReportRequest): string {
  const days = start && start !== end ? `${start}_${end}` : end;
  const name = i18n.t('pdf.fileName', { project: project.name, days });
  return `${name.replace(/[\s/\\:*?"<>|]+/g, ' ')}.pdf`;
}

/** Writes the PDF into `directory` and returns its path. */
async function printReport(
  device: HeadlessDevice,
  { db, downloads }: UserServices,
  request: ReportRequest,
  directory: string,
): Promise<string> {
  const { project, period, authorName, onProgress } = request;
  const reader = new SlicedReader(db, request.signal);
  const data = await loadPdfData(reader, project, period);
  const trend = await loadBuiltTrend(reader, project.id, period);
  onProgress(PROGRESS.data);
  const charts = await request.captureCharts(data.figures, trend);
  onProgress(PROGRESS.charts);

  const photos = data.reports.flatMap((report) => report.photos).slice(0, PDF_LIMITS.photoCount);
  const photoImages = await loadPhotoImages(photos, {
    device,
    downloads,
    temporaryPath: `${directory}/photo.jpg`,
    onPhoto(index) {
      reader.throwIfAborted();
      onProgress(PROGRESS.charts + ((PROGRESS.photos - PROGRESS.charts) * index) / photos.length);
    },
  });
  reader.throwIfAborted();
  onProgress(PROGRESS.photos);

  const content = { ...data, charts, photoImages, authorName, createdAt: new Date() };
  const path = `${directory}/report.pdf`;
  await device.printer.printToPdf(renderPdfHtml(content, getFormatter(request.language)), path);
  reader.throwIfAborted();
  return path;
}

function queueZip(
  device: HeadlessDevice,
  { writer }: UserServices,
  request: ReportRequest,
  pdf: StoredFile,
) {
  const { project, period, language } = request;
  writer.transaction(() => {
    writer.queueUpload(project.id, pdf, 'export');
    writer.create('export', project.id, {
      kind: 'zip',
      periodStart: period.start,
      periodEnd: period.end,
      language,
      timeZone: device.locale.getTimeZone(),
      pdfFileId: pdf.fileId,
    });
  });
}

/** Builds the PDF on the phone. For a ZIP it queues the server's job with it and returns null. */
export async function exportReport(
  device: HeadlessDevice,
  services: UserServices,
  request: ReportRequest,
): Promise<ExportedPdf | null> {
  const { files, ids } = device;
  const { fileStore, writer } = services;
  const projectId = request.project.id;
  const exportDirectory = `${fileStore.getCacheDirectory(projectId)}/export`;
  await files.remove(exportDirectory);
  // Its own directory, because a cancelled export may still be printing.
  const path = await printReport(
    device,
    services,
    request,
    `${exportDirectory}/${ids.createUuid()}`,
  );
  const printedFile = { path, name: getFileName(request), mime: PDF_MIME_TYPE };

  if (request.format === 'pdf' && request.role === 'viewer') {
    const sizeBytes = (await files.getSize(path)) ?? 0;
    return { file: { ...printedFile, sizeBytes }, documentId: null };
  }
  const file = await fileStore.adoptFile(projectId, printedFile);
  try {
    if (request.format === 'pdf') {
      return { file, documentId: writer.createDocument(projectId, file, { folder: 'reports' }) };
    }
    queueZip(device, services, request, file);
    return null;
  } catch (error) {
    await fileStore.discardFile(file);
    throw error;
  }
}
