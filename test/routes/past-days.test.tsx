import { screen } from '@testing-library/react-native';

import { pressButton, runAndSettle } from '../support/render-app';
import { renderPlan } from '../support/render-plan';
import { describeDoses } from '../support/schedule-driver';

const TODAY = '2027-01-21';
const TWICE_DAILY = { times: ['08:00', '20:00'] };
const MISSED_WEEK = { addedAt: '2027-01-14 05:00', now: `${TODAY} 07:00` };

/** The response that launched the app, whose sync has since dismissed the notification. */
function respondToYesterdaysReminder(services, action) {
  const { id, fireAt } = services.notifier.deliveries.at(-1);
  return runAndSettle(() =>
    services.notifier.sendResponse({ notificationId: id, action, deliveredAt: fireAt }),
  );
}

test('the calendar offers today and the 30 days before it', async () => {
  await renderPlan(MISSED_WEEK);
  await pressButton('Open past days');
  expect(screen.getByRole('button', { name: /^Tuesday 22 December/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Monday 21 December/ })).toBeNull();
});

test('a day opened from the calendar can be corrected', async () => {
  const { services } = await renderPlan(MISSED_WEEK);
  await pressButton('Open past days');
  await pressButton('Thursday 14 January, None taken');

  await pressButton('Entecavir, 08:00, 0.5 mg, Missed');
  await pressButton('Mark as late');

  expect(describeDoses(services, '2027-01-14')).toEqual(['08:00 late']);
});

test('one tap records all unmarked doses of a day', async () => {
  const { services } = await renderPlan({
    ...MISSED_WEEK,
    medicine: TWICE_DAILY,
    url: '/day/2027-01-15',
  });
  await pressButton('Next day');
  await pressButton('Mark 2 doses as taken');
  expect(describeDoses(services, '2027-01-16')).toEqual(['08:00 taken', '20:00 taken']);
});

test('tapping yesterday’s notification opens that day', async () => {
  const { services } = await renderPlan(MISSED_WEEK);
  await respondToYesterdaysReminder(services, 'open');
  expect(screen.getByRole('heading', { name: 'Wednesday 20 January' })).toBeOnTheScreen();
});

test('an action that came too late leads to its day from a banner', async () => {
  const { services } = await renderPlan(MISSED_WEEK);
  await respondToYesterdaysReminder(services, 'taken');

  await pressButton(/^That reminder was for Wednesday 20 January/);

  expect(screen.getByRole('heading', { name: 'Wednesday 20 January' })).toBeOnTheScreen();
});
