export type NotificationKind = 'due' | 'followUp' | 'snooze' | 'lead';

/** The record that a notification reminds about. */
export interface NotificationOwner {
  type: 'dose' | 'medicine' | 'checkup';
  id: string;
}

/** The id encodes the owner, because a background task receives no notification data. */
export function createNotificationId(owner: NotificationOwner, kind: NotificationKind): string {
  return `${owner.type}:${owner.id}:${kind}`;
}

/** Returns null for a notification without an owner, such as the test reminder. */
export function parseNotificationOwner(notificationId: string): NotificationOwner | null {
  const [type, id] = notificationId.split(':');
  return (type === 'dose' || type === 'medicine' || type === 'checkup') && id ? { type, id } : null;
}
