import type { AppPage } from '../../../dev/harness/app-page';
import type { ExpectedDose } from './dose-tally';

const MINUTE_MS = 60_000;

type Action = 'taken' | 'snooze';

/** The notification actions that lead to each outcome, in minutes after the dose's time. */
const ACTIONS_BY_OUTCOME: Record<ExpectedDose['outcome'], [number, Action][]> = {
  taken: [[2, 'taken']],
  snoozed: [
    [2, 'snooze'],
    [13, 'taken'],
  ],
  late: [[75, 'taken']],
  skipped: [],
  missed: [],
};

interface BackgroundPlan {
  responses: { dateTime: string; delayMs: number; action: Action; dose: ExpectedDose }[];
  endDateTime: string;
}

interface DeliveredReminder {
  /** `YYYY-MM-DD HH:mm` in the phone's time zone. */
  dateTime: string;
  body: string;
}

/** Runs in the browser. */
async function runInBackground(plan: BackgroundPlan): Promise<DeliveredReminder[]> {
  const { clock, notifier } = window.preview.platform;
  const formatDateTime = (time: number): string => new Date(time).toLocaleString('sv').slice(0, 16);

  await window.preview.enterForeground();
  clock.isAppSuspended = true;

  const firstDeliveryIndex = notifier.deliveries.length;
  const responses = plan.responses
    .map((response) => ({ ...response, time: Date.parse(response.dateTime) + response.delayMs }))
    .sort((first, second) => first.time - second.time);
  for (const { time, action, dose } of responses) {
    clock.moveTo(time);
    const notification = [...notifier.tray.values()].findLast(
      ({ fireAt, payload }) =>
        formatDateTime(fireAt).startsWith(dose.date) &&
        payload.title.includes(dose.time) &&
        payload.body.includes(dose.amountText),
    );
    if (!notification) throw new Error(`The tray has no reminder for ${JSON.stringify(dose)}.`);
    await notifier.respond(notification.id, action);
  }

  clock.moveTo(Date.parse(plan.endDateTime));
  await window.preview.enterForeground();
  return notifier.deliveries
    .slice(firstDeliveryIndex)
    .filter(({ payload }) => payload.title.startsWith('Time for your'))
    .map(({ fireAt, payload }) => ({ dateTime: formatDateTime(fireAt), body: payload.body }));
}

/**
 * Suspends the app, answers the reminders of `doses` by notification action, and opens the app at
 * `endDateTime`. Returns the dose reminders that fired, without follow-ups and snoozes.
 */
export async function answerRemindersUntil(
  app: AppPage,
  doses: ExpectedDose[],
  endDateTime: string,
): Promise<DeliveredReminder[]> {
  const responses = doses.flatMap((dose) =>
    ACTIONS_BY_OUTCOME[dose.outcome].map(([delayMinutes, action]) => ({
      dateTime: `${dose.date}T${dose.time}`,
      delayMs: delayMinutes * MINUTE_MS,
      action,
      dose,
    })),
  );
  const reminders = await app.page.evaluate(runInBackground, { responses, endDateTime });
  await app.waitUntilSettled();
  return reminders;
}
