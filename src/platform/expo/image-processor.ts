import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageProcessor } from '../image-processor';

export const imageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxSide, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      // Rendering applies the EXIF orientation, so these are the upright dimensions.
      original = await context.renderAsync();
      const scale = maxSide / Math.max(original.width, original.height);
      if (scale < 1) {
        context.resize({
          width: Math.max(1, Math.round(original.width * scale)),
          height: Math.max(1, Math.round(original.height * scale)),
        });
        resized = await context.renderAsync();
      }
      const { uri, width, height } = await (resized ?? original).saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return { uri, width, height };
    } finally {
      // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
      resized?.release();
      original?.release();
      context.release();
    }
  },
};
