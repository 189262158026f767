export interface NotificationPayload {
  title: string;
  body: string;
  /** A `dose` notification carries the Taken and Snooze actions; a `plain` one has none. */
  category: 'dose' | 'plain';
  sound: boolean;
  /** `wallClock` keeps its local time when the zone changes; `instant` keeps its absolute time. */
  timing: 'wallClock' | 'instant';
}

export interface NotificationResponse {
  notificationId: string;
  /** `open` is a tap on the notification itself. */
  action: 'taken' | 'snooze' | 'open';
  /** Delivery time in epoch milliseconds. The OS does not report the time of the tap. */
  deliveredAt: number;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotifierStatus {
  /** `denied` also covers a blocked Android channel. */
  permission: NotificationPermission;
  /** False when Android would deliver alarms inexactly. Always true on iOS. */
  canScheduleExactly: boolean;
}

/** The minimum distance between now and `fireAt`. Android discards a request in the past. */
export const MIN_SCHEDULE_LEAD_MS = 5_000;

export interface Notifier {
  /** Schedules a notification, replacing any pending request with the same `id`. */
  schedule(id: string, fireAt: number, payload: NotificationPayload): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Removes a delivered notification from the tray. An unknown `id` is ignored. */
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** `sound` selects the Android channel whose state is checked. */
  getStatus(sound: boolean): Promise<NotifierStatus>;
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Sets the one response handler, which also receives the response that launched the app.
   * A response can arrive more than once. The OS may end the process once `handler` resolves.
   */
  onAction(handler: (response: NotificationResponse) => Promise<void>): void;
}
