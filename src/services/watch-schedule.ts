import { MINUTE_MS, toLocalDate } from '@/models/local-date';

import { getScheduleTime } from './schedule-time';
import type { Services } from './services';
import { syncSchedule } from './sync-schedule';

/** Changes at midnight and at the day boundary. */
function getDayKey(services: Services): string {
  const { now, today } = getScheduleTime(services);
  return `${toLocalDate(now)}|${today}`;
}

/**
 * Keeps the schedule current while the app is open. It syncs and calls `onTick` now, on each return
 * to the foreground and at each full minute. Returns the function that stops it.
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
    void syncSchedule(services, isForeground || dayKey !== syncedDayKey ? 'full' : 'diff');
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
