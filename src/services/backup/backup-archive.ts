import { strFromU8 } from 'fflate';
import type { ZodType, ZodTypeDef } from 'zod';

import {
  assertWithinLimits,
  BACKUP_FORMAT_VERSION,
  formatManifestChecksum,
  MANIFEST_CHECKSUM_PATH,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from '@/models/backup-format';
import { BACKUP_REFUSALS } from '@/models/backup-refusals';
import { UserError } from '@/models/user-error';
import type { CryptoProvider } from '@/platform/crypto';

import type { ZipEntry } from './zip-reader';

/** An absolute path, a drive letter or a parent segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;
/** What macOS and Windows add to a directory that is zipped again. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

export interface BackupArchive {
  manifest: Manifest;
  /** Throws a `UserError` unless the entry exists and matches its hash in the manifest. */
  readVerifiedEntry(path: string): Promise<Uint8Array>;
}

/** Returns null unless `bytes` are JSON that matches `schema`. */
export function parseJsonEntry<Value>(
  bytes: Uint8Array,
  schema: ZodType<Value, ZodTypeDef, unknown>,
): Value | null {
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    return null;
  }
}

/** Indexes the files by their path from the manifest's directory, which need not be the root. */
function indexEntries(zipEntries: ZipEntry[]): Map<string, ZipEntry> {
  if (zipEntries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new UserError(BACKUP_REFUSALS.unsafePath);
  }
  const entries = zipEntries.filter(
    ({ path, isDirectory }) => !isDirectory && !SYSTEM_FILE_PATTERN.test(path),
  );
  assertWithinLimits(entries.map(({ sizeBytes }) => sizeBytes));

  const [manifestEntry, secondManifestEntry] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  if (!manifestEntry) {
    const hasNestedZip = entries.some(({ path }) => /\.zip$/i.test(path));
    throw new UserError(hasNestedZip ? BACKUP_REFUSALS.nestedZip : BACKUP_REFUSALS.notBackup);
  }
  if (secondManifestEntry) throw new UserError(BACKUP_REFUSALS.severalBackups);

  const rootPath = manifestEntry.path.slice(0, -MANIFEST_PATH.length);
  return new Map(
    entries
      .filter(({ path }) => path.startsWith(rootPath))
      .map((entry) => [entry.path.slice(rootPath.length), entry]),
  );
}

/** Checks the paths, the declared sizes and the manifest. Throws a `UserError` to refuse. */
export async function openBackupArchive(
  crypto: CryptoProvider,
  zipEntries: ZipEntry[],
): Promise<BackupArchive> {
  const entriesByPath = indexEntries(zipEntries);

  async function readEntry(path: string): Promise<Uint8Array> {
    const entry = entriesByPath.get(path);
    if (!entry) throw new UserError(BACKUP_REFUSALS.missingEntry(path));
    if (entry.isEncrypted) throw new UserError(BACKUP_REFUSALS.encrypted);
    if (!entry.isCompressionSupported) throw new UserError(BACKUP_REFUSALS.unsupportedCompression);
    const bytes = await entry.readBytes();
    if (bytes === null) throw new UserError(BACKUP_REFUSALS.damagedEntry(path));
    return bytes;
  }

  const manifestBytes = await readEntry(MANIFEST_PATH);
  const header = parseJsonEntry(manifestBytes, manifestHeaderSchema);
  if (header === null && !entriesByPath.has(MANIFEST_CHECKSUM_PATH)) {
    throw new UserError(BACKUP_REFUSALS.notBackup);
  }
  if (header !== null && header.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new UserError(BACKUP_REFUSALS.newerVersion(header.appVersion));
  }

  const manifest = parseJsonEntry(manifestBytes, manifestSchema);
  const checksum = formatManifestChecksum(await crypto.hashSha256(manifestBytes));
  if (manifest === null || strFromU8(await readEntry(MANIFEST_CHECKSUM_PATH)) !== checksum) {
    throw new UserError(BACKUP_REFUSALS.damagedEntry(MANIFEST_PATH));
  }

  return {
    manifest,
    async readVerifiedEntry(path) {
      const bytes = await readEntry(path);
      if ((await crypto.hashSha256(bytes)) !== manifest.files[path]) {
        throw new UserError(BACKUP_REFUSALS.damagedEntry(path));
      }
      return bytes;
    },
  };
}
