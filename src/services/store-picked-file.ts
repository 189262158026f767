import type { Attachment } from '@/models/attachment';
import type { AttachmentSource } from '@/models/attachment-import';
import {
  detectFileType,
  hasPdfTrailer,
  HEADER_BYTE_COUNT,
  TRAILER_BYTE_COUNT,
} from '@/models/file-signature';
import { UserError } from '@/models/user-error';
import type { FileStore } from '@/platform/file-store';
import type { EncodedImage, JpegOptions } from '@/platform/image-processor';

import { discardAttachmentFiles, discardFiles } from './file-cleanup';
import { getAttachmentUri } from './file-paths';
import type { Services } from './services';

const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
const MAX_IMAGE_BYTES = 2_000_000;

/** Tried in order until the output fits. Quality falls before size, to keep small print legible. */
const ENCODING_STEPS: JpegOptions[] = [
  { maxSide: 2400, quality: 0.85 },
  { maxSide: 2400, quality: 0.7 },
  { maxSide: 2400, quality: 0.5 },
  { maxSide: 1800, quality: 0.5 },
  { maxSide: 1200, quality: 0.5 },
];
const THUMBNAIL_OPTIONS: JpegOptions = { maxSide: 400, quality: 0.7 };

type StoredFile = Pick<
  Attachment,
  'fileUri' | 'thumbnailUri' | 'mime' | 'sizeBytes' | 'width' | 'height'
>;

function readRange(files: FileStore, uri: string, offset: number, length: number): Uint8Array {
  const reader = files.openReader(uri);
  try {
    return reader.read(offset, length);
  } finally {
    reader.close();
  }
}

async function encodeImage(
  services: Services,
  uri: string,
  options: JpegOptions,
): Promise<EncodedImage> {
  try {
    return await services.imageProcessor.encodeJpeg(uri, options);
  } catch (error) {
    services.logger.logError('encodeJpeg', error);
    throw new UserError('The image is damaged, or this phone cannot open its format.');
  }
}

async function compressImage(services: Services, uri: string): Promise<EncodedImage> {
  for (const options of ENCODING_STEPS) {
    const image = await encodeImage(services, uri, options);
    if (services.files.getSize(image.uri) <= MAX_IMAGE_BYTES) return image;
    discardFiles(services, [image.uri]);
  }
  throw new UserError('The image could not be reduced to 2 MB.');
}

async function storeImage(services: Services, uri: string, id: string): Promise<StoredFile> {
  const { files } = services;
  const fileNames = { fileUri: `${id}.jpg`, thumbnailUri: `${id}-thumbnail.jpg` };
  const image = await compressImage(services, uri);
  const temporaryUris = [image.uri];
  try {
    const sizeBytes = files.getSize(image.uri);
    const thumbnail = await encodeImage(services, image.uri, THUMBNAIL_OPTIONS);
    temporaryUris.push(thumbnail.uri);
    await files.move(image.uri, getAttachmentUri(files, fileNames.fileUri));
    await files.move(thumbnail.uri, getAttachmentUri(files, fileNames.thumbnailUri));
    return {
      ...fileNames,
      mime: 'image/jpeg',
      sizeBytes,
      width: image.width,
      height: image.height,
    };
  } catch (error) {
    discardFiles(services, temporaryUris);
    discardAttachmentFiles(services, fileNames);
    throw error;
  }
}

async function storePdf({ files }: Services, uri: string, id: string): Promise<StoredFile> {
  const sizeBytes = files.getSize(uri);
  const trailerOffset = Math.max(0, sizeBytes - TRAILER_BYTE_COUNT);
  if (!hasPdfTrailer(readRange(files, uri, trailerOffset, TRAILER_BYTE_COUNT))) {
    throw new UserError('The PDF is damaged or incomplete. Download it again.');
  }
  const fileUri = `${id}.pdf`;
  await files.move(uri, getAttachmentUri(files, fileUri));
  const mime = 'application/pdf';
  return { fileUri, thumbnailUri: null, mime, sizeBytes, width: null, height: null };
}

/**
 * Writes the files of attachment `id` from the picked file at `uri`. Throws a `UserError` that
 * names the cause if the file is refused. A failure leaves nothing in the attachment directory.
 */
export async function storePickedFile(
  services: Services,
  uri: string,
  id: string,
  source: AttachmentSource,
): Promise<StoredFile> {
  const sizeBytes = services.files.getSize(uri);
  if (sizeBytes === 0) throw new UserError('The file is empty.');
  // The user cannot choose a camera photo's size, and a refusal would delete its only copy.
  if (source !== 'camera' && sizeBytes > MAX_IMPORT_BYTES) {
    throw new UserError('File too large. The limit is 20 MB.');
  }
  const fileType = detectFileType(readRange(services.files, uri, 0, HEADER_BYTE_COUNT));
  if (fileType === null) {
    throw new UserError('This file type is not supported. Use PDF, JPEG, PNG, HEIC, WebP or GIF.');
  }
  return fileType === 'pdf' ? storePdf(services, uri, id) : storeImage(services, uri, id);
}
