import type { Settings } from '@/models/settings';
import { cleanUpAtLaunch } from '@/services/file-cleanup';
import { getAttachmentUri } from '@/services/file-paths';
import { syncSchedule } from '@/services/sync-schedule';

import { FakeNotifier } from '../fakes/fake-notifier';
import { hashBytes } from './backup-archives';
import { launchServices, type TestServices } from './test-services';

type Row = Record<string, unknown>;

export interface StoredData {
  tables: Record<string, Row[]>;
  settings: Omit<Settings, 'lastBackupAt'>;
}

const BOOKKEEPING_TABLE_NAMES = ['handled_responses', 'metadata'];

export function queryRows(services: TestServices, sql: string): Row[] {
  const { columnNames, rows } = services.getDatabase().connection.executeQuery(sql);
  return rows.map((row) =>
    Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
  );
}

function hashAttachment({ files }: TestServices, fileName: unknown): string | null {
  if (typeof fileName !== 'string') return null;
  const uri = getAttachmentUri(files, fileName);
  return files.exists(uri) ? hashBytes(files.getContent(uri)) : 'missing';
}

/** Drops what an import assigns anew: file names, notification ids and the ids of pending doses. */
function normalizeRow(services: TestServices, row: Row): Row {
  return {
    ...row,
    id: row.state === 'pending' ? null : row.id,
    notification_ids: null,
    last_generated_date: null,
    file_uri: hashAttachment(services, row.file_uri),
    thumbnail_uri: hashAttachment(services, row.thumbnail_uri),
  };
}

/** Returns every table that SQLite lists, the hash of each attachment file, and the settings. */
export function readStoredData(services: TestServices): StoredData {
  const tableNames = queryRows(services, "select name from sqlite_master where type = 'table'")
    .map(({ name }) => String(name))
    .filter((name) => !BOOKKEEPING_TABLE_NAMES.includes(name));
  const readTable = (name: string): Row[] =>
    queryRows(services, `select * from ${name}`)
      .map((row) => normalizeRow(services, row))
      .sort((first, second) => JSON.stringify(first).localeCompare(JSON.stringify(second)));
  const { lastBackupAt: _, ...settings } = services.settingsStore.getState();
  return {
    tables: Object.fromEntries(tableNames.map((name) => [name, readTable(name)])),
    settings,
  };
}

/** Starts a new process with its UI on the phone of `services`. */
export async function relaunchApp(services: TestServices): Promise<TestServices> {
  const relaunchedServices = await launchServices(services);
  cleanUpAtLaunch(relaunchedServices);
  await syncSchedule(relaunchedServices, 'full');
  return relaunchedServices;
}

export interface FaultInjection {
  /** The file operations, SQL and key-value writes and clearing of notifications so far. */
  operations: string[];
  stop(): void;
}

/**
 * Makes the operation at `faultIndex` throw. After a `kill` every later operation throws too, so
 * no error handler can repair anything.
 */
export function injectFault(
  services: TestServices,
  faultIndex: number,
  mode: 'failure' | 'kill',
): FaultInjection {
  const operations: string[] = [];
  function onOperation(name: string): void {
    const index = operations.push(name) - 1;
    if (index === faultIndex || (mode === 'kill' && index > faultIndex)) {
      throw new Error(`Injected ${mode} at operation ${index}: ${name}`);
    }
  }
  const { notifier } = services;
  function setHooks(hook: (name: string) => void): void {
    services.files.onOperation = hook;
    services.keyValueStore.onWrite = () => hook('keyValueStore');
    for (const name of ['cancelAll', 'dismissAll'] as const) {
      notifier[name] = async () => {
        hook(name);
        await FakeNotifier.prototype[name].call(notifier);
      };
    }
    services.sqlite.onQuery = (sql) => {
      if (!/^select/i.test(sql)) hook(sql.slice(0, 32));
    };
  }
  setHooks(onOperation);
  return { operations, stop: () => setHooks(() => undefined) };
}
