import type { LocaleSettings } from '@/models/formatter';
import type { Device } from '@/platform/device';

export const BRITISH_LOCALE: LocaleSettings = {
  regionCode: 'GB',
  dateOrder: 'dayFirst',
  uses24HourClock: true,
  firstWeekday: 1,
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const AMERICAN_LOCALE: LocaleSettings = {
  ...BRITISH_LOCALE,
  regionCode: 'US',
  dateOrder: 'monthFirst',
  uses24HourClock: false,
  firstWeekday: 7,
};

export class FakeDevice implements Device {
  appVersion = '1.0.0';
  localeSettings = BRITISH_LOCALE;
  hapticCount = 0;
  readonly openedSettingsPages: string[] = [];

  private foregroundListeners = new Set<() => void>();

  getLocaleSettings(): LocaleSettings {
    return this.localeSettings;
  }

  onForeground(listener: () => void): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  enterForeground(): void {
    for (const listener of this.foregroundListeners) listener();
  }

  async openSettings(page: string): Promise<void> {
    this.openedSettingsPages.push(page);
  }

  runAfterPaint(callback: () => void): void {
    callback();
  }

  playHaptic(): void {
    this.hapticCount += 1;
  }

  hideSplashScreen(): void {}
}
