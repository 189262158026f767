import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '@/models/settings';
import type { Platform } from '@/platform/platform';
import { openDatabase, type Database } from '@/storage/database';

import { finishReplacement } from './data-replacement';
import { handleNotificationResponse } from './notification-responses';
import type { DataChange, OpenRequest, ReminderState, Services } from './services';
import { loadSettings } from './settings';

const INITIAL_REMINDER_STATE: ReminderState = {
  notifierStatus: null,
  hasSyncFailed: false,
  coveredUntil: null,
};

function createJobQueue(): Services['runExclusive'] {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  };
}

/** Builds the services and subscribes to notification responses. No UI needs to be mounted. */
export function createServices(platform: Platform): Services {
  let database: Database | null = null;
  let initialization: Promise<void> | null = null;

  async function loadStoredData(): Promise<void> {
    database ??= openDatabase(platform.sqlite.openDatabase());
    await loadSettings(services);
    await finishReplacement(services);
  }

  const services: Services = {
    ...platform,
    initialize() {
      initialization ??= loadStoredData().catch((error: unknown) => {
        initialization = null;
        throw error;
      });
      return initialization;
    },
    getDatabase() {
      if (database === null) throw new Error('getDatabase was called before initialize resolved.');
      return database;
    },
    runExclusive: createJobQueue(),
    settingsStore: createStore(() => DEFAULT_SETTINGS),
    reminderStore: createStore(() => INITIAL_REMINDER_STATE),
    openRequestStore: createStore<OpenRequest>(() => ({
      target: null,
    })),
    changeStore: createStore<DataChange>(() => ({
      topics: [],
    })),
    scheduledNotifications: new Map(),
  };

  platform.notifier.onAction((response) => handleNotificationResponse(services, response));
  return services;
}
