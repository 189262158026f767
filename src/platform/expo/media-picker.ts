import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { MediaPicker, PickedFile, PickResult } from '../media-picker';

/** Full quality, because `ImageProcessor` compresses every photo afterwards. */
const PHOTO_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** On Android 9 and older, `launchCameraAsync` also asks for storage access and rejects with this. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function toPickedFile({ uri, fileName }: ImagePickerAsset): PickedFile {
  return { uri, name: fileName ?? null };
}

function toPickResult(result: ImagePickerResult): PickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', files: result.assets.map(toPickedFile) };
}

async function moveToCache({ uri, name }: PickedFile): Promise<PickedFile> {
  const source = new File(uri);
  const target = new File(Paths.cache, `${randomUUID()}${source.extension}`);
  await source.move(target);
  return { uri: target.uri, name };
}

async function pickFiles(options: DocumentPickerOptions): Promise<PickResult> {
  // iOS always copies a picked file into tmp/, which delete-all does not clear, and
  // `copyToCacheDirectory` would leave that copy behind. Android returns the original without it.
  const isCopiedBySystem = Platform.OS === 'ios';
  const result = await getDocumentAsync({ ...options, copyToCacheDirectory: !isCopiedBySystem });
  if (result.canceled) return { status: 'cancelled' };
  const files = result.assets.map(({ uri, name }) => ({ uri, name }));
  return {
    status: 'picked',
    files: isCopiedBySystem ? await Promise.all(files.map(moveToCache)) : files,
  };
}

export const mediaPicker: MediaPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      return toPickResult(await launchCameraAsync(PHOTO_OPTIONS));
    } catch (error) {
      if ((error as { code?: string }).code === PERMISSION_ERROR_CODE) return { status: 'denied' };
      throw error;
    }
  },
  // The system photo picker hands over only the chosen photos, so it needs no permission.
  pickPhotos: async () =>
    toPickResult(
      await launchImageLibraryAsync({
        ...PHOTO_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    ),
  pickDocuments: () => pickFiles({ type: ['application/pdf', 'image/*'], multiple: true }),
  pickFile: () => pickFiles({ type: '*/*', multiple: false }),
  async takePendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && result.assets ? result.assets.map(toPickedFile) : [];
  },
};
