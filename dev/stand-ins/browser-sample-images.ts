import { createCanvasImageSource } from './canvas-images';
import { encodeCanvasJpeg, type CanvasJpeg, type CanvasJpegRequest } from './encode-canvas-jpeg';

/** Drawing is the slowest part of seeding, so a tab keeps the results between launches. */
async function encodeCachedJpeg(request: CanvasJpegRequest): Promise<CanvasJpeg> {
  const key = JSON.stringify(request);
  const json = sessionStorage.getItem(key) ?? JSON.stringify(await encodeCanvasJpeg(request));
  sessionStorage.setItem(key, json);
  return JSON.parse(json) as CanvasJpeg;
}

export const getSampleImage = createCanvasImageSource(encodeCachedJpeg);
