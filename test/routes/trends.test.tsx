import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { addMedicine } from '@/services/medicines';
import { LIGHT_COLORS } from '@/ui/tokens/colors';

import { buildMedicineInput } from '../support/medicine-builders';
import { moveClock, pressButton, pressControl } from '../support/render-app';
import { renderPlan } from '../support/render-plan';

const repeatState = (state, count) => Array(count).fill(state);

/** Two doses a day from 1 to 15 December: 20 taken, 4 late and 6 missed. */
const DECEMBER = {
  addedAt: '2026-12-01 05:00',
  now: '2026-12-31 12:00',
  url: '/trends',
  medicine: { times: ['08:00', '20:00'], endDate: '2026-12-15' },
  history: [
    ...repeatState('taken', 20),
    ...repeatState('late', 3),
    ...repeatState('missed', 6),
    'late',
  ],
};

function getCellColor(name: string | RegExp) {
  const [swatch] = screen
    .getByRole('button', { name })
    .findAll((node) => Boolean(StyleSheet.flatten(node.props.style)?.backgroundColor));
  return StyleSheet.flatten(swatch?.props.style)?.backgroundColor;
}

test('acceptance check 7: 20 taken, 4 late and 6 missed doses show 80% and matching colours', async () => {
  await renderPlan(DECEMBER);

  expect(screen.getByLabelText('Adherence 80%, 24 of 30 doses')).toBeOnTheScreen();
  expect(getCellColor('Tuesday 1 December, All taken')).toBe(LIGHT_COLORS.taken);
  expect(getCellColor('Friday 11 December, All taken')).toBe(LIGHT_COLORS.taken);
  expect(getCellColor('Saturday 12 December, Some taken, 1 of 2')).toBe(
    LIGHT_COLORS.cautionContainer,
  );
  expect(getCellColor('Sunday 13 December, None taken')).toBe(LIGHT_COLORS.errorContainer);
  expect(getCellColor('Wednesday 16 December, No doses')).toBe(LIGHT_COLORS.fill);
});

test('tapping a day lists its doses', async () => {
  await renderPlan(DECEMBER);
  await pressButton(/^Saturday 12 December/);
  expect(screen.getByLabelText('Entecavir, 08:00, 0.5 mg, Late')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entecavir, 20:00, 0.5 mg, Missed')).toBeOnTheScreen();
});

test('a day more than 30 days ago is listed without actions', async () => {
  await renderPlan({ ...DECEMBER, now: '2027-01-31 12:00' });
  await pressButton('Previous month');
  await pressButton(/^Saturday 12 December/);
  expect(screen.getByLabelText('Entecavir, 20:00, 0.5 mg, Missed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Entecavir, 20:00/ })).toBeNull();
});

test('the year shows each month’s bar and the whole year’s adherence', async () => {
  await renderPlan(DECEMBER);
  await pressControl('radio', 'Year');
  expect(screen.getByLabelText('December: 20 taken, 4 late, 6 missed')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Adherence 80%, 24 of 30 doses' })).toBeOnTheScreen();
});

test('paging runs from the first tracked month to the current one', async () => {
  await renderPlan({ ...DECEMBER, now: '2027-01-21 12:00' });
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  expect(screen.getByLabelText('Adherence: no doses recorded')).toBeOnTheScreen();

  await pressButton('Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('each medicine has its own adherence', async () => {
  const { services } = await renderPlan({
    now: '2027-01-21 09:00',
    url: '/trends',
    history: ['taken'],
  });
  await act(async () => void addMedicine(services, buildMedicineInput({ name: 'Ursodiol' })));

  await moveClock(services, '2027-01-22 07:00');

  expect(screen.getByLabelText('Entecavir: Adherence 100%, 1 of 1 dose')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ursodiol: Adherence 0%, 0 of 1 dose')).toBeOnTheScreen();
});

test('the empty state shows until a dose is recorded', async () => {
  await renderPlan({ now: '2027-01-21 07:00', url: '/trends' });
  expect(screen.getByText('No doses recorded yet')).toBeOnTheScreen();
});
