import { LIGHT_COLORS as COLORS } from '@/ui/tokens/colors';

import { html, type HtmlContent } from './html';

// Widths are percentages: a CSS pixel is 0.75 pt in Chromium and about 0.8 pt in WebKit. Image
// heights leave room for a caption on the shortest page, Letter in WebKit, which is 880 px high.
const STYLE = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    color: ${COLORS.text};
    font-family: 'Helvetica Neue', Roboto, 'Noto Sans', 'DejaVu Sans', sans-serif;
    font-size: 11px;
    line-height: 1.3;
    overflow-wrap: break-word;
  }
  b {
    font-weight: 700;
    unicode-bidi: isolate;
  }
  small {
    color: ${COLORS.textMuted};
    font-size: 9.5px;
    font-weight: 400;
  }
  h1 {
    font-size: 23px;
    line-height: 1.2;
    letter-spacing: -0.3px;
  }
  h2 {
    padding: 17px 0 3px;
    color: ${COLORS.primary};
    font-size: 13px;
  }
  .unbroken,
  tr {
    page-break-inside: avoid;
    break-inside: avoid;
  }
  .new-page {
    page-break-before: always;
    break-before: page;
  }
  .new-page > :first-child h2 {
    padding-top: 0;
  }
  .line {
    display: block;
  }
  .note {
    padding-top: 5px;
    color: ${COLORS.textMuted};
    font-size: 9.5px;
  }
  .empty {
    color: ${COLORS.textMuted};
  }
  .nowrap {
    white-space: nowrap;
  }
  .cell-date {
    display: inline-block;
    min-width: 66px;
  }
  table {
    width: 100%;
    border-spacing: 0;
    table-layout: fixed;
  }
  th,
  td {
    padding: 4px 0 4px 8px;
    text-align: left;
    vertical-align: top;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  th {
    border-bottom: 1px solid ${COLORS.text};
    color: ${COLORS.textMuted};
    font-size: 9.5px;
    vertical-align: bottom;
  }
  td {
    border-bottom: 1px solid ${COLORS.outline};
  }
  .right {
    text-align: right;
  }
  .continued {
    padding-top: 8px;
  }
  tr.with-notes td {
    padding-bottom: 0;
    border-bottom: 0;
  }
  tr.notes td {
    padding-top: 2px;
  }
  .summary .masthead td {
    padding-top: 0;
    padding-bottom: 9px;
    border-bottom: 2px solid ${COLORS.primary};
    font-size: 12px;
    vertical-align: bottom;
  }
  .figures {
    display: flex;
    padding-top: 12px;
  }
  .figure {
    flex: 1 1 auto;
    min-width: 0;
    padding: 9px 12px;
    border-radius: 9px;
    background: #f1f4f2;
  }
  .figure + .figure {
    margin-left: 8px;
  }
  .figure b {
    display: block;
    font-size: 17px;
  }
  .chart-row {
    display: flex;
    justify-content: space-between;
    padding-top: 10px;
  }
  .chart-latest {
    float: right;
    padding-top: 1px;
  }
  .chart {
    width: 48%;
  }
  .summary .chart-row {
    padding-top: 14px;
  }
  svg {
    display: block;
    width: 100%;
    height: auto;
  }
  svg text {
    fill: ${COLORS.textMuted};
  }
  .exam {
    padding: 6px 0 7px;
    border-bottom: 1px solid ${COLORS.outline};
  }
  .exam p + p {
    padding-top: 2px;
  }
  .regular th,
  .regular td {
    padding-top: 5px;
    padding-bottom: 5px;
  }
  .dense h2 {
    padding-top: 10px;
    padding-bottom: 0;
  }
  .dense th,
  .dense td {
    padding-top: 3px;
    padding-bottom: 3px;
  }
  .dense .figures,
  .dense .chart-row {
    padding-top: 8px;
  }
  .dense .figure {
    padding-top: 5px;
    padding-bottom: 5px;
  }
  .picture + .picture {
    padding-top: 14px;
  }
  .picture img {
    display: block;
    max-width: 100%;
    max-height: 780px;
    margin: 6px auto 0;
    border: 1px solid ${COLORS.outline};
  }
  .picture img.landscape {
    max-height: 385px;
  }
  .picture b {
    color: ${COLORS.primary};
  }
</style>`;

/** Returns a complete document that loads nothing. The printer supplies the page margins. */
export function renderDocument(body: HtmlContent): string {
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>Clinic visit summary</title>
        ${STYLE}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}
