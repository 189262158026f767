import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '@/platform/expo/image-processor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const saveImage = jest.fn();
const releaseObject = jest.fn();

function encodeImage(width: number, height: number) {
  let size = { width, height };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize: (newSize: typeof size) => (size = newSize),
    renderAsync: async () => {
      const saved = { uri: 'file:///cache/out.jpg', ...size };
      const saveAsync = async (options: object) => saveImage(options) ?? saved;
      return { ...size, saveAsync, release: releaseObject };
    },
    release: releaseObject,
  });
  return imageProcessor.encodeJpeg('file:///cache/in.heic', { maxSide: 2400, quality: 0.8 });
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [4000, 3000, 2400, 1800],
  [3000, 4000, 1800, 2400],
  [800, 600, 800, 600],
  [10_000, 1, 2400, 1],
])('%i × %i becomes %i × %i', async (sourceWidth, sourceHeight, width, height) => {
  expect(await encodeImage(sourceWidth, sourceHeight)).toMatchObject({ width, height });
});

test('an image that needs no resizing is still re-encoded as a JPEG', async () => {
  await encodeImage(800, 600);
  expect(saveImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('the context and both bitmaps are released when saving fails', async () => {
  saveImage.mockRejectedValueOnce(new Error('Injected failure.'));
  await expect(encodeImage(4000, 3000)).rejects.toThrow('Injected failure.');
  expect(releaseObject).toHaveBeenCalledTimes(3);
});
