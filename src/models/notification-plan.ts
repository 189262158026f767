import type { NotificationPayload } from '@/platform/notifier';

import type { Checkup } from './checkup';
import type { Dose } from './dose';
import type { ScheduleTime } from './dose-day';
import { findPostponedSlots } from './dose-postponement';
import { listSlots } from './dose-slots';
import { canStillBeTaken } from './dose-state';
import type { Formatter } from './formatter';
import { groupBy } from './group-by';
import { addDaysToDate, MINUTE_MS, toInstant } from './local-date';
import { isMedicineActive, type Medicine } from './medicine';
import {
  createNotificationId,
  type NotificationKind,
  type NotificationOwner,
} from './notification-id';
import {
  createCheckupText,
  createDoseText,
  createStartText,
  REFILL_NOTICE,
  type NotificationText,
  type TextOptions,
} from './notification-text';
import type { Settings } from './settings';

/** iOS keeps at most 64 pending notifications. */
const MAX_SCHEDULED_NOTIFICATIONS = 60;
const REFILL_NOTICE_COUNT = 3;
const CHECKUP_REMINDER_TIME = '09:00';

export interface PlannedNotification {
  id: string;
  fireAt: number;
  payload: NotificationPayload;
}

export interface NotificationPlan {
  /** The nearest future notifications, in order of time. */
  notifications: PlannedNotification[];
  /** Notifications whose time has come and that still apply. The OS may not have delivered them. */
  elapsedIds: Set<string>;
  /** The time of the last planned dose reminder if later doses have none yet, else null. */
  coveredUntil: number | null;
}

export interface PlanInput {
  time: ScheduleTime;
  /** All generated doses from yesterday on, in chronological order. */
  doses: Dose[];
  medicines: Medicine[];
  checkups: Checkup[];
  settings: Pick<Settings, 'reminderSound' | 'namesInReminders'>;
  formatter: Formatter;
}

interface Candidate {
  owner: NotificationOwner;
  kind: NotificationKind;
  fireAt: number;
  createText: (options: TextOptions) => NotificationText;
}

export function needsReminders(medicine: Medicine): boolean {
  return isMedicineActive(medicine) && medicine.remindersOn;
}

function listDoseCandidates(
  dose: Dose,
  { followUpMinutes }: Medicine,
  simultaneousDoses: Dose[],
  time: ScheduleTime,
): Candidate[] {
  if (dose.recordedAt !== null) return [];
  const createCandidate = (kind: 'due' | 'followUp' | 'snooze', fireAt: number): Candidate => ({
    owner: { type: 'dose', id: dose.id },
    kind,
    fireAt,
    createText: (options) => createDoseText(dose, kind, simultaneousDoses, options),
  });
  const reminders = [createCandidate('due', dose.scheduledAt)];
  if (followUpMinutes > 0) {
    reminders.push(createCandidate('followUp', dose.scheduledAt + followUpMinutes * MINUTE_MS));
  }
  if (dose.snoozedUntil === null) return canStillBeTaken(dose, time) ? reminders : [];
  // A snooze supersedes the reminders whose time has passed, even if the OS still holds them.
  const laterReminders = reminders.filter(({ fireAt }) => fireAt > time.now);
  return [...laterReminders, createCandidate('snooze', dose.snoozedUntil)];
}

function listAllDoseCandidates({ doses, medicines, time }: PlanInput): Candidate[] {
  const entries = medicines.filter(needsReminders).flatMap((medicine) => {
    const postponedSlots = findPostponedSlots(medicine, doses, time);
    return doses
      .filter((dose) => dose.medicineId === medicine.id)
      .map((dose) => ({ medicine, dose: { ...dose, ...postponedSlots.get(dose.id) } }));
  });
  const dosesByTime = groupBy(
    entries.map(({ dose }) => dose),
    (dose) => dose.scheduledAt,
  );
  return entries.flatMap(({ dose, medicine }) =>
    listDoseCandidates(dose, medicine, dosesByTime.get(dose.scheduledAt) ?? [], time),
  );
}

/**
 * A medicine that starts after the generated days has no dose to remind of. Without this reminder,
 * its start would pass in silence unless the app is opened in the two weeks before.
 */
function listStartCandidates(medicine: Medicine): Candidate[] {
  const firstWeek = { from: medicine.startDate, to: addDaysToDate(medicine.startDate, 6) };
  const [slot] = listSlots(medicine, firstWeek, 0);
  if (!needsReminders(medicine) || !slot || slot.plannedDate <= medicine.lastGeneratedDate)
    return [];
  return [
    {
      owner: { type: 'medicine', id: medicine.id },
      kind: 'due',
      fireAt: slot.scheduledAt,
      createText: (options) => createStartText(slot.plannedTime, options),
    },
  ];
}

/** Returns the lead reminder, unless `leadDays` is 0, and the reminder on the due date. */
export function listCheckupReminders({
  dueDate,
  leadDays,
}: Pick<Checkup, 'dueDate' | 'leadDays'>): { kind: 'lead' | 'due'; fireAt: number }[] {
  const getFireAt = (daysBefore: number): number =>
    toInstant(addDaysToDate(dueDate, -daysBefore), CHECKUP_REMINDER_TIME);
  const due = { kind: 'due', fireAt: getFireAt(0) } as const;
  return leadDays > 0 ? [{ kind: 'lead', fireAt: getFireAt(leadDays) }, due] : [due];
}

function listCheckupCandidates(checkup: Checkup): Candidate[] {
  if (checkup.doneDate !== null) return [];
  return listCheckupReminders(checkup).map(({ kind, fireAt }) => ({
    owner: { type: 'checkup', id: checkup.id },
    kind,
    fireAt,
    createText: (options) => createCheckupText(checkup, kind, options),
  }));
}

function continuesAfterGeneratedDoses(medicine: Medicine): boolean {
  const { endDate, lastGeneratedDate } = medicine;
  return needsReminders(medicine) && (endDate === null || endDate > lastGeneratedDate);
}

function getCandidateId({ owner, kind }: Candidate): string {
  return createNotificationId(owner, kind);
}

export function planNotifications(input: PlanInput): NotificationPlan {
  const { medicines, checkups, settings, formatter } = input;
  const { now } = input.time;
  const candidates = [
    ...listAllDoseCandidates(input),
    ...medicines.flatMap(listStartCandidates),
    ...checkups.flatMap(listCheckupCandidates),
  ].sort((first, second) => first.fireAt - second.fireAt);
  const upcoming = candidates.filter((candidate) => candidate.fireAt > now);
  const nearest = upcoming.slice(0, MAX_SCHEDULED_NOTIFICATIONS);

  const hasMore = upcoming.length > nearest.length || medicines.some(continuesAfterGeneratedDoses);
  const doseReminders = nearest.filter(
    ({ owner, kind }) => owner.type === 'dose' && kind === 'due',
  );
  // One reminder for each of the last times of day, so that the notice comes more than once.
  const remindersByTime = new Map(doseReminders.map((reminder) => [reminder.fireAt, reminder]));
  const lastReminders = hasMore ? [...remindersByTime.values()].slice(-REFILL_NOTICE_COUNT) : [];
  const startReminder = nearest.find(({ owner }) => owner.type === 'medicine');

  const notifications = nearest.map((candidate): PlannedNotification => {
    const { title, body } = candidate.createText({ formatter, ...settings });
    return {
      id: getCandidateId(candidate),
      fireAt: candidate.fireAt,
      payload: {
        title,
        body: lastReminders.includes(candidate) ? `${body}\n${REFILL_NOTICE}` : body,
        category: candidate.owner.type === 'dose' ? 'dose' : 'plain',
        sound: settings.reminderSound,
        timing: candidate.kind === 'snooze' ? 'instant' : 'wallClock',
      },
    };
  });

  return {
    notifications,
    elapsedIds: new Set(candidates.filter(({ fireAt }) => fireAt <= now).map(getCandidateId)),
    coveredUntil: (lastReminders.at(-1) ?? startReminder)?.fireAt ?? null,
  };
}
