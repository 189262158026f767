import { listAttachmentFileNames, type Attachment } from '@/models/attachment';
import type { FileStore } from '@/platform/file-store';
import { listReferencedFileNames } from '@/storage/backup-repository';

import { getAttachmentUri, getExportDirectory, removeIfExists } from './file-paths';
import type { Services } from './services';

// No function in this file throws: a failure is logged, and the file stays for a later clean-up.

const cleanedServices = new WeakSet<Services>();

/** Holds one directory for each import in progress. */
export function getStagingDirectory(files: FileStore): string {
  return `${files.cacheDirectory}/imports`;
}

export function discardFiles({ files, logger }: Services, uris: readonly string[]): void {
  for (const uri of uris) {
    try {
      removeIfExists(files, uri);
    } catch (error) {
      logger.logError('discardFiles', error);
    }
  }
}

export function discardAttachmentFiles(
  services: Services,
  attachment: Pick<Attachment, 'fileUri' | 'thumbnailUri'>,
): void {
  const uris = listAttachmentFileNames(attachment).map((fileName) =>
    getAttachmentUri(services.files, fileName),
  );
  discardFiles(services, uris);
}

function discardListedFiles(services: Services, listUris: () => string[]): void {
  try {
    discardFiles(services, listUris());
  } catch (error) {
    services.logger.logError('discardListedFiles', error);
  }
}

export function clearCache(services: Services): void {
  const { files } = services;
  discardListedFiles(services, () =>
    files.listDirectory(files.cacheDirectory).map(({ uri }) => uri),
  );
}

/**
 * Removes the files among `candidateNames` that no row references, and none if the rows cannot be
 * read. The default is every file: a file is stored before its row, so no write may be in progress.
 */
export function removeUnreferencedAttachments(
  services: Services,
  candidateNames?: Set<string>,
): void {
  const { files } = services;
  discardListedFiles(services, () => {
    const referencedNames = listReferencedFileNames(services.getDatabase());
    return files
      .listDirectory(files.attachmentDirectory)
      .filter(({ name }) => !referencedNames.has(name) && (candidateNames?.has(name) ?? true))
      .map(({ uri }) => uri);
  });
}

/**
 * Removes shared exports and what an interrupted write left behind. Call it before the first
 * screen mounts. It runs once per process: when the UI mounts again, a write may be in progress.
 */
export function cleanUpAtLaunch(services: Services): void {
  if (cleanedServices.has(services)) return;
  cleanedServices.add(services);
  removeUnreferencedAttachments(services);
  discardFiles(services, [getStagingDirectory(services.files), getExportDirectory(services.files)]);
}
