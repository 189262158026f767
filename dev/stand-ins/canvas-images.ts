import type { FileStore } from '@/platform/file-store';
import type { ImageProcessor } from '@/platform/image-processor';

import { getSampleDrawingUrl } from '../scenarios/sample-drawings';
import type { SampleImageSource } from '../scenarios/sample-images';
import { decodeBase64 } from './base64';
import type { encodeCanvasJpeg } from './encode-canvas-jpeg';

const SAMPLE_QUALITY = 0.8;

/** `encodeCanvasJpeg` itself in a browser; in Node, a function that runs it in Chromium. */
export type JpegEncoder = typeof encodeCanvasJpeg;

export function createCanvasImageProcessor(files: FileStore, encode: JpegEncoder): ImageProcessor {
  return {
    async encodeJpeg(sourceUri, options) {
      // Browsers detect the format from the bytes, whatever raster type the URL declares.
      const sourceUrl = `data:image/jpeg;base64,${await files.readBase64(sourceUri)}`;
      const { base64, width, height } = await encode({ sourceUrl, ...options });
      const uri = `${files.cacheDirectory}/${crypto.randomUUID()}.jpg`;
      files.writeBytes(uri, decodeBase64(base64));
      return { uri, width, height };
    },
  };
}

export function createCanvasImageSource(encode: JpegEncoder): SampleImageSource {
  return async (kind, maxSide) => {
    const sourceUrl = getSampleDrawingUrl(kind);
    const { base64, width, height } = await encode({ sourceUrl, maxSide, quality: SAMPLE_QUALITY });
    return { bytes: decodeBase64(base64), width, height };
  };
}
