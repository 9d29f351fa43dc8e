import { colors, tones } from '@/constants/theme';

import { html } from './html';

export const pdfStyles = html`<style>
  @page {
    size: A4;
    margin: 14mm 14mm 16mm;
    @bottom-left {
      content: var(--footer);
      font: 8pt sans-serif;
      color: var(--muted);
    }
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: var(--muted);
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0;
    color: var(--ink);
    font:
      9.5pt/1.4 -apple-system,
      Inter,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  header {
    border-top: 3pt solid var(--accent);
    padding-top: 9pt;
  }
  h1 {
    margin: 2pt 0;
    font-size: 22pt;
    line-height: 1.2;
    letter-spacing: -0.4pt;
  }
  h2 {
    margin: 15pt 0 6pt;
    font-size: 13pt;
    break-after: avoid;
  }
  h3 {
    margin: 0;
    font-size: 10.5pt;
  }
  p {
    margin: 3pt 0;
  }
  small,
  figcaption {
    display: block;
    color: var(--muted);
    font-size: 8pt;
  }
  figure {
    margin: 0;
  }
  .eyebrow {
    color: var(--accent);
    font-weight: 700;
  }
  .muted {
    color: var(--muted);
  }
  .row {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 12pt;
  }
  .unbroken,
  .grid,
  tr {
    break-inside: avoid;
  }
  .figures {
    display: flex;
    margin-top: 12pt;
    padding: 9pt 0;
    border-radius: 8pt;
    background: var(--page);
  }
  .figures div {
    flex: 1;
    padding: 0 10pt;
  }
  .figures div + div {
    border-left: 0.5pt solid var(--border);
  }
  .figures b {
    font-size: 15pt;
    white-space: nowrap;
  }
  .grid {
    display: flex;
  }
  .charts {
    margin-top: 14pt;
    justify-content: space-between;
  }
  .charts figure {
    width: 44%;
  }
  .charts img {
    display: block;
    width: 100%;
    margin-top: 5pt;
  }
  .network {
    display: block;
    width: 100%;
    border: 0.5pt solid var(--border);
    border-radius: 8pt;
  }
  .legend {
    margin-top: 5pt;
    font-size: 8pt;
  }
  .legend span {
    margin-right: 12pt;
    white-space: nowrap;
  }
  .legend i {
    display: inline-block;
    width: 14pt;
    height: 3pt;
    margin-right: 4pt;
    vertical-align: middle;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 4pt 10pt 4pt 0;
    border-bottom: 0.5pt solid var(--border);
    text-align: left;
    vertical-align: top;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  th {
    border-color: var(--ink);
    color: var(--muted);
    font-size: 8pt;
    white-space: nowrap;
  }
  .number {
    text-align: right;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .number + :not(.number) {
    padding-left: 12pt;
  }
  .pill {
    display: inline-block;
    padding: 1pt 6pt;
    border-radius: 8pt;
    font-size: 8pt;
    font-weight: 700;
    white-space: nowrap;
  }
  .notice {
    margin-top: 8pt;
    padding: 6pt 9pt;
    border-radius: 6pt;
    background: var(--page);
    break-inside: avoid;
  }
  h2 + .notice {
    break-after: avoid;
  }
  article {
    padding: 8pt 0;
    border-top: 0.5pt solid var(--border);
  }
  .note {
    white-space: pre-wrap;
  }
  .photos {
    margin-top: 6pt;
  }
  .photos figure {
    width: 32%;
    margin-right: 2%;
  }
  .photos figure:nth-child(3) {
    margin-right: 0;
  }
  .photos img,
  .photos .missing {
    display: block;
    width: 100%;
    height: 40mm;
    margin-bottom: 2pt;
    border-radius: 4pt;
    background: var(--page);
    object-fit: contain;
  }
  .photos .missing {
    padding: 16mm 4mm 0;
    color: var(--muted);
    font-size: 8pt;
    text-align: center;
  }
</style>`;

/** The theme's colours as the custom properties that `pdfStyles` reads. */
export const pdfColorProperties = [
  `--ink: ${colors.ink}`,
  `--muted: ${colors.muted}`,
  `--border: ${colors.border}`,
  `--page: ${colors.page}`,
  `--accent: ${tones.primary.fill}`,
].join(';');

/** The custom property with each page's footer. Every code point of `text` is a CSS escape. */
export function createFooterProperty(text: string): string {
  const escapes = [...text].map((character) => `\\${character.codePointAt(0)?.toString(16)} `);
  return `--footer: '${escapes.join('')}'`;
}
