const TRY_ANOTHER_COPY = 'Try another copy, or an earlier back-up.';

/** Why an archive is refused, in the user's words. */
export const BACKUP_REFUSALS = {
  notZip: 'This is not a ZIP file. Choose the file that “Export back-up” made.',
  notBackup: 'This ZIP file is not a Jadewell back-up. Choose the file that “Export back-up” made.',
  nestedZip: 'This ZIP file holds another ZIP file. Unpack it, then choose the file inside.',
  unsupportedCompression:
    'This ZIP file uses a kind of compression that Jadewell cannot read. Choose the file that “Export back-up” made.',
  severalBackups: 'This ZIP file holds more than one back-up. Choose a file with only one.',
  truncated:
    'This file is incomplete: its end is missing or damaged. Copy or download it again, then retry.',
  encrypted: 'This ZIP file has a password. Choose a copy without one.',
  unsafePath: 'This file has an entry whose path leads outside the back-up, so it is not safe.',
  tooLarge: 'This back-up is larger than the limit of 4 GB.',
  tooManyEntries: 'This back-up has more than the limit of 20,000 files.',
  entryTooLarge: 'A file in this back-up is larger than the limit of 256 MB.',
  damagedDatabase: `The database in this back-up is damaged. ${TRY_ANOTHER_COPY}`,
  damagedEntry: (path: string): string =>
    `This back-up is damaged: ${path} is not as it was exported. ${TRY_ANOTHER_COPY}`,
  missingEntry: (path: string): string =>
    `This back-up is incomplete: ${path} is missing. ${TRY_ANOTHER_COPY}`,
  invalidRecord: (recordName: string): string =>
    `This back-up has an invalid ${recordName}. ${TRY_ANOTHER_COPY}`,
  newerVersion: (appVersion: string): string =>
    `This back-up was made by a newer Jadewell, version ${appVersion}. Update the app, then import it again.`,
};
