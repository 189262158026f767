import type { FileStore } from '@/platform/file-store';

/** `fileName` is an attachment's `fileUri` or `thumbnailUri`. */
export function getAttachmentUri(files: FileStore, fileName: string): string {
  return `${files.attachmentDirectory}/${fileName}`;
}

/** Holds shared PDFs and archives. The receiving app may read them late, so a later launch clears it. */
export function getExportDirectory(files: FileStore): string {
  return `${files.cacheDirectory}/exports`;
}

export function removeIfExists(files: FileStore, uri: string): void {
  if (files.exists(uri)) files.remove(uri);
}
