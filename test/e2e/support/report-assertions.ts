import assert from 'node:assert/strict';

import { getPageLayout } from '@/report/page-layout';

import type { PdfPage, PdfText } from './read-pdf';

const { margins } = getPageLayout(null);
/** In points. It covers rounding, and kerning between two runs of one line. */
const TOLERANCE = 1.5;
/** The disclaimer and the page number. */
const FOOTER_ITEM_COUNT = 2;

function listBodyItems({ items }: PdfPage): PdfText[] {
  return items.slice(0, -FOOTER_ITEM_COUNT);
}

function hasOverlap(first: PdfText, second: PdfText): boolean {
  const getOverlap = (start: 'x' | 'y', size: 'width' | 'height'): number =>
    Math.min(first[start] + first[size], second[start] + second[size]) -
    Math.max(first[start], second[start]);
  return getOverlap('x', 'width') > TOLERANCE && getOverlap('y', 'height') > TOLERANCE;
}

export function assertFooters(pages: PdfPage[]): void {
  pages.forEach(({ items }, index) => {
    const [disclaimer, pageLabel] = items.slice(-FOOTER_ITEM_COUNT);
    assert.match(
      disclaimer?.text ?? '',
      /does not replace a doctor.s diagnosis or treatment advice/,
    );
    assert.equal(pageLabel?.text, `Page ${index + 1} of ${pages.length}`);
  });
}

/** Asserts that each page has text, all of it inside the margins and none of it overlapping. */
export function assertCleanLayout(pages: PdfPage[]): void {
  pages.forEach((page, pageIndex) => {
    const items = listBodyItems(page);
    assert.notEqual(items.length, 0, `Page ${pageIndex + 1} is blank.`);
    items.forEach((item, index) => {
      const subject = `"${item.text}" on page ${pageIndex + 1}`;
      const isInside =
        item.x >= margins.left - TOLERANCE &&
        item.x + item.width <= page.width - margins.right + TOLERANCE &&
        item.y >= margins.bottom - TOLERANCE &&
        item.y <= page.height - margins.top;
      assert.ok(isInside, `${subject} crosses a margin.`);
      const other = items.slice(index + 1).find((candidate) => hasOverlap(item, candidate));
      assert.equal(other, undefined, `${subject} overlaps "${other?.text}".`);
    });
  });
}

/** Asserts that no page ends with a section heading, which is set larger than all body text. */
export function assertNoStrandedHeading(pages: PdfPage[]): void {
  const minHeadingHeight = 9.5;
  pages.forEach((page, index) => {
    const [lowestItem] = listBodyItems(page).sort((first, second) => first.y - second.y);
    assert.ok(
      lowestItem && lowestItem.height < minHeadingHeight,
      `Page ${index + 1} ends with "${lowestItem?.text}".`,
    );
  });
}
