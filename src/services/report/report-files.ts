import type { LocalDate } from '@/models/local-date';

import { getExportDirectory, removeIfExists } from '../file-paths';
import type { Services } from '../services';

export interface ReportFile {
  id: string;
  name: string;
  uri: string;
}

const DIRECTORY_PREFIX = 'report-';

/**
 * Each report gets a directory of its own. Two reports of one day have the same name, and another
 * app may still be reading the first.
 */
export function writeReportFile(
  { crypto, files }: Services,
  bytes: Uint8Array,
  createdDate: LocalDate,
): ReportFile {
  const id = crypto.createUuid();
  const name = `Jadewell-report-${createdDate}.pdf`;
  const directory = `${getExportDirectory(files)}/${DIRECTORY_PREFIX}${id}`;
  const uri = `${directory}/${name}`;
  try {
    files.createDirectory(directory);
    files.writeBytes(uri, bytes);
  } catch (error) {
    removeIfExists(files, directory);
    throw error;
  }
  return { id, name, uri };
}

/** `id` can come from a link, so it is matched against the listing and never joined to a path. */
export function findReportFile({ files }: Services, id: string): ReportFile | null {
  const exportDirectory = getExportDirectory(files);
  if (!files.exists(exportDirectory)) return null;
  const directory = files
    .listDirectory(exportDirectory)
    .find(({ name }) => name === `${DIRECTORY_PREFIX}${id}`);
  const [file] = directory ? files.listDirectory(directory.uri) : [];
  return file ? { id, name: file.name, uri: file.uri } : null;
}

export function shareReportFile({ sharer }: Services, file: ReportFile): Promise<void> {
  return sharer.shareFile(file.uri, 'application/pdf');
}
