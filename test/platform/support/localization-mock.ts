import type { Calendar, Locale } from 'expo-localization';

type PhoneSettings = Partial<Calendar & Locale>;

const BRITISH_SETTINGS: PhoneSettings = {
  regionCode: 'GB',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
  timeZone: 'Europe/London',
  uses24hourClock: true,
  firstWeekday: 2,
};

let phoneSettings = BRITISH_SETTINGS;

/** @public Replaces expo-localization in `jest.mock` factories, which knip does not follow. */
export const localizationMock = {
  getCalendars: () => [phoneSettings],
  getLocales: () => [phoneSettings],
};

export function setPhoneSettings(overrides: PhoneSettings = {}): void {
  phoneSettings = { ...BRITISH_SETTINGS, ...overrides };
}
