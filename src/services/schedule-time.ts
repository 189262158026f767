import { createScheduleTime, type ScheduleTime } from '@/models/dose-day';

import type { Services } from './services';

export function getScheduleTime({ clock, settingsStore }: Services): ScheduleTime {
  return createScheduleTime(clock.getTime(), settingsStore.getState().dayBoundaryHour);
}
