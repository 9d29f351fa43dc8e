import { getDocumentedShare } from '@/domain/evidence';
import { i18n } from '@/i18n';
import { formatStretchList } from '@/i18n/describeGaps';
import type { Formatter } from '@/i18n/format';

import { sortByMissingLength } from '../evaluation/routeEvidence';
import type { HtmlContent } from './html';
import { PDF_LIMITS, type PdfContent } from './pdfContent';
import { NO_VALUE, renderStatus, renderTable } from './pdfElements';

const MAX_LISTED_GAP_COUNT = 4;

export function renderPackageTable(
  { figures: { packages } }: PdfContent,
  formatter: Formatter,
): HtmlContent {
  const { t } = i18n;
  const { formatLength, formatNumber, formatPercent } = formatter;
  const formatOptionalLength = (lengthM: number) =>
    lengthM > 0 ? formatLength(lengthM, 0) : NO_VALUE;
  return renderTable(
    t('pdf.packages'),
    [
      { label: t('pdf.column.name'), renderCell: (row) => row.name },
      {
        label: t('reports.figures.progress'),
        isNumeric: true,
        renderCell: (row) => formatPercent(row.progress),
      },
      {
        label: t('pdf.column.tasksDone'),
        isNumeric: true,
        renderCell: (row) => `${formatNumber(row.doneCount)} / ${formatNumber(row.taskCount)}`,
      },
      {
        label: t('reports.figures.overdue'),
        isNumeric: true,
        renderCell: (row) => formatNumber(row.overdueCount),
      },
      {
        label: t('reports.figures.built'),
        isNumeric: true,
        renderCell: (row) => formatOptionalLength(row.builtLengthM),
      },
      {
        label: t('pdf.column.planned'),
        isNumeric: true,
        renderCell: (row) => formatOptionalLength(row.plannedLengthM),
      },
    ],
    packages.slice(0, PDF_LIMITS.tableRowCount),
    packages.length,
  );
}

/** Past the row limit, it keeps the routes that lack the most evidence. */
export function renderRouteTable({ routes }: PdfContent, formatter: Formatter): HtmlContent {
  const { t } = i18n;
  const { formatLength, formatPercent } = formatter;
  const formatShare = (share: number | null) => (share === null ? NO_VALUE : formatPercent(share));
  const rows = sortByMissingLength(routes)
    .slice(0, PDF_LIMITS.tableRowCount)
    .sort((first, second) => first.name.localeCompare(second.name, formatter.language));
  return renderTable(
    t('pdf.routes'),
    [
      { label: t('pdf.column.name'), renderCell: (row) => row.name },
      { label: t('pdf.column.status'), renderCell: (row) => renderStatus(row.status) },
      {
        label: t('pdf.column.length'),
        isNumeric: true,
        renderCell: (row) => formatLength(row.lengthM, 0),
      },
      {
        label: t('reports.figures.built'),
        isNumeric: true,
        renderCell: (row) => formatLength(row.builtLengthM, 0),
      },
      {
        label: t('pdf.documented'),
        isNumeric: true,
        renderCell: (row) => formatShare(getDocumentedShare(row)),
      },
      {
        label: t('pdf.column.gaps'),
        renderCell: (row) =>
          formatStretchList(row.gaps, MAX_LISTED_GAP_COUNT, formatter) || NO_VALUE,
      },
    ],
    rows,
    routes.length,
  );
}

export function renderOverdueTable(
  { overdueTasks, figures }: PdfContent,
  formatter: Formatter,
): HtmlContent {
  const { t } = i18n;
  return renderTable(
    t('pdf.overdueTasks'),
    [
      { label: t('pdf.column.task'), renderCell: (row) => row.title },
      { label: t('pdf.column.package'), renderCell: (row) => row.packageName },
      { label: t('pdf.column.assignee'), renderCell: (row) => row.assigneeName ?? NO_VALUE },
      { label: t('pdf.column.status'), renderCell: (row) => renderStatus(row.status) },
      {
        label: t('pdf.column.due'),
        isNumeric: true,
        renderCell: (row) => row.dueDate && formatter.formatDate(row.dueDate),
      },
    ],
    overdueTasks,
    figures.overdueCount,
  );
}
