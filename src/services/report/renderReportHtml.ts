import {
  CERTIFICATION_STATEMENT,
  NOT_ELD_NOTICE,
  type ReportDay,
  type ReportField,
  type ReportRow,
} from './describeReportDay';
import { html, type Html } from './html';
import { renderGridSvg } from './renderGridSvg';

export type ReportPage = ReportDay & { signatureDataUri?: string };

const STYLE = html`<style>
  @page {
    size: letter;
    margin: 0.45in;
  }
  body {
    margin: 0;
    color: #000;
    font:
      12px/1.35 Helvetica,
      Arial,
      sans-serif;
  }
  section + section {
    page-break-before: always;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
  }
  h1,
  h2 {
    margin: 0 0 8px;
    font-size: 20px;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
    margin: 0 0 12px;
    border: solid #000;
    border-width: 1px 0 0 1px;
  }
  dl div {
    box-sizing: border-box;
    flex: 1 1 33%;
    min-width: 0;
    padding: 4px 8px;
    border: solid #000;
    border-width: 0 1px 1px 0;
  }
  dt {
    font-size: 10px;
  }
  dd {
    margin: 0;
    font-size: 13px;
    font-weight: bold;
  }
  dd,
  td {
    overflow-wrap: anywhere;
  }
  svg {
    display: block;
    width: 100%;
    font-size: 10px;
  }
  .row {
    font-size: 13px;
    font-weight: bold;
  }
  .rule {
    fill: none;
    stroke: #555;
    stroke-width: 0.6;
  }
  .connector {
    stroke: #000;
    stroke-width: 1.5;
  }
  .status {
    stroke: #000;
    stroke-width: 3.5;
  }
  .dashed {
    stroke-dasharray: 5 3;
  }
  table {
    width: 100%;
    margin: 12px 0;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 4px 6px;
    border-bottom: 1px solid #999;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-color: #000;
    font-size: 10px;
  }
  .text {
    white-space: pre-wrap;
  }
  .replaced td {
    text-decoration: line-through;
  }
  tr,
  footer {
    page-break-inside: avoid;
  }
  .signature {
    width: 280px;
    height: 60px;
    border-bottom: 1px solid #000;
  }
  .signature img {
    display: block;
    max-width: 100%;
    max-height: 100%;
  }
  footer p {
    margin: 4px 0;
  }
</style>`;

function renderField({ label, value }: ReportField): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderRow(row: ReportRow): Html {
  return html`<tr class="${row.isReplaced ? 'replaced' : ''}">
    <td>${row.time}</td>
    <td><b>${row.status}</b></td>
    <td>${row.duration}</td>
    <td>${row.location}</td>
    <td><span class="text">${row.remarks}</span> <s>${row.replacedRemarks}</s></td>
  </tr>`;
}

function renderSignature({ signatureDataUri, log }: ReportPage): Html {
  if (signatureDataUri) {
    return html`<img alt="Signature" src="${signatureDataUri}" />`;
  }
  return html`${log.signing.certification ? 'Signed electronically. The signature is on file with the carrier.' : ''}`;
}

function renderPage(page: ReportPage, timezone: string): Html {
  const rows =
    page.rows.length > 0
      ? page.rows.map(renderRow)
      : html`<tr>
          <td colspan="5">No record</td>
        </tr>`;
  return html`<section>
    <header>
      <h1>Driver's record of duty status</h1>
      <h2>${page.dateLabel}</h2>
    </header>
    <dl>${[...page.mainFields, ...page.otherFields].map(renderField)}</dl>
    ${renderGridSvg(page.log, timezone)}
    <table>
      <thead>
        <tr>
          <th width="11%">Time</th>
          <th width="8%">Status</th>
          <th width="9%">Duration</th>
          <th width="28%">Location</th>
          <th>Remarks</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    <footer>
      <p>${CERTIFICATION_STATEMENT}</p>
      <div class="signature">${renderSignature(page)}</div>
      <p><b>${page.certificationText}</b></p>
      <p>
        <small
          >Struck-through entries are originals that an edit replaced. Dashed lines are personal
          conveyance or yard moves. ${NOT_ELD_NOTICE}</small
        >
      </p>
    </footer>
  </section>`;
}

/** Renders a self-contained document in which each log day starts a new page. */
export function renderReportHtml(title: string, pages: ReportPage[], timezone: string): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${pages.map(page => renderPage(page, timezone))}
      </body>
    </html>`.markup;
}
