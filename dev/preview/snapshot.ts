import type { NotifierStatus } from '@/platform/notifier';

import type { BrowserPlatform } from '../stand-ins/browser-platform';
import type { ClockState } from '../stand-ins/preview-clock';
import { readValue, writeValues } from './indexed-db';
import type { PreviewHandle } from './preview-handle';

const AUTOSAVE_DELAY_MS = 100;

/** What a phone keeps when the app's process ends, apart from the cache directory. */
interface Snapshot {
  state: {
    databaseBytes: Uint8Array;
    keyValueItems: Map<string, string>;
    clock: ClockState;
    notifierStatus: NotifierStatus;
  };
  contentsByUri: Map<string, Uint8Array>;
}

export async function loadSnapshot(): Promise<Snapshot | null> {
  const state = await readValue<Snapshot['state']>('state');
  const contentsByUri = await readValue<Snapshot['contentsByUri']>('contentsByUri');
  return state && contentsByUri ? { state, contentsByUri } : null;
}

/** Restores all but the database and the clock, from which `platform` was built. */
export function restoreSnapshot(platform: BrowserPlatform, snapshot: Snapshot): void {
  const { files, keyValueStore, notifier } = platform;
  for (const [key, value] of snapshot.state.keyValueItems) keyValueStore.items.set(key, value);
  for (const [uri, bytes] of snapshot.contentsByUri) {
    files.createDirectory(uri.slice(0, uri.lastIndexOf('/')));
    files.writeBytes(uri, bytes);
  }
  Object.assign(notifier, snapshot.state.notifierStatus);
}

/** Returns a function that saves a snapshot. It writes the attachments only when they changed. */
export function createSnapshotSaver(
  platform: BrowserPlatform,
  serializeDatabase: () => Promise<Uint8Array>,
): () => Promise<void> {
  const { clock, files, keyValueStore, notifier } = platform;
  let savedListing: string | null = null;
  return async () => {
    const { permission, canScheduleExactly } = notifier;
    const values: Partial<Snapshot> = {
      state: {
        databaseBytes: await serializeDatabase(),
        keyValueItems: keyValueStore.items,
        clock: clock.state,
        notifierStatus: { permission, canScheduleExactly },
      },
    };
    const uris = files.listFileUris(files.attachmentDirectory);
    const listing = uris.map((uri) => `${uri} ${files.getSize(uri)}`).join('\n');
    if (listing !== savedListing) {
      values.contentsByUri = new Map(uris.map((uri) => [uri, files.getContent(uri)]));
    }
    await writeValues(values);
    savedListing = listing;
  };
}

/** Saves shortly after each write, sync and return to the foreground. */
export function startAutosave(preview: PreviewHandle): void {
  const { platform, services, saveSnapshot, isFailing } = preview;
  let timeoutId: number | undefined;
  function scheduleSave(): void {
    if (isFailing('open')) return;
    window.clearTimeout(timeoutId);
    timeoutId = window.setTimeout(() => void saveSnapshot(), AUTOSAVE_DELAY_MS);
  }
  services.changeStore.subscribe(scheduleSave);
  services.reminderStore.subscribe(scheduleSave);
  platform.device.onForeground(scheduleSave);
}
