export interface JpegOptions {
  /** The limit for the longest side, in pixels. A smaller image is never enlarged. */
  maxSide: number;
  /** From 0 to 1. */
  quality: number;
}

export interface EncodedImage {
  /** A new file in the cache directory. */
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  /** Re-encodes an image as an upright JPEG without metadata. Rejects if it cannot be decoded. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
}
