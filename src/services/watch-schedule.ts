import { MINUTE_MS, toLocalDate } from '@/models/local-date';
import { findEarliestPendingDose } from '@/storage/dose-repository';

import { getScheduleTime } from './schedule-time';
import type { Services } from './services';
import { syncSchedule } from './sync-schedule';

/** Changes at midnight and at the day boundary. */
function getDayKey(services: Services): string {
  const { now, today } = getScheduleTime(services);
  return `${toLocalDate(now)}|${today}`;
}

function hasPendingDoseInClosedDay(services: Services): boolean {
  const dose = findEarliestPendingDose(services.getDatabase());
  return dose !== undefined && dose.doseDate < getScheduleTime(services).today;
}

/**
 * Keeps the schedule current while the app is open: it syncs now, on each return to the
 * foreground, at midnight, at the day boundary and until the closed day's last dose is final.
 * Calls `onTick` on each foreground and at each full minute. Returns the function that stops it.
 */
export function watchSchedule(services: Services, onTick: () => void): () => void {
  const { clock, device } = services;
  let syncedDayKey = '';
  let cancelTimer: (() => void) | undefined;

  function runTick(isForeground: boolean): void {
    cancelTimer?.();
    const nextMinute = (Math.floor(clock.getTime() / MINUTE_MS) + 1) * MINUTE_MS;
    cancelTimer = clock.setTimer(nextMinute, () => runTick(false));

    const dayKey = getDayKey(services);
    if (isForeground || dayKey !== syncedDayKey) void syncSchedule(services, 'full');
    else if (hasPendingDoseInClosedDay(services)) void syncSchedule(services);
    syncedDayKey = dayKey;
    onTick();
  }

  const unsubscribe = device.onForeground(() => runTick(true));
  runTick(true);
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
