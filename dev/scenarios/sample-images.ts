import { createFakeImage } from '../../test/fakes/fake-image-processor';
import type { SampleImageKind } from './scenario';

export interface SampleImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Returns a JPEG of `kind` whose longest side is at most `maxSide` pixels. */
export type SampleImageSource = (kind: SampleImageKind, maxSide: number) => Promise<SampleImage>;

/** Returns cheap bytes that only `FakeImageProcessor` decodes. */
export async function getFakeSampleImage(
  _kind: SampleImageKind,
  maxSide: number,
): Promise<SampleImage> {
  const width = Math.round(maxSide * 0.75);
  return { bytes: createFakeImage(width, maxSide), width, height: maxSide };
}
