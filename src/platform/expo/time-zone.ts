import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const launchTimeZone = getCalendars()[0].timeZone;

/**
 * True if `Date` computes local times in a zone that the phone has left. Hermes caches the zone
 * offset for the life of the runtime, and React Native never resets that cache.
 */
export function isTimeZoneStale(): boolean {
  return getCalendars()[0].timeZone !== launchTimeZone;
}

/** Replaces the JavaScript runtime with one that reads the phone's current zone. */
export function reloadInCurrentTimeZone(): Promise<void> {
  return reloadAppAsync('The time zone changed');
}
