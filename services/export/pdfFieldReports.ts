import type { ReportDetails } from '@/db/queries/fieldReports';
import type { Document, FieldReport } from '@/db/types';
import { isLowAccuracy, type RecordedPosition } from '@/domain/position';
import { i18n } from '@/i18n';
import type { Formatter } from '@/i18n/format';

import { html, type Html } from './html';
import type { PdfContent } from './pdfContent';
import { renderNotice, renderStatus, splitIntoRows } from './pdfElements';

const PHOTOS_PER_ROW = 3;
const COORDINATE_DIGITS = 6;

function joinDetails(details: (string | false | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function getUserName({ userNames }: PdfContent, userId: string | null): string {
  return userNames.get(userId ?? '') ?? i18n.t('common.unknownUser');
}

/** Coordinates keep the decimal point in every language, as maps and GIS expect them. */
function describePosition({ lat, lon, accuracyM }: RecordedPosition, formatter: Formatter): string {
  if (lat === null || lon === null) return i18n.t('pdf.noPosition');
  return joinDetails([
    `${lat.toFixed(COORDINATE_DIGITS)}, ${lon.toFixed(COORDINATE_DIGITS)}`,
    accuracyM === null
      ? i18n.t('pdf.unknownAccuracy')
      : `±${formatter.formatLength(Math.ceil(accuracyM))}`,
    isLowAccuracy(accuracyM) && i18n.t('pdf.inaccurate'),
  ]);
}

function describeValues(report: FieldReport, formatter: Formatter): string {
  const { t } = i18n;
  const { status, progress, builtLengthM, depthM, layingMethod, surface } = report;
  return joinDetails([
    report.correctsReportId && t('activity.report.correction'),
    status && t(`common.status.${status}`),
    progress !== null && formatter.formatPercent(progress),
    builtLengthM !== null &&
      t('activity.report.built', { length: formatter.formatLength(builtLengthM, 1) }),
    depthM !== null && t('pdf.depth', { depth: formatter.formatMeasurement(depthM) }),
    layingMethod && t(`common.layingMethod.${layingMethod}`),
    surface && t(`common.surface.${surface}`),
  ]);
}

function renderReview(report: FieldReport, content: PdfContent, formatter: Formatter) {
  const { reviewState, reviewedBy, reviewedAt, reviewNote } = report;
  if (reviewState === 'pending' || !reviewedAt) return null;
  const review = i18n.t(`pdf.review.${reviewState}`, {
    name: getUserName(content, reviewedBy),
    time: formatter.formatDateTime(reviewedAt),
  });
  return html`<small class="note">${review}${reviewNote && `: ${reviewNote}`}</small>`;
}

function renderPhoto(photo: Document, content: PdfContent, formatter: Formatter): Html {
  const dataUri = content.photoImages.get(photo.id);
  const time = photo.capturedAt
    ? formatter.formatDateTime(photo.capturedAt)
    : i18n.t('pdf.unknownTime');
  return html`<figure>
    ${dataUri ? html`<img src="${dataUri}" alt="${photo.name}" />` : html`<div class="missing">${i18n.t('pdf.photoUnavailable')}</div>`}
    <figcaption>
      ${joinDetails([getUserName(content, photo.uploadedBy), time])}<br />${describePosition(photo, formatter)}
    </figcaption>
  </figure>`;
}

/** The text stays on one page with the first row of photos; further rows may follow on the next. */
function renderReport(
  { report, photos }: ReportDetails,
  content: PdfContent,
  formatter: Formatter,
): Html {
  const includedPhotos = photos.filter((photo) => content.photoImages.has(photo.id));
  const omittedCount = photos.length - includedPhotos.length;
  const [firstRow, ...otherRows] = splitIntoRows(includedPhotos, PHOTOS_PER_ROW).map(
    (row) =>
      html`<div class="photos grid">
        ${row.map((photo) => renderPhoto(photo, content, formatter))}
      </div>`,
  );
  const { subjectName, featureId } = report;
  const routeName = content.routeNames.get(featureId ?? '') ?? '';
  const title = joinDetails([subjectName, !subjectName.includes(routeName) && routeName]);
  const origin = joinDetails([
    getUserName(content, report.authorId),
    formatter.formatDateTime(report.capturedAt),
    describePosition(report, formatter),
  ]);
  return html`<article>
    <div class="unbroken">
      <div class="row">
        <h3>${title}</h3>
        ${renderStatus(report.reviewState)}
      </div>
      <small>${origin}</small>
      <p><b>${describeValues(report, formatter)}</b></p>
      <p class="note">${report.note}</p>
      ${renderReview(report, content, formatter)}
      ${omittedCount > 0 && html`<small>${i18n.t('pdf.omitted.reportPhotos', { count: omittedCount })}</small>`}
      ${firstRow}
    </div>
    ${otherRows}
  </article>`;
}

/** The sentences that say which reports and photos only the ZIP has. */
function listOmissions({ reports, periodTotals, photoImages }: PdfContent): string[] {
  const { t } = i18n;
  const { reportCount, photoCount } = periodTotals;
  const unavailableCount = [...photoImages.values()].filter((image) => image === null).length;
  return [
    reportCount > reports.length &&
      t('pdf.omitted.reports', { shownCount: reports.length, totalCount: reportCount }),
    photoCount > photoImages.size &&
      t('pdf.omitted.photos', { shownCount: photoImages.size, totalCount: photoCount }),
    unavailableCount > 0 && t('pdf.omitted.unavailablePhotos', { count: unavailableCount }),
  ].filter((sentence) => sentence !== false);
}

export function renderFieldReports(content: PdfContent, formatter: Formatter): Html {
  const { reports } = content;
  const omissions = listOmissions(content);
  return html`<section>
    <h2>${i18n.t('pdf.fieldReports')}</h2>
    ${reports.length === 0 && html`<p class="muted">${i18n.t('pdf.noReports')}</p>`}
    ${omissions.length > 0 && renderNotice(omissions.join(' '))}
    ${reports.map((details) => renderReport(details, content, formatter))}
  </section>`;
}
