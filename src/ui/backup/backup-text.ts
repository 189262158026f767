import type { Formatter } from '@/models/formatter';
import { toLocalDate, toLocalTime } from '@/models/local-date';
import type { RecordCounts } from '@/models/record-counts';

/** In display order. */
export const RECORD_KINDS: { key: keyof RecordCounts; singular: string; plural: string }[] = [
  { key: 'medicines', singular: 'Medicine', plural: 'Medicines' },
  { key: 'doses', singular: 'Dose', plural: 'Doses' },
  { key: 'labResults', singular: 'Lab result', plural: 'Lab results' },
  { key: 'imagingExams', singular: 'Imaging', plural: 'Imaging' },
  { key: 'attachments', singular: 'Document', plural: 'Documents' },
  { key: 'checkups', singular: 'Check-up', plural: 'Check-ups' },
];

/** `21 Jan 2027 at 13:12` */
export function formatDateTime(instant: number, formatter: Formatter): string {
  return `${formatter.formatDate(toLocalDate(instant))} at ${formatter.formatTime(toLocalTime(instant))}`;
}

export function formatLastBackup(lastBackupAt: number | null, formatter: Formatter): string {
  return lastBackupAt === null
    ? 'No back-up exported yet'
    : `Last exported ${formatDateTime(lastBackupAt, formatter)}`;
}

/** `lastBackupAt` is also set after a cancelled share sheet, so only the user can confirm the file. */
export function formatBackupReminder(lastBackupAt: number | null, formatter: Formatter): string {
  const text = formatLastBackup(lastBackupAt, formatter);
  return lastBackupAt === null ? text : `${text}. Check that the file was saved before you delete.`;
}

/** `0.4 MB`, rounded up so that no file shows as empty. */
export function formatMegabytes(byteCount: number, formatter: Formatter): string {
  return `${formatter.formatNumber(Math.ceil(byteCount / 100_000) / 10)} MB`;
}
