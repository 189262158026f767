import type { StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '@/models/local-date';
import type { PlannedNotification } from '@/models/notification-plan';
import type { Settings } from '@/models/settings';
import type { NotifierStatus } from '@/platform/notifier';
import type { Platform } from '@/platform/platform';
import type { Database } from '@/storage/database';

/** The part of the data that a write changed. `schedule` covers medicines and doses. */
export type DataTopic = 'schedule' | 'records' | 'checkups';

export interface DataChange {
  topics: readonly DataTopic[];
}

/** The screen that a tapped notification asks for. */
export type OpenTarget = { type: 'day'; date: LocalDate } | { type: 'checkup'; id: string };

export interface OpenRequest {
  /** Null once the UI has navigated. */
  target: OpenTarget | null;
}

export interface ReminderState {
  /** Null until the first sync has asked the OS. */
  notifierStatus: NotifierStatus | null;
  /** True if the last sync could not generate a dose or schedule a notification. */
  hasSyncFailed: boolean;
  /** The time of the last scheduled dose reminder if later doses have none yet, else null. */
  coveredUntil: number | null;
}

/** The platform, and the state that the UI and the background task share in one process. */
export interface Services extends Platform {
  /** Opens the database and loads the settings once. After a rejection, the next call retries. */
  initialize(): Promise<void>;
  /** Throws before `initialize` has resolved. */
  getDatabase(): Database;
  /** Runs `job` after every job queued before it. A job must not await a later job. */
  runExclusive<Result>(job: () => Promise<Result>): Promise<Result>;
  settingsStore: StoreApi<Settings>;
  reminderStore: StoreApi<ReminderState>;
  openRequestStore: StoreApi<OpenRequest>;
  /** Replaced after each write, so that subscribers reload the topics it names. */
  changeStore: StoreApi<DataChange>;
  /** The requests that the OS holds, by id. Null where their time and content are unknown. */
  scheduledNotifications: Map<string, PlannedNotification | null>;
}
