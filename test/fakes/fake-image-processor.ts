import type { FileStore } from '@/platform/file-store';
import type { EncodedImage, ImageProcessor, JpegOptions } from '@/platform/image-processor';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];
const HEADER_SIZE = 12;

/** Returns bytes with a JPEG signature and the size, which only `FakeImageProcessor` decodes. */
export function createFakeImage(width: number, height: number, sizeBytes = 1024): Uint8Array {
  const bytes = new Uint8Array(Math.max(HEADER_SIZE, sizeBytes));
  bytes.set(JPEG_SIGNATURE);
  const view = new DataView(bytes.buffer);
  view.setUint32(4, width);
  view.setUint32(8, height);
  return bytes;
}

export class FakeImageProcessor implements ImageProcessor {
  /** The size of the output at quality 1. Raise it to stand for a noisy photo. */
  bytesPerPixel = 0.01;

  private outputCount = 0;

  constructor(private files: FileStore) {}

  async encodeJpeg(sourceUri: string, { maxSide, quality }: JpegOptions): Promise<EncodedImage> {
    const bytes = await this.files.readBytes(sourceUri);
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const hasHeader =
      bytes.length >= HEADER_SIZE && JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
    if (!hasHeader || view.getUint32(4) === 0) throw new Error(`Cannot decode ${sourceUri}.`);

    const scale = Math.min(1, maxSide / Math.max(view.getUint32(4), view.getUint32(8)));
    const width = Math.round(view.getUint32(4) * scale);
    const height = Math.round(view.getUint32(8) * scale);
    const sizeBytes = Math.round(width * height * this.bytesPerPixel * quality);
    this.outputCount += 1;
    const uri = `${this.files.cacheDirectory}/encoded-${this.outputCount}.jpg`;
    this.files.writeBytes(uri, createFakeImage(width, height, sizeBytes));
    return { uri, width, height };
  }
}
