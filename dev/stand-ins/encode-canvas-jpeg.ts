import type { JpegOptions } from '@/platform/image-processor';

export interface CanvasJpegRequest extends JpegOptions {
  sourceUrl: string;
}

export interface CanvasJpeg {
  base64: string;
  width: number;
  height: number;
}

/**
 * Runs in a browser. Node passes it to `page.evaluate` as source text, so it refers to nothing
 * outside itself and avoids `async`, which Babel compiles to a helper call.
 */
export function encodeCanvasJpeg(request: CanvasJpegRequest): Promise<CanvasJpeg> {
  const image = document.createElement('img');
  image.src = request.sourceUrl;
  return image.decode().then(() => {
    const scale = Math.min(1, request.maxSide / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.width * scale));
    canvas.height = Math.max(1, Math.round(image.height * scale));
    const context = canvas.getContext('2d') as CanvasRenderingContext2D;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    const dataUrl = canvas.toDataURL('image/jpeg', request.quality);
    const base64 = dataUrl.slice(dataUrl.indexOf(',') + 1);
    return { base64, width: canvas.width, height: canvas.height };
  });
}
