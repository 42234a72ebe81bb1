import { html, type Html } from './html';

const STYLE_SHEET = html`<style>
  @page {
    size: A4;
    margin: 14mm;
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
      10.5pt/1.35 -apple-system,
      Roboto,
      'Noto Sans',
      sans-serif;
    font-variant-numeric: tabular-nums;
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
    font-size: 17pt;
  }
  h2 {
    margin: 16pt 0 5pt;
    font-size: 12pt;
    page-break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  thead {
    display: table-header-group;
  }
  tr,
  section {
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 3pt 6pt;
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
    color: #047857;
    font-weight: 700;
  }
  .muted {
    color: #586070;
  }
  .number {
    width: 1%;
    min-width: 34pt;
    text-align: center;
    white-space: nowrap;
  }
  .end {
    text-align: right;
  }
  .undone {
    color: #586070;
    text-decoration: line-through;
  }
  .teams {
    display: flex;
    align-items: center;
    text-align: center;
  }
  .team {
    flex: 1;
    min-width: 0;
  }
  .team-name {
    margin-top: 6pt;
    font-size: 17pt;
    font-weight: 700;
    overflow-wrap: break-word;
  }
  .avatar {
    display: block;
    width: 84pt;
    height: 84pt;
    margin: auto;
    border-radius: 50%;
    object-fit: cover;
    color: #ffffff;
    font-size: 30pt;
    font-weight: 700;
    line-height: 84pt;
  }
  .final-score {
    padding: 0 10pt;
    font-size: 50pt;
    font-weight: 800;
    white-space: nowrap;
  }
  .outcome {
    margin: 8pt 0 0;
    text-align: center;
  }
  .outcome strong {
    display: inline-block;
    padding: 3pt 14pt;
    border-radius: 14pt;
    background: #047857;
    color: #ffffff;
    font-size: 12pt;
  }
</style>`;

export function buildReportPage(languageTag: string, title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="${languageTag}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <span class="brand">Scorelark</span>
        </header>
        ${body}
      </body>
    </html>`.markup;
}
