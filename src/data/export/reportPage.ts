import { PDF_MARGIN_POINTS } from '@domain/ports/media';

import type { ExportText } from './exportText';
import { html, type Html } from './html';
import { CELL_PADDING, FONT_SIZE, LINE_HEIGHT } from './pagination';

const STYLE_SHEET = html`<style>
  /* Only iOS supports this property. There the renderer sets the paper and its margins. */
  @supports not (-webkit-touch-callout: none) {
    @page {
      size: A4;
      margin: ${PDF_MARGIN_POINTS}pt;
    }
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: #111827;
    font:
      ${FONT_SIZE}pt/${LINE_HEIGHT}pt -apple-system,
      Roboto,
      'Noto Sans',
      sans-serif;
    font-variant-numeric: tabular-nums;
    word-break: break-word;
    -webkit-text-size-adjust: none;
  }
  .page + .page {
    page-break-before: always;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    padding-bottom: 6pt;
    border-bottom: 2pt solid #047857;
    margin-bottom: 14pt;
  }
  h1 {
    margin: 0;
    font-size: 15pt;
    line-height: 20pt;
  }
  h2 {
    margin: 14pt 0 6pt;
    font-size: 12pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    page-break-inside: avoid;
  }
  th,
  td {
    padding: ${CELL_PADDING}pt 5pt;
    border-bottom: 0.5pt solid #d1d5db;
    text-align: left;
  }
  thead th {
    background: #eef0f3;
    color: #374151;
    font-size: 9pt;
    white-space: nowrap;
  }
  .brand {
    margin-left: 8pt;
    color: #047857;
    font-weight: 700;
  }
  .muted {
    color: #586070;
  }
  .number {
    width: 1%;
    min-width: 30pt;
    text-align: center;
    white-space: nowrap;
  }
  .end {
    text-align: right;
  }
  .unbroken {
    white-space: nowrap;
  }
  .warning {
    color: #b91c1c;
  }
  .results {
    table-layout: fixed;
  }
  .results .date {
    width: 26%;
  }
  .results .score {
    width: 12%;
    text-align: center;
  }
  .results .details {
    text-align: center;
  }
  .results tbody tr:first-child > * {
    padding-bottom: 0;
    border: none;
  }
  .results tbody tr:last-child > * {
    padding-top: 0;
    font-size: 9pt;
    vertical-align: top;
  }
  .cancelled {
    color: #586070;
    text-decoration: line-through;
  }
  .teams {
    display: flex;
    align-items: flex-start;
    text-align: center;
  }
  .team {
    flex: 1;
    min-width: 0;
  }
  .team-name {
    margin-top: 6pt;
    font-size: 15pt;
    font-weight: 700;
    line-height: 18pt;
  }
  .avatar {
    display: block;
    width: 72pt;
    height: 72pt;
    margin: auto;
    border: 1pt solid #9ca3af;
    border-radius: 50%;
    object-fit: cover;
    font-size: 22pt;
    font-weight: 700;
    line-height: 70pt;
    white-space: nowrap;
  }
  .final-score {
    padding: 0 10pt;
    font-size: 42pt;
    font-weight: 800;
    line-height: 72pt;
    white-space: nowrap;
  }
  .outcome {
    margin: 8pt 0 0;
    text-align: center;
  }
  .outcome strong {
    display: inline-block;
    padding: 4pt 14pt;
    border-radius: 14pt;
    background: #047857;
    color: #ffffff;
    font-size: 12pt;
  }
  .outcome .no-result {
    background: #eef0f3;
    color: inherit;
  }
  .ending {
    display: inline-block;
    margin-left: 6pt;
    font-size: 12pt;
    font-weight: 700;
  }
</style>`;

export function buildReportDocument(title: string, pages: Html[], text: ExportText): string {
  const renderPage = (content: Html, index: number): Html =>
    html`<section class="page">
      <header>
        <h1>${title}</h1>
        <div class="unbroken">
          <span class="muted">${text.formatPageNumber(index + 1, pages.length)}</span>
          <span class="brand">Scorelark</span>
        </div>
      </header>
      ${content}
    </section>`;
  return html`<!doctype html>
    <html lang="${text.languageTag}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        ${pages.map(renderPage)}
      </body>
    </html>`.markup;
}
