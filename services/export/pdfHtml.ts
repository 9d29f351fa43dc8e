import { statusTones } from '@/constants/statusTones';
import { colors, tones } from '@/constants/theme';
import { FEATURE_STATUSES, type FeatureStatus } from '@/domain/entities';
import { getDocumentedShare } from '@/domain/evidence';
import { i18n } from '@/i18n';
import { describePeriod, formatLengthChange } from '@/i18n/describePeriod';
import type { Formatter } from '@/i18n/format';

import { html, type Html, type HtmlContent } from './html';
import { DRAWING_SIZE, type NetworkDrawing } from './networkDrawing';
import type { ChartImage, PdfContent } from './pdfContent';
import { NO_VALUE, renderNotice, splitIntoRows } from './pdfElements';
import { renderFieldReports } from './pdfFieldReports';
import { createFooterProperty, pdfColorProperties, pdfStyles } from './pdfStyles';
import { renderOverdueTable, renderPackageTable, renderRouteTable } from './pdfTables';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
/** A network with more features than this is drawn with thin lines. */
const DENSE_FEATURE_COUNT = 300;

function renderHeader(
  { project, figures, authorName, createdAt }: PdfContent,
  formatter: Formatter,
): Html {
  const { t } = i18n;
  return html`<header>
    <div class="row">
      <span class="eyebrow">${t('pdf.title')}</span>
      <small
        >${t('pdf.created', { name: authorName, time: formatter.formatDateTime(createdAt) })}</small
      >
    </div>
    <h1>${project.name}</h1>
    <p class="muted">
      ${t(`common.sector.${project.sector}`)} · ${describePeriod(figures.period, formatter)}
    </p>
  </header>`;
}

function renderKeyFigures({ figures, evidence }: PdfContent, formatter: Formatter): Html {
  const { t } = i18n;
  const { formatDate, formatLength, formatNumber, formatPercent } = formatter;
  const share = getDocumentedShare(evidence);
  const cells = [
    [t('reports.figures.progress'), formatPercent(figures.progress)],
    [t('pdf.builtInPeriod'), formatLengthChange(figures.periodBuiltLengthM, formatter)],
    [t('pdf.builtInTotal'), formatLength(figures.builtLengthM, 0)],
    [t('pdf.documented'), share === null ? NO_VALUE : formatPercent(share)],
    [t('reports.figures.overdue'), formatNumber(figures.overdueCount)],
  ];
  return html`<div class="figures">
      ${cells.map(([label, value]) => html`<div><small>${label}</small><b>${value}</b></div>`)}
    </div>
    <p><small>${t('pdf.scope', { day: formatDate(figures.period.end) })}</small></p>`;
}

function renderCharts(charts: ChartImage[]): HtmlContent {
  const renderChart = ({ title, note, dataUri }: ChartImage) =>
    html`<figure>
      <h3>${title}</h3>
      <small>${note}</small><img src="${dataUri}" alt="${title}" />
    </figure>`;
  return splitIntoRows(charts, 2).map(
    (row) => html`<div class="charts grid">${row.map(renderChart)}</div>`,
  );
}

function renderNetwork(network: NetworkDrawing, intervalM: number, formatter: Formatter): Html {
  const { t } = i18n;
  const { width, height } = DRAWING_SIZE;
  const { scaleBar, omittedFeatureCount } = network;
  const lineWidth = network.featureCount > DENSE_FEATURE_COUNT ? 2 : 6;
  const getColor = (status: FeatureStatus) => tones[statusTones[status]].fill;
  const renderPath = (
    path: string | undefined,
    color: string,
    strokeWidth: number,
    isDashed = false,
  ) =>
    path &&
    html`<path
      d="${path}"
      stroke="${color}"
      stroke-width="${strokeWidth}"
      stroke-dasharray="${isDashed ? 2 * strokeWidth : 'none'}"
    />`;
  const legend = [
    ...FEATURE_STATUSES.map((status) => [t(`common.status.${status}`), getColor(status)]),
    [t('pdf.gapLegend', { interval: formatter.formatLength(intervalM) }), tones.danger.fill],
  ];
  return html`<section class="unbroken">
    <h2>${t('pdf.network')}</h2>
    <svg
      class="network"
      viewBox="0 0 ${width} ${height}"
      fill="none"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      <path
        d="${network.areaPath}"
        fill="${colors.page}"
        stroke="${colors.border}"
        stroke-width="2"
      />
      ${FEATURE_STATUSES.map((status) => renderPath(network.routePaths[status], getColor(status), lineWidth, status === 'planned'))}
      ${renderPath(network.gapPath, tones.danger.fill, 2 * lineWidth)}
      ${FEATURE_STATUSES.map((status) => renderPath(network.objectPaths[status], getColor(status), 2.5 * lineWidth))}
      <path
        d="M40 ${height - 40}v10h${scaleBar.width}v-10M${width - 45} 100v-36m-9 12l9 -12l9 12"
        stroke="${colors.ink}"
        stroke-width="2"
      />
      <g fill="${colors.ink}" font-size="22">
        <text x="${scaleBar.width + 54}" y="${height - 28}">
          ${formatter.formatCompactLength(scaleBar.lengthM)}
        </text>
        <text x="${width - 45}" y="50" text-anchor="middle">N</text>
      </g>
    </svg>
    <p class="legend">
      ${legend.map(([label, color]) => html`<span><i style="background: ${color}"></i>${label}</span> `)}
    </p>
    ${omittedFeatureCount > 0 && renderNotice(t('pdf.omitted.features', { count: omittedFeatureCount }))}
  </section>`;
}

/** A self-contained document for `printToPdf`, in the app's current language. */
export function renderPdfHtml(content: PdfContent, formatter: Formatter): string {
  const { project, figures, network, charts } = content;
  const footer = `${project.name} · ${describePeriod(figures.period, formatter)}`;
  return html`<!doctype html>
    <html
      lang="${formatter.language}"
      style="${pdfColorProperties};${createFooterProperty(footer)}"
    >
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${i18n.t('pdf.title')}: ${project.name}</title>
        ${pdfStyles}
      </head>
      <body>
        ${renderHeader(content, formatter)} ${renderKeyFigures(content, formatter)}
        ${renderCharts(charts)}
        ${network && renderNetwork(network, project.evidenceIntervalM, formatter)}
        ${renderPackageTable(content, formatter)} ${renderRouteTable(content, formatter)}
        ${renderOverdueTable(content, formatter)} ${renderFieldReports(content, formatter)}
      </body>
    </html>`.source;
}
