import {
  DATABASE_PATH,
  getAttachmentPath,
  SETTINGS_PATH,
  type BackupSummary,
} from '@/models/backup-format';
import { BACKUP_REFUSALS } from '@/models/backup-refusals';
import { settingsSchema, type Settings } from '@/models/settings';
import { UserError } from '@/models/user-error';
import { listReferencedFileNames, renameAttachmentFiles } from '@/storage/backup-repository';
import type { Database } from '@/storage/database';

import { discardFiles, getStagingDirectory } from '../file-cleanup';
import { reportProgress, type JobControl } from '../job';
import type { Services } from '../services';
import { openBackupArchive, parseJsonEntry, type BackupArchive } from './backup-archive';
import { openValidSnapshot, ROW_CHECK_PROGRESS, summarizeBackup } from './snapshot';
import { listZipEntries } from './zip-reader';

/** A validated archive. Pass it to either `importBackup` or `discardBackup`, once. */
export interface StagedBackup {
  summary: BackupSummary;
  settings: Settings;
  /** In memory and migrated. Its attachment rows hold the names of the staged files. */
  snapshot: Database;
  directory: string;
  /** The files in `directory`. The names are new, so none is in the attachment directory. */
  fileNames: string[];
}

/** Returns a function that maps each file name to one new name with the same extension. */
function createFileRenamer({ crypto }: Services): (fileName: string) => string {
  const newNames = new Map<string, string>();
  return (fileName) => {
    const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
    const newName = newNames.get(fileName) ?? `${crypto.createUuid()}${extension}`;
    newNames.set(fileName, newName);
    return newName;
  };
}

/** Extracts the files that `snapshot` references under new names, and returns those names. */
async function stageAttachments(
  services: Services,
  archive: BackupArchive,
  { snapshot, directory }: Pick<StagedBackup, 'snapshot' | 'directory'>,
  control: JobControl,
): Promise<string[]> {
  const missingPaths = new Set(archive.manifest.missingFiles);
  const fileNames = [...listReferencedFileNames(snapshot)].filter(
    (fileName) => !missingPaths.has(getAttachmentPath(fileName)),
  );
  const getNewName = createFileRenamer(services);
  for (const [index, fileName] of fileNames.entries()) {
    const fraction = ROW_CHECK_PROGRESS + ((1 - ROW_CHECK_PROGRESS) * index) / fileNames.length;
    await reportProgress(control, { label: 'Checking the documents', fraction });
    const bytes = await archive.readVerifiedEntry(getAttachmentPath(fileName));
    services.files.writeBytes(`${directory}/${getNewName(fileName)}`, bytes);
  }
  renameAttachmentFiles(snapshot, getNewName);
  return fileNames.map(getNewName);
}

async function stageArchive(
  services: Services,
  archive: BackupArchive,
  directory: string,
  control: JobControl,
): Promise<StagedBackup> {
  const settings = parseJsonEntry(await archive.readVerifiedEntry(SETTINGS_PATH), settingsSchema);
  if (settings === null) throw new UserError(BACKUP_REFUSALS.invalidRecord('setting'));

  const snapshot = await openValidSnapshot(
    services,
    await archive.readVerifiedEntry(DATABASE_PATH),
    {
      appVersion: archive.manifest.appVersion,
      onPage: (fraction) =>
        reportProgress(control, {
          label: 'Checking the records',
          fraction: ROW_CHECK_PROGRESS * fraction,
        }),
    },
  );
  try {
    const summary = summarizeBackup(snapshot, archive.manifest);
    const fileNames = await stageAttachments(services, archive, { snapshot, directory }, control);
    return { summary, settings, snapshot, directory, fileNames };
  } catch (error) {
    snapshot.connection.close();
    throw error;
  }
}

async function stageFile(
  services: Services,
  archiveUri: string,
  directory: string,
  control: JobControl,
): Promise<StagedBackup> {
  const { crypto, files } = services;
  await reportProgress(control, { label: 'Opening the back-up', fraction: 0 });
  const file = files.openReader(archiveUri);
  try {
    const entries = await listZipEntries(file, files.getSize(archiveUri));
    return await stageArchive(
      services,
      await openBackupArchive(crypto, entries),
      directory,
      control,
    );
  } finally {
    file.close();
  }
}

/**
 * Validates the archive at `pickedUri`, a copy that this function deletes, and extracts it to a
 * staging directory. It changes no data. A refusal is a `UserError` that names the cause.
 */
export async function stageBackup(
  services: Services,
  pickedUri: string,
  control: JobControl,
): Promise<StagedBackup> {
  const { crypto, files } = services;
  const directory = `${getStagingDirectory(files)}/${crypto.createUuid()}`;
  // Inside the staging directory, the launch clean-up finds the copy after a kill.
  const archiveUri = `${directory}/archive.zip`;
  try {
    files.createDirectory(directory);
    await files.move(pickedUri, archiveUri);
    const backup = await stageFile(services, archiveUri, directory, control);
    discardFiles(services, [archiveUri]);
    return backup;
  } catch (error) {
    discardFiles(services, [pickedUri, directory]);
    throw error;
  }
}

/** Resolves to the URI of a copy of the picked file, or to null if none was picked. */
export async function pickBackupFile({ mediaPicker }: Services): Promise<string | null> {
  const result = await mediaPicker.pickFile();
  return result.status === 'picked' ? (result.files[0]?.uri ?? null) : null;
}

export function discardBackup(services: Services, { snapshot, directory }: StagedBackup): void {
  snapshot.connection.close();
  discardFiles(services, [directory]);
}
