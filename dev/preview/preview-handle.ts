import type { NotificationPermission, NotificationResponse } from '@/platform/notifier';
import type { Services } from '@/services/services';

import type { SampleImageKind } from '../scenarios/scenario';
import { createSamplePdf } from '../scenarios/sample-pdf';
import { decodeBase64 } from '../stand-ins/base64';
import type { BrowserPlatform } from '../stand-ins/browser-platform';
import { getSampleImage } from '../stand-ins/browser-sample-images';
import { parseDateTime, type FailureName } from './launch-options';
import { createSnapshotSaver } from './snapshot';

const SAMPLE_PHOTO_MAX_SIDE = 1600;

/** What the control panel, the tests and the screenshots can do to the simulated phone. */
export interface PreviewHandle {
  platform: BrowserPlatform;
  services: Services;
  /** Resolves once the queued jobs, such as the sync after a write, have finished. */
  waitUntilIdle(): Promise<void>;
  enterForeground(): Promise<void>;
  /** Moves the clock to `YYYY-MM-DDTHH:mm`, delivers what is due and enters the foreground. */
  setClock(dateTime: string): Promise<void>;
  /** Suspends the app until `enterForeground`, moves the clock and delivers what is due. */
  setClockInBackground(dateTime: string): Promise<void>;
  setPermission(permission: NotificationPermission): Promise<void>;
  setExactAlarms(canScheduleExactly: boolean): Promise<void>;
  setFailure(name: FailureName, isFailing: boolean): void;
  isFailing(name: FailureName): boolean;
  /** Answers the next pick with these files. */
  queueFiles(files: { name: string | null; base64: string }[]): void;
  /** Answers the next pick with drawn JPEGs or the sample PDF. */
  queueSampleFiles(kinds: (SampleImageKind | 'pdf')[]): Promise<void>;
  /** Answers the next pick with a denied permission. */
  queueDenial(): void;
  /** Acts on the oldest notification in the tray, or on the one with `notificationId`. */
  respond(action: NotificationResponse['action'], notificationId?: string): Promise<void>;
  /** Stores the data that the next launch without a `scenario` parameter restores. */
  saveSnapshot(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

interface Flag {
  get(): boolean;
  set(value: boolean): void;
}

function createFlag<Key extends string>(target: Record<NoInfer<Key>, boolean>, key: Key): Flag {
  return {
    get: () => target[key],
    set: (value) => {
      target[key] = value;
    },
  };
}

export function createPreviewHandle(platform: BrowserPlatform, services: Services): PreviewHandle {
  const { clock, device, mediaPicker, notifier, printer, sqlite } = platform;
  const failureFlags: Record<FailureName, Flag> = {
    open: createFlag(sqlite, 'isOpenFailing'),
    read: createFlag(sqlite, 'isReadFailing'),
    write: createFlag(sqlite, 'isWriteFailing'),
    scheduling: createFlag(notifier, 'isSchedulingFailing'),
    print: createFlag(printer, 'isFailing'),
    printHang: createFlag(printer, 'isHanging'),
  };

  function waitUntilIdle(): Promise<void> {
    return services.runExclusive(async () => undefined);
  }

  function enterForeground(): Promise<void> {
    clock.isAppSuspended = false;
    device.enterForeground();
    return waitUntilIdle();
  }

  async function setClockInBackground(dateTime: string): Promise<void> {
    await waitUntilIdle();
    clock.isAppSuspended = true;
    clock.moveTo(parseDateTime(dateTime));
  }

  return {
    platform,
    services,
    waitUntilIdle,
    enterForeground,
    setClockInBackground,
    async setClock(dateTime) {
      await setClockInBackground(dateTime);
      await enterForeground();
    },
    setPermission(permission) {
      notifier.permission = permission;
      return enterForeground();
    },
    setExactAlarms(canScheduleExactly) {
      notifier.canScheduleExactly = canScheduleExactly;
      return enterForeground();
    },
    setFailure: (name, isFailing) => failureFlags[name].set(isFailing),
    isFailing: (name) => failureFlags[name].get(),
    queueFiles(files) {
      mediaPicker.queueFiles(
        files.map(({ name, base64 }) => ({ name, bytes: decodeBase64(base64) })),
      );
    },
    async queueSampleFiles(kinds) {
      const contents = kinds.map(async (kind) =>
        kind === 'pdf'
          ? { name: 'lab-report.pdf', bytes: await createSamplePdf() }
          : { name: null, bytes: (await getSampleImage(kind, SAMPLE_PHOTO_MAX_SIDE)).bytes },
      );
      mediaPicker.queueFiles(await Promise.all(contents));
    },
    queueDenial: () => mediaPicker.queueDenial(),
    async respond(action, notificationId = [...notifier.tray.keys()][0]) {
      if (notificationId === undefined) throw new Error('The notification tray is empty.');
      await notifier.respond(notificationId, action);
    },
    saveSnapshot: createSnapshotSaver(platform, async () => {
      await services.initialize();
      await waitUntilIdle();
      return services.getDatabase().connection.serialize();
    }),
  };
}
