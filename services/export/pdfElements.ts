import { statusTones, type Status } from '@/constants/statusTones';
import { tones } from '@/constants/theme';
import { i18n } from '@/i18n';

import { html, type Html, type HtmlContent } from './html';

export const NO_VALUE = '–';

/** A table up to this size moves to the next page as a whole rather than being split. */
const MAX_UNBROKEN_ROW_COUNT = 12;

export interface Column<Row> {
  label: string;
  isNumeric?: boolean;
  renderCell(row: Row): HtmlContent;
}

export function renderStatus(status: Status): Html {
  const { text, tint } = tones[statusTones[status]];
  const style = `color: ${text}; background: ${tint}`;
  return html`<span class="pill" style="${style}">${i18n.t(`common.status.${status}`)}</span>`;
}

export function renderNotice(message: string): Html {
  return html`<p class="notice">${message}</p>`;
}

/** Renders nothing without rows. `totalCount` includes the rows that were left out. */
export function renderTable<Row>(
  title: string,
  columns: Column<Row>[],
  rows: Row[],
  totalCount: number,
): HtmlContent {
  if (rows.length === 0) return null;
  const getClassName = (column: Column<Row>) => column.isNumeric && 'number';
  const headings = columns.map(
    (column) => html`<th class="${getClassName(column)}">${column.label}</th>`,
  );
  const renderCells = (row: Row) =>
    columns.map(
      (column) => html`<td class="${getClassName(column)}">${column.renderCell(row)}</td>`,
    );
  return html`<section class="${rows.length <= MAX_UNBROKEN_ROW_COUNT && 'unbroken'}">
    <h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows.map(
          (row) =>
            html`<tr>
              ${renderCells(row)}
            </tr>`,
        )}
      </tbody>
    </table>
    ${totalCount > rows.length && renderNotice(i18n.t('pdf.omitted.rows', { shownCount: rows.length, totalCount }))}
  </section>`;
}

export function splitIntoRows<Item>(items: Item[], rowLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / rowLength) }, (_, index) =>
    items.slice(index * rowLength, (index + 1) * rowLength),
  );
}
