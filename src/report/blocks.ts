import { splitIntoChunks } from '@/models/split-into-chunks';

import { html, type Html, type HtmlContent } from './html';

// iOS repeats no table header and ignores `break-after: avoid`. So a section is a list of blocks
// that each stay on one page: the first holds the heading, and each table block its own header.

const MIN_LAST_BLOCK_ROW_COUNT = 3;

export interface Column {
  heading: HtmlContent;
  /** In percent. Columns without one share the remaining width. */
  width?: number;
  align?: 'right';
}

export interface Row {
  cells: HtmlContent[];
  /** Printed below the cells, across the whole table. */
  notes?: string | null;
}

export function renderUnbroken(content: HtmlContent): Html {
  return html`<div class="unbroken">${content}</div>`;
}

/** Returns unbroken blocks, of which the first starts with the heading. Empty without `blocks`. */
export function renderSection(title: string, blocks: HtmlContent[]): Html[] {
  return blocks.map((block, index) =>
    renderUnbroken([index === 0 && html`<h2>${title}</h2>`, block]),
  );
}

export function renderEmptySection(title: string, message: string): Html[] {
  return renderSection(title, [html`<p class="empty">${message}</p>`]);
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

/** Renders small text on a line of its own, or nothing if `text` is null or empty. */
export function renderDetail(text: string | null | undefined): HtmlContent {
  return text ? html`<small class="line">${text}</small>` : null;
}

/** Renders typed text with its line breaks. Consecutive empty lines print as one. */
export function renderMultiline(text: string): HtmlContent {
  const lines = text
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n');
  return lines.map((line, index) => [index > 0 && html`<br />`, line]);
}

function renderRow(columns: Column[], { cells, notes }: Row): Html {
  const renderedCells = cells.map(
    (cell, index) => html`<td class="${columns[index]?.align}">${cell}</td>`,
  );
  if (!notes)
    return html`<tr>
      ${renderedCells}
    </tr>`;
  return html`<tr class="with-notes">
      ${renderedCells}
    </tr>
    <tr class="notes">
      <td colspan="${columns.length}"><small>${renderMultiline(notes)}</small></td>
    </tr>`;
}

export function renderTable(columns: Column[], rows: Row[]): Html {
  const headings = columns.map(
    ({ heading, width, align }) =>
      html`<th class="${align}" style="${width !== undefined && `width: ${width}%`}">
        ${heading}
      </th>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(columns, row))}
    </tbody>
  </table>`;
}

/**
 * Splits a long table into blocks of `blockRowCount` rows that each repeat the header. A last block
 * of fewer than `MIN_LAST_BLOCK_ROW_COUNT` rows joins the one before it.
 */
export function renderTableBlocks(columns: Column[], rows: Row[], blockRowCount: number): Html[] {
  const chunks = splitIntoChunks(rows, blockRowCount);
  const lastRowCount = chunks.at(-1)?.length ?? 0;
  if (chunks.length > 1 && lastRowCount < MIN_LAST_BLOCK_ROW_COUNT) {
    chunks.push(chunks.splice(-2).flat());
  }
  return chunks.map(
    (blockRows, index) =>
      html`<div class="${index > 0 && 'continued'}">${renderTable(columns, blockRows)}</div>`,
  );
}

/** Puts `note` at the end of the last block, so that it cannot start a page. */
export function appendNote(blocks: HtmlContent[], note: HtmlContent): HtmlContent[] {
  return blocks.map((block, index) => [block, index === blocks.length - 1 && note]);
}
