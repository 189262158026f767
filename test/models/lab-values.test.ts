import { createFormatter } from '@/models/formatter';
import type { LabValue, Marker } from '@/models/lab-result';
import {
  formatLabValue,
  formatLabValueWithUnit,
  formatReferenceRange,
  getRangeArrow,
} from '@/models/lab-value-format';
import {
  createEmptyMarkerDraft,
  createStoredMarkerDraft,
  setDraftBelowDetection,
  type MarkerDraft,
} from '@/models/marker-draft';
import { buildMarkerSeries } from '@/models/marker-series';
import { convertValue, getBaseUnit } from '@/models/markers';
import { createTypedDraft } from '@/models/numeric-draft';
import { resolveMarkerDraft, type ResolvedMarkerDraft } from '@/models/resolve-marker-draft';

import { BRITISH_LOCALE } from '../fakes/fake-device';
import {
  BELOW_DETECTION,
  britishFormatter as formatter,
  buildLabResult,
  buildLabValue,
} from '../support/record-builders';

function resolveText(
  marker: Marker,
  text: string,
  overrides: Partial<MarkerDraft> = {},
): ResolvedMarkerDraft {
  const draft = { ...createEmptyMarkerDraft(getBaseUnit(marker)), value: createTypedDraft(text) };
  return resolveMarkerDraft(marker, { ...draft, ...overrides }, formatter);
}

function resolveRange(low: string, high: string): ResolvedMarkerDraft {
  return resolveText('ALT', '30', {
    refLow: createTypedDraft(low),
    refHigh: createTypedDraft(high),
  });
}

function listSeriesValues(marker: Marker, ...values: LabValue[]): [string, number[]][] {
  const results = values.map((value, index) => buildLabResult(`202${index}-01-01`, [value]));
  return buildMarkerSeries(results, marker).map(({ unit, points }) => [
    unit,
    points.map(({ value }) => value),
  ]);
}

describe('lab values rule 1: units', () => {
  test.each<[Marker, number, string, number]>([
    ['HBV_DNA', 3, 'log IU/mL', 1000],
    ['ALT', 0.7, 'µkat/L', 42],
    ['AST', 0.5, 'µkat/L', 30],
    ['GGT', 1.1, 'µkat/L', 66],
    ['TBIL', 1.1, 'mg/dL', 18.81],
    ['ALB', 4.2, 'g/dL', 42],
    ['AFP', 3.1, 'µg/L', 3.1],
  ])('%s %d %s converts exactly to the base unit and back', (marker, value, unit, expected) => {
    expect(convertValue(marker, value, unit, getBaseUnit(marker))).toBe(expected);
    expect(convertValue(marker, expected, getBaseUnit(marker), unit)).toBe(value);
  });

  test('a unit whose factor depends on the assay cannot be converted', () => {
    expect(() => convertValue('HBV_DNA', 5, 'copies/mL', 'IU/mL')).toThrow('no conversion');
  });

  test('a value is stored in the entered unit', () => {
    expect(resolveText('TBIL', '1.0', { unit: 'mg/dL' }).measurement).toMatchObject({
      value: 1,
      unit: 'mg/dL',
    });
  });

  test('a series converts values and ranges to the unit of the latest entry', () => {
    const [series] = buildMarkerSeries(
      [
        buildLabResult('2026-01-01', [buildLabValue('ALB', 4.4, { unit: 'g/dL' })]),
        buildLabResult('2025-01-01', [buildLabValue('ALB', 42, { refLow: 35, refHigh: 52 })]),
      ],
      'ALB',
    );
    expect(series?.unit).toBe('g/dL');
    expect(series?.points[0]).toMatchObject({ value: 4.2, refLow: 3.5, refHigh: 5.2 });
  });

  test('HBV DNA charts in IU/mL even when the latest entry is in log IU/mL', () => {
    const logValue = buildLabValue('HBV_DNA', 2, { unit: 'log IU/mL' });
    expect(listSeriesValues('HBV_DNA', logValue)).toEqual([['IU/mL', [100]]]);
  });

  test.each<[Marker, string]>([
    ['HBV_DNA', 'copies/mL'],
    ['AFP', 'IU/mL'],
  ])('%s in %s has a series of its own', (marker, unit) => {
    const values = [90, 500, 70].map((value) =>
      buildLabValue(marker, value, value === 500 ? { unit } : {}),
    );
    expect(listSeriesValues(marker, ...values)).toEqual([
      [getBaseUnit(marker), [90, 70]],
      [unit, [500]],
    ]);
  });

  test.each<[Marker, string, string, string, string]>([
    ['HBV_DNA', 'IU/mL', '1E10', '1.1E10', '10,000,000,000 IU/mL'],
    ['HBV_DNA', 'log IU/mL', '10', '2400', '10,000,000,000 IU/mL'],
    ['ALT', 'U/L', '5000', '5001', '5,000 U/L'],
    ['AST', 'µkat/L', '83', '84', '5,000 U/L'],
    ['AFP', 'µg/L', '100000', '100001', '100,000 ng/mL'],
  ])('%s in %s accepts %s and refuses %s', (marker, unit, accepted, refused, limitText) => {
    expect(resolveText(marker, accepted, { unit }).measurement).not.toBeNull();
    expect(resolveText(marker, refused, { unit }).valueError).toContain(limitText);
  });
});

describe('lab values rule 2: below detection', () => {
  test.each(['<20', '＜ 20', '<2.0E1', 'not detected', 'Target Not Detected', '未检出', '0'])(
    'HBV DNA typed as "%s" stores 0 with belowDetection',
    (text) => {
      expect(resolveText('HBV_DNA', text).measurement).toMatchObject({
        value: 0,
        belowDetection: true,
      });
    },
  );

  test('the toggle stores 0 with belowDetection, whatever was typed before', () => {
    expect(resolveText('HBV_DNA', '2400', BELOW_DETECTION).measurement).toMatchObject({
      value: 0,
      belowDetection: true,
      enteredText: null,
    });
  });

  test('turning the toggle off clears the text that had turned it on', () => {
    const draft = { ...createEmptyMarkerDraft('IU/mL'), value: createTypedDraft('<20') };
    expect(setDraftBelowDetection(draft, false).value.text).toBe('');
  });

  test('0 log IU/mL is a measurement', () => {
    const { measurement } = resolveText('HBV_DNA', '0', { unit: 'log IU/mL' });
    expect(measurement?.belowDetection).toBe(false);
  });

  test('another marker keeps the limit of a value such as <2', () => {
    expect(resolveText('AFP', '<2').measurement).toMatchObject({
      value: 2,
      comparator: '<',
      belowDetection: false,
    });
  });

  test('a value below detection gets no arrow', () => {
    expect(
      getRangeArrow(buildLabValue('HBV_DNA', 0, { ...BELOW_DETECTION, refLow: 20 })),
    ).toBeNull();
  });
});

describe('lab values rule 3: reference ranges', () => {
  test.each<[number, Partial<LabValue>, string | null]>([
    [7, { refLow: 7, refHigh: 40 }, null],
    [40, { refLow: 7, refHigh: 40 }, null],
    [40.1, { refLow: 7, refHigh: 40 }, '↑'],
    [6.9, { refLow: 7, refHigh: 40 }, '↓'],
    [41, { refHigh: 40 }, '↑'],
    [6, { refLow: 7 }, '↓'],
    [4000, {}, null],
    [40, { comparator: '>', refHigh: 40 }, '↑'],
    [30, { comparator: '>', refHigh: 40 }, null],
    [5, { comparator: '>', refLow: 7 }, null],
    [7, { comparator: '<', refLow: 7 }, '↓'],
    [8, { comparator: '<', refLow: 7 }, null],
    [50, { comparator: '<', refHigh: 40 }, null],
  ])('%d with %j gets the arrow %s', (value, fields, expected) => {
    expect(getRangeArrow(buildLabValue('ALT', value, fields))).toBe(expected);
  });

  test('a low limit above the high limit is rejected', () => {
    expect(resolveRange('40', '7').lowError).toBe('The low limit is above the high limit.');
  });

  test('a one-sided range can be typed as printed', () => {
    expect(resolveRange('', '<40').range).toEqual({ refLow: null, refHigh: 40 });
  });

  test('a comparator that points the wrong way is rejected', () => {
    expect(resolveRange('<40', '').lowError).toBeDefined();
  });

  test.each([
    [7, 40, '7–40'],
    [null, 7, 'up to 7'],
    [35, null, '35 or more'],
    [null, null, null],
  ])('the range %s to %s reads %s', (refLow, refHigh, expected) => {
    expect(formatReferenceRange({ refLow, refHigh }, formatter)).toBe(expected);
  });
});

describe('lab values rule 5: plausibility', () => {
  test.each<[Marker, string, string]>([
    ['ALB', '4.2', 'g/L'],
    ['ALB', '42', 'g/dL'],
    ['TBIL', '0.8', 'µmol/L'],
    ['ALT', '44', 'µkat/L'],
    ['HBV_DNA', '3.4', 'IU/mL'],
    ['HBV_DNA', '<1.7E8', 'IU/mL'],
  ])('%s %s %s prompts a check and can be saved', (marker, text, unit) => {
    const { warning, measurement } = resolveText(marker, text, { unit });
    expect(warning).toContain(`${text} ${unit}`);
    expect(measurement).not.toBeNull();
  });

  test('a plausible value far outside its reference range prompts nothing', () => {
    expect(resolveText('ALT', '900', { refHigh: createTypedDraft('40') }).warning).toBeUndefined();
  });
});

describe('typed text', () => {
  test.each<[Marker, string, string]>([
    ['AFP', '3.0', '3.0 ng/mL'],
    ['AFP', '３，０', '3.0 ng/mL'],
    ['AFP', '1,250.50', '1,250.50 ng/mL'],
    ['HBV_DNA', '1,250,000', '1,250,000 IU/mL'],
    ['HBV_DNA', '2.40E3', '2,400 IU/mL'],
    ['HBV_DNA', '>1.7E8', '>1.7E8 IU/mL'],
    ['HBV_DNA', '>1.7×10⁸', '>1.7×10⁸ IU/mL'],
    ['HBV_DNA', ' ＜ 20 ', '<20 IU/mL'],
    ['HBV_DNA', 'not detected', 'Below detection'],
    ['HBV_DNA', '0', 'Below detection'],
    ['HBV_DNA', '低于检测下限', 'Below detection'],
    ['HBV_DNA', '低于检测限', 'Below detection'],
    ['HBV_DNA', 'Neg', 'Below detection'],
    ['HBV_DNA', '<LOD', 'Below detection'],
    ['HBV_DNA', '< LLOQ', '<LLOQ'],
    ['ALT', '44↑', '44 U/L'],
    ['ALT', '44 H', '44 U/L'],
    ['AFP', '3.0 L', '3.0 ng/mL'],
    ['AFP', '>1210 ↑', '>1210 ng/mL'],
  ])('%s typed as "%s" is listed as %s', (marker, text, expected) => {
    const { measurement } = resolveText(marker, text);
    expect(measurement && formatLabValueWithUnit(measurement, formatter)).toBe(expected);
  });

  test('trailing zeros follow the decimal separator of the region', () => {
    const locale = { ...BRITISH_LOCALE, decimalSeparator: ',', groupingSeparator: '.' };
    const labValue = buildLabValue('AFP', 1250, { enteredText: '1250.0' });
    expect(formatLabValue(labValue, createFormatter(locale))).toBe('1.250,0');
  });

  test('ambiguous text is refused until a reading is chosen', () => {
    expect(resolveText('HBV_DNA', '120,000').valueError).toBe('Choose which number you mean.');
  });

  test.each(['44 U/L', '44 mL', '44 g/dL', '3.1l', 'H', '↑'])('"%s" is refused', (text) => {
    expect(resolveText('ALT', text).valueError).toContain('without its unit');
  });

  test.each(['≤20', '≥ 1.7E8', '<=20', '＞＝5'])('"%s" is refused for its sign', (text) => {
    expect(resolveText('HBV_DNA', text).valueError).toContain('≤ and ≥');
  });

  test('the limit applies to the chosen reading', () => {
    const value = { text: '20,000', chosenValue: 20_000 };
    expect(resolveText('ALT', '', { value }).valueError).toContain('5,000 U/L');
  });

  test.each<[Marker, string, string | undefined]>([
    ['HBV_DNA', '2.4E3', 'Saved as 2,400 IU/mL'],
    ['HBV_DNA', '<20', 'Saved as below detection (<20 IU/mL)'],
    ['TBIL', '14,2', 'Saved as 14.2 µmol/L'],
    ['HBV_DNA', '<LLOQ', 'Saved as below detection (<LLOQ)'],
    ['ALT', '44↑', 'Saved as 44 U/L. Arrows come from the range.'],
    ['AFP', '3.0', undefined],
    ['ALT', '44', undefined],
  ])('%s typed as "%s" echoes %s', (marker, text, expected) => {
    expect(resolveText(marker, text).echo).toBe(expected);
  });

  test.each<Partial<LabValue>>([
    { value: 2400, enteredText: '2.4E3' },
    { value: 1.7e8, comparator: '>', enteredText: '>1.7E8' },
    { value: 1.234, enteredText: '1.234', unit: 'log IU/mL', refHigh: 1.301 },
    { ...BELOW_DETECTION, comparator: '<', enteredText: '<20' },
    { ...BELOW_DETECTION, comparator: '<', enteredText: '<LLOQ' },
    BELOW_DETECTION,
  ])('editing and saving %j changes nothing', (fields) => {
    const labValue = buildLabValue('HBV_DNA', 0, fields);
    const draft = createStoredMarkerDraft(labValue, formatter);
    const { measurement, range } = resolveMarkerDraft('HBV_DNA', draft, formatter);
    expect({ id: 'value', labResultId: 'result', ...measurement, ...range }).toEqual(labValue);
  });
});
