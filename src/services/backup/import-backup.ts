import { createScheduleTime } from '@/models/dose-day';
import type { Database } from '@/storage/database';
import { deleteDose, listPendingDoses } from '@/storage/dose-repository';
import { listMedicines } from '@/storage/medicine-repository';
import { copyRecords } from '@/storage/record-tables';

import { replaceData } from '../data-replacement';
import { advanceSchedule, replanMedicine } from '../dose-generation';
import { removeUnreferencedAttachments } from '../file-cleanup';
import { getAttachmentUri } from '../file-paths';
import { reportProgress, type JobControl } from '../job';
import type { Services } from '../services';
import { discardBackup, type StagedBackup } from './stage-backup';

/** The part of the progress bar that moving the files takes; the commit takes the rest. */
const FILE_PROGRESS_FRACTION = 0.7;

/** Leaves the time between the export and now without doses, as a pause would. */
function restartSchedule(services: Services, database: Database, backup: StagedBackup): void {
  const time = createScheduleTime(services.clock.getTime(), backup.settings.dayBoundaryHour);
  for (const { id, scheduledAt, doseDate } of listPendingDoses(database)) {
    // `replanMedicine` fits the rest of today, where an edit may have kept a dose at an old time.
    const isLaterToday = doseDate === time.today && scheduledAt > time.now;
    if (scheduledAt > backup.summary.exportedAt && !isLaterToday) deleteDose(database, id);
  }
  for (const medicine of listMedicines(database)) replanMedicine(services, medicine, time);
  advanceSchedule(services, time);
}

async function moveStagedFiles(
  { files }: Services,
  { directory, fileNames }: StagedBackup,
  control: JobControl,
): Promise<void> {
  for (const [index, fileName] of fileNames.entries()) {
    const fraction = (FILE_PROGRESS_FRACTION * index) / fileNames.length;
    await reportProgress(control, { label: 'Restoring your documents', fraction });
    await files.move(`${directory}/${fileName}`, getAttachmentUri(files, fileName));
  }
}

/**
 * Replaces all data with `backup`, then discards `backup`. The new files join the old ones before
 * the commit, so both sets of rows have their files. If it rejects, the old data is unchanged.
 */
export async function importBackup(
  services: Services,
  backup: StagedBackup,
  control: JobControl,
): Promise<void> {
  try {
    await moveStagedFiles(services, backup, control);
    await reportProgress(control, {
      label: 'Restoring your records',
      fraction: FILE_PROGRESS_FRACTION,
    });
    await replaceData(services, { ...backup.settings, disclaimerAccepted: true }, (database) => {
      copyRecords(backup.snapshot, database);
      restartSchedule(services, database, backup);
    });
  } catch (error) {
    removeUnreferencedAttachments(services, new Set(backup.fileNames));
    throw error;
  } finally {
    discardBackup(services, backup);
  }
}
