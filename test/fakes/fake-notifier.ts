import type { Clock } from '@/platform/clock';
import {
  MIN_SCHEDULE_LEAD_MS,
  type NotificationPayload,
  type NotificationPermission,
  type NotificationResponse,
  type Notifier,
  type NotifierStatus,
} from '@/platform/notifier';

const IOS_PENDING_LIMIT = 64;

export interface FakeNotification {
  id: string;
  fireAt: number;
  payload: NotificationPayload;
}

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'granted';
  /** How the user answers the system prompt while `permission` is undetermined. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  canScheduleExactly = true;
  isSchedulingFailing = false;
  /** While true, due notifications stay pending, as with an inexact Android alarm. */
  isDeliveryDelayed = false;
  callCount = 0;
  /** The notifications in the tray, by id. */
  readonly tray = new Map<string, FakeNotification>();
  /** Every delivery so far, in order. */
  readonly deliveries: FakeNotification[] = [];
  /** Called when the tray changes. */
  onTrayChange: () => void = () => undefined;

  private pending = new Map<string, FakeNotification & { cancelTimer: () => void }>();
  private handler: ((response: NotificationResponse) => Promise<void>) | null = null;

  constructor(private clock: Clock) {}

  /** The pending requests, nearest first. */
  get scheduled(): FakeNotification[] {
    return [...this.pending.values()]
      .map(({ id, fireAt, payload }) => ({ id, fireAt, payload }))
      .sort((first, second) => first.fireAt - second.fireAt || first.id.localeCompare(second.id));
  }

  async schedule(id: string, fireAt: number, payload: NotificationPayload): Promise<void> {
    this.callCount += 1;
    if (this.isSchedulingFailing) throw new Error('Injected scheduling failure.');
    if (fireAt < this.clock.getTime() + MIN_SCHEDULE_LEAD_MS) {
      throw new Error(`fireAt ${fireAt} is less than ${MIN_SCHEDULE_LEAD_MS} ms ahead.`);
    }
    this.removePending(id);
    if (this.pending.size >= IOS_PENDING_LIMIT) {
      throw new Error(`More than ${IOS_PENDING_LIMIT} notifications are pending.`);
    }
    const notification = { id, fireAt, payload };
    const cancelTimer = this.clock.setTimer(fireAt, () => this.deliver(notification));
    this.pending.set(id, { ...notification, cancelTimer });
  }

  async cancel(id: string): Promise<void> {
    this.callCount += 1;
    this.removePending(id);
  }

  async cancelAll(): Promise<void> {
    this.callCount += 1;
    for (const id of [...this.pending.keys()]) this.removePending(id);
  }

  async listScheduledIds(): Promise<string[]> {
    this.callCount += 1;
    return [...this.pending.keys()];
  }

  async dismiss(id: string): Promise<void> {
    this.callCount += 1;
    this.tray.delete(id);
    this.onTrayChange();
  }

  async dismissAll(): Promise<void> {
    this.callCount += 1;
    this.tray.clear();
    this.onTrayChange();
  }

  async getStatus(): Promise<NotifierStatus> {
    this.callCount += 1;
    return { permission: this.permission, canScheduleExactly: this.canScheduleExactly };
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  onAction(handler: (response: NotificationResponse) => Promise<void>): void {
    this.handler = handler;
  }

  /** Acts on a notification in the tray. Like Android, it reports the response twice. */
  async respond(id: string, action: NotificationResponse['action']): Promise<NotificationResponse> {
    const notification = this.tray.get(id);
    if (!notification) throw new Error(`The tray has no notification with the id ${id}.`);
    this.tray.delete(id);
    this.onTrayChange();
    const response = { notificationId: id, action, deliveredAt: notification.fireAt };
    await Promise.all([this.sendResponse(response), this.sendResponse(response)]);
    return response;
  }

  async sendResponse(response: NotificationResponse): Promise<void> {
    await this.handler?.(response);
  }

  /** Stops every alarm while still listing it, as Android can after a force stop. */
  dropAlarms(): void {
    for (const { cancelTimer } of this.pending.values()) cancelTimer();
  }

  private removePending(id: string): void {
    this.pending.get(id)?.cancelTimer();
    this.pending.delete(id);
  }

  private deliver(notification: FakeNotification): void {
    if (this.isDeliveryDelayed) return;
    this.pending.delete(notification.id);
    if (this.permission !== 'granted') return;
    this.tray.set(notification.id, notification);
    this.deliveries.push(notification);
    this.onTrayChange();
  }
}
