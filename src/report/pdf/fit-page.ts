import { degrees, type PDFPage } from '@cantoo/pdf-lib';

import { flattenAnnotations } from './flatten-annotations';

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the part of the page that a viewer shows: its crop box, clipped to its media box. */
function getVisibleBox(page: PDFPage): Record<'left' | 'bottom' | 'right' | 'top', number> {
  const [crop, media] = [page.getCropBox(), page.getMediaBox()];
  const box = {
    left: Math.max(crop.x, media.x),
    bottom: Math.max(crop.y, media.y),
    right: Math.min(crop.x + crop.width, media.x + media.width),
    top: Math.min(crop.y + crop.height, media.y + media.height),
  };
  if (box.left >= box.right || box.bottom >= box.top) {
    throw new Error('The crop box and the media box of the page do not overlap.');
  }
  return box;
}

/**
 * Draws `source` upright at the top of `area` on `target`, as large as fits. Both pages belong to
 * one document. Returns false, and draws nothing, if `source` has no content.
 */
export async function drawFittedPage(
  source: PDFPage,
  target: PDFPage,
  area: Rectangle,
): Promise<boolean> {
  flattenAnnotations(source);
  if (source.node.Contents() === undefined) return false;

  const embedded = await target.doc.embedPage(source, getVisibleBox(source));
  // `Rotate` is clockwise, and may be negative or above 360.
  const rotation = ((source.getRotation().angle % 360) + 360) % 360;
  const isSideways = rotation === 90 || rotation === 270;
  const uprightWidth = isSideways ? embedded.height : embedded.width;
  const uprightHeight = isSideways ? embedded.width : embedded.height;
  const scale = Math.min(area.width / uprightWidth, area.height / uprightHeight);
  const [width, height] = [uprightWidth * scale, uprightHeight * scale];
  const left = area.x + (area.width - width) / 2;
  const bottom = area.y + area.height - height;

  // `drawPage` rotates counter-clockwise about (x, y), the source's lower-left corner.
  target.drawPage(embedded, {
    x: rotation === 180 || rotation === 270 ? left + width : left,
    y: rotation === 90 || rotation === 180 ? bottom + height : bottom,
    xScale: scale,
    yScale: scale,
    rotate: degrees(-rotation),
  });
  return true;
}
