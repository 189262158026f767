import type { LocaleSettings } from '@/models/formatter';

export interface Device {
  readonly appVersion: string;
  getLocaleSettings(): LocaleSettings;
  /** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
  onForeground(listener: () => void): () => void;
  openSettings(page: 'application' | 'notifications' | 'alarms'): Promise<void>;
  /** Calls `callback` once the pending UI update has been handed to the screen. */
  runAfterPaint(callback: () => void): void;
  playHaptic(): void;
  hideSplashScreen(): void;
}
