import { fireEvent, screen, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { Circle, Text as SvgText, TSpan } from 'react-native-svg';

import type { LabValue } from '@/models/lab-result';
import { loadLabHistory, saveLabResult } from '@/services/lab-results';
import { LIGHT_COLORS } from '@/ui/tokens/colors';

import { BELOW_DETECTION, buildLabResult, buildLabValue } from '../support/record-builders';
import {
  createOnboardedServices,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/render-app';
import type { TestServices } from '../support/test-services';

let services: TestServices;

beforeEach(async () => {
  services = await createOnboardedServices();
});

function addResult(date: string, labValue: LabValue, labName: string | null = null): string {
  return saveLabResult(services, buildLabResult(date, [labValue], { labName }));
}

function listChartPoints(name: RegExp): { cx: number; cy: number; fill: string }[] {
  const circles = within(screen.getByRole('img', { name })).UNSAFE_getAllByType(Circle);
  return circles.map(({ props }) => ({ cx: props.cx, cy: props.cy, fill: props.fill }));
}

test('acceptance check 8: 20000 and below detection chart as two points on a log scale', async () => {
  await renderApp(services, '/records');
  await pressButton('Add your first result');
  await pressButton(/^Date/);
  await pickValue('2026-06-09');
  await typeText('HBV DNA value', '20000');
  await pressButton('Save result');
  await pressButton('Add lab result');
  await pressControl('switch', 'Below detection');
  await pressButton('Save result');

  await pressButton(/^HBV DNA chart/);

  const chart = screen.getByRole('img', {
    name: 'HBV DNA chart, IU/mL, log scale. 2 points: 20,000 IU/mL on 9 Jun 2026 to Below detection on 21 Jan 2027.',
  });
  const listTexts = (type: ComponentType<object>): unknown[] =>
    within(chart)
      .UNSAFE_getAllByType(type)
      .map(({ props }) => props.children);
  expect(listTexts(TSpan)).toEqual(expect.arrayContaining(['4', '5']));
  expect(listTexts(SvgText)).toContain('Below detection');
  expect(listChartPoints(/^HBV DNA chart/).map(({ fill }) => fill)).toEqual([
    LIGHT_COLORS.primary,
    LIGHT_COLORS.card,
  ]);
});

test('bilirubin of 1.0 mg/dL followed by 17.1 µmol/L charts as a flat line', async () => {
  addResult('2026-06-09', buildLabValue('TBIL', 1, { unit: 'mg/dL', enteredText: '1.0' }));
  addResult('2026-12-14', buildLabValue('TBIL', 17.1));
  await renderApp(services, '/marker/TBIL');

  const [first, second] = listChartPoints(/^Total bilirubin chart, µmol\/L/);
  expect(first?.cy).toBeGreaterThan(0);
  expect(second?.cy).toBe(first?.cy);
  expect(screen.getByText('1.0 mg/dL')).toBeOnTheScreen();
});

test('HBV DNA in copies/mL has its own chart', async () => {
  addResult('2025-06-09', buildLabValue('HBV_DNA', 9000));
  addResult('2026-06-09', buildLabValue('HBV_DNA', 5000, { unit: 'copies/mL' }));
  addResult('2026-12-14', buildLabValue('HBV_DNA', 0, BELOW_DETECTION));
  await renderApp(services, '/marker/HBV_DNA');

  expect(listChartPoints(/^HBV DNA chart, IU\/mL/)).toHaveLength(2);
  expect(listChartPoints(/^HBV DNA chart, copies\/mL/)).toHaveLength(1);
});

test('touching the chart shows the nearest value', async () => {
  addResult('2026-06-09', buildLabValue('ALT', 0.7, { unit: 'µkat/L', refHigh: 0.6 }));
  addResult('2026-12-14', buildLabValue('ALT', 30));
  await renderApp(services, '/marker/ALT');
  const chart = screen.getByRole('img', { name: /^ALT chart/ });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0, locationY: 0 } });

  expect(within(chart).getByText('0.7 µkat/L ↑')).toBeOnTheScreen();
  expect(within(chart).getByText(/Charted as 42 U\/L/)).toBeOnTheScreen();
});

test('the period switch limits the chart and the list', async () => {
  addResult('2026-01-21', buildLabValue('ALT', 96));
  addResult('2026-01-22', buildLabValue('ALT', 30));
  await renderApp(services, '/marker/ALT');

  await pressControl('radio', '1 year');

  expect(listChartPoints(/^ALT chart/)).toHaveLength(1);
  expect(screen.queryByText('96 U/L')).toBeNull();
});

describe('the keyboard of a value', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['ios', 'numbers-and-punctuation'],
    ['android', 'visible-password'],
  ] as const)('on %s is %s, which can type < and E', async (os, keyboardType) => {
    await renderApp(services, '/lab/new');
    jest.replaceProperty(Platform, 'OS', os);
    await typeText('HBV DNA value', '<2E1');
    expect(screen.getByLabelText('HBV DNA value')).toHaveProp('keyboardType', keyboardType);
  });
});

test('a result without a value is refused, and saves once it has one', async () => {
  await renderApp(services, '/lab/new');
  await pressButton('Save result');
  expect(screen.getByText('Enter at least one value.')).toBeOnTheScreen();

  await typeText('ALT value', '44');
  await pressButton('Save result');

  expect(loadLabHistory(services)).toHaveLength(1);
});

test('120,000 is saved only after its reading is chosen', async () => {
  await renderApp(services, '/lab/new');
  await typeText('HBV DNA value', '120,000');
  await pressButton('Save result');
  expect(loadLabHistory(services)).toEqual([]);

  await pressControl('radio', '120000 IU/mL');
  await pressButton('Save result');

  expect(loadLabHistory(services)[0]?.values[0]?.value).toBe(120_000);
});

test('an ambiguous number with a flag offers its readings', async () => {
  await renderApp(services, '/lab/new');
  await typeText('ALT value', '1.250 H');
  await pressControl('radio', '1250 U/L');
  await pressButton('Save result');

  expect(loadLabHistory(services)[0]?.values[0]?.value).toBe(1250);
});

test('an implausible value is saved after a confirmation', async () => {
  await renderApp(services, '/lab/new');
  await typeText('Albumin value', '4.2');
  await pressButton('Save result');
  expect(loadLabHistory(services)).toEqual([]);

  await pressButton('Save as entered');

  expect(loadLabHistory(services)[0]?.values).toMatchObject([{ value: 4.2, unit: 'g/L' }]);
});

test('a suggested lab prefills its range, which a change of unit removes', async () => {
  addResult('2026-06-09', buildLabValue('TBIL', 14, { refLow: 3, refHigh: 21 }), 'City Hospital');
  await renderApp(services, '/lab/new');
  await pressButton('Use City Hospital');
  expect(screen.getByText('Range 3–21')).toBeOnTheScreen();

  await pressButton(/^Total bilirubin unit/);
  await pressControl('radio', 'mg/dL');

  expect(screen.queryByText('Range 3–21')).toBeNull();
});

test('Add another starts from the lab and range just entered, without its values', async () => {
  await renderApp(services, '/records');
  await pressButton('Add lab result');
  await typeText('Lab', 'City Hospital');
  await typeText('ALT value', '44');
  await pressButton('ALT: Add range');
  await typeText('ALT high limit (U/L)', '40');
  await pressButton('Save result');

  await pressButton('Add another');

  expect(screen.getByLabelText('Lab')).toHaveDisplayValue('City Hospital');
  expect(screen.getByText('Range up to 40')).toBeOnTheScreen();
  expect(screen.getByLabelText('ALT value')).toHaveDisplayValue('');
});

test('an edit shows in the detail', async () => {
  const id = addResult('2026-12-14', buildLabValue('ALT', 34, { refLow: 7, refHigh: 40 }));
  await renderApp(services, `/lab/${id}`);

  await pressButton('Edit result');
  await typeText('ALT value', '44');
  await pressButton('Save result');

  expect(screen.getByRole('button', { name: 'ALT, Range 7–40, 44 U/L ↑' })).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  await renderApp(services, '/lab/new');
  await typeText('ALT value', '44');
  services.sqlite.isWriteFailing = true;

  await pressButton('Save result');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('ALT value')).toHaveDisplayValue('44');
});

test('deleting the only result returns to the empty list', async () => {
  addResult('2026-12-14', buildLabValue('ALT', 44));
  await renderApp(services, '/records');

  await pressButton('14 Dec 2026, 1 value');
  await pressButton('Delete result');
  await pressButton('Delete');

  expect(screen.getByText('No lab results yet')).toBeOnTheScreen();
});
