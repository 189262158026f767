import {
  concatTransformationMatrix,
  drawObject,
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
} from '@cantoo/pdf-lib';

/** The Hidden and NoView bits of an annotation's `F` entry. */
const INVISIBLE_FLAGS = 0b100010;

/** Returns the normal appearance. A checkbox has one per state, selected by `AS`. */
function findAppearance(annotation: PDFDict): PDFStream | null {
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  const appearance = normal instanceof PDFDict && state ? normal.lookup(state) : normal;
  return appearance instanceof PDFStream ? appearance : null;
}

/** Returns the bounds of the appearance's `BBox` under its own `Matrix`. */
function getAppearanceBounds({ dict }: PDFStream): ReturnType<PDFArray['asRectangle']> {
  const { x, y, width, height } = dict.lookup(PDFName.of('BBox'), PDFArray).asRectangle();
  const matrix = dict.lookupMaybe(PDFName.of('Matrix'), PDFArray);
  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] =
    matrix?.asArray().map((_, index) => matrix.lookup(index, PDFNumber).asNumber()) ?? [];
  return {
    x: a * x + c * y + e + Math.min(0, a * width) + Math.min(0, c * height),
    y: b * x + d * y + f + Math.min(0, b * width) + Math.min(0, d * height),
    width: Math.abs(a * width) + Math.abs(c * height),
    height: Math.abs(b * width) + Math.abs(d * height),
  };
}

function drawAnnotation(page: PDFPage, annotation: PDFDict): void {
  const flags = annotation.lookupMaybe(PDFName.of('F'), PDFNumber)?.asNumber() ?? 0;
  const appearance = findAppearance(annotation);
  if (appearance === null || (flags & INVISIBLE_FLAGS) !== 0) return;
  const source = getAppearanceBounds(appearance);
  if (source.width === 0 || source.height === 0) return;

  const target = annotation.lookup(PDFName.of('Rect'), PDFArray).asRectangle();
  const xScale = target.width / source.width;
  const yScale = target.height / source.height;
  const x = target.x - source.x * xScale;
  const y = target.y - source.y * yScale;
  appearance.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(xScale, 0, 0, yScale, x, y),
    drawObject(page.node.newXObject('Annotation', page.doc.context.register(appearance))),
    popGraphicsState(),
  );
}

/**
 * Draws the page's visible annotations into its content. Embedding a page takes only its content,
 * which would drop filled-in form values, stamps and boxes drawn over private text.
 */
export function flattenAnnotations(page: PDFPage): void {
  for (const entry of page.node.Annots()?.asArray() ?? []) {
    const annotation = page.doc.context.lookup(entry);
    if (annotation instanceof PDFDict) drawAnnotation(page, annotation);
  }
}
