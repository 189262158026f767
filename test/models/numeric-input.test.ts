import * as fc from 'fast-check';

import { createFormatter } from '@/models/formatter';
import {
  createStoredDraft,
  createTypedDraft,
  getDraftEcho,
  resolveDraft,
} from '@/models/numeric-draft';
import { parseNumericInput } from '@/models/numeric-input';

import { BRITISH_LOCALE } from '../fakes/fake-device';

const british = createFormatter(BRITISH_LOCALE);
const german = createFormatter({
  ...BRITISH_LOCALE,
  decimalSeparator: ',',
  groupingSeparator: '.',
});

test.each([
  ['0.5', 0.5],
  ['0,5', 0.5],
  ['.5', 0.5],
  ['5.', 5],
  [' 44 ', 44],
  ['007', 7],
  ['0', 0],
  ['0.125', 0.125],
  ['0,125', 0.125],
  ['1234.567', 1234.567],
  ['2.50', 2.5],
  ['20000', 20000],
  ['20 000', 20000],
  ['20\u00A0000', 20000],
  ['20\u202F000', 20000],
  ["20'000", 20000],
  ['1,250,000', 1250000],
  ['1.250.000', 1250000],
  ['12,50,000', 1250000],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1 234,567', 1234.567],
  ['２０．５', 20.5],
  ['２，５', 2.5],
  ['3。5', 3.5],
  ['2.4E3', 2400],
  ['2,4e3', 2400],
  ['1.00E+09', 1e9],
  ['1.234E5', 123400],
  ['5e-2', 0.05],
  ['3.2×10^4', 32000],
  ['3.2×10⁴', 32000],
  ['3.2 x 10^4', 32000],
  ['3.2*10^4', 32000],
  ['3.2x10E4', 32000],
  ['10^3', 1000],
  ['10³', 1000],
  ['10E3', 10000],
  ['1.1E2', 110],
])('%j is %d', (text, value) => {
  expect(parseNumericInput(text)).toEqual({ kind: 'value', value });
});

test.each([
  ['<20', 20, '<'],
  ['< 20', 20, '<'],
  ['＜２０', 20, '<'],
  ['>1.7E8', 1.7e8, '>'],
  ['<1.00E+02', 100, '<'],
])('%j is %d with the comparator %s', (text, value, comparator) => {
  expect(parseNumericInput(text)).toEqual({ kind: 'value', value, comparator });
});

test.each([
  ['20,000', [20, 20000]],
  ['2.500', [2.5, 2500]],
  ['120,000', [120, 120000]],
])('%j is ambiguous', (text, candidates) => {
  expect(parseNumericInput(text)).toEqual({ kind: 'ambiguous', candidates });
});

test.each(['', '   ', '\u3000', '\u00A0\t'])('%j is empty', (text) => {
  expect(parseNumericInput(text)).toEqual({ kind: 'empty' });
});

test.each([
  '12abc',
  '-3',
  '1..2',
  '.',
  '<',
  'e5',
  '1e',
  '1,2,3',
  '1 2',
  '12,34.5',
  '1.234.5',
  '3.2×104',
  '2^3',
  '1/2',
  '½',
  '0x10',
  'Infinity',
  '1e999',
  '<<5',
  '7-40',
  '1'.repeat(100),
])('%j is invalid', (text) => {
  expect(parseNumericInput(text)).toEqual({ kind: 'invalid' });
});

test('an ambiguous draft resolves to the chosen reading', () => {
  expect(resolveDraft({ text: '120,000', chosenValue: 120000 })).toEqual({
    kind: 'value',
    value: 120000,
  });
});

test('a choice that is not a reading of the text is ignored', () => {
  expect(resolveDraft({ text: '120,000', chosenValue: 20 }).kind).toBe('ambiguous');
});

test.each([
  ['2.4E3', '2,400'],
  ['0,5', '0.5'],
  ['44', null],
  ['0.5', null],
  ['abc', null],
])('%j is echoed as %j', (text, expectedEcho) => {
  expect(getDraftEcho(createTypedDraft(text), british)).toBe(expectedEcho);
});

test.each([british, german])('a stored number reopens as itself', (formatter) => {
  const valueArbitrary = fc.integer({ min: 0, max: 1e9 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(valueArbitrary, (value) => {
      expect(resolveDraft(createStoredDraft(value, formatter))).toEqual({ kind: 'value', value });
    }),
    { seed: 1, numRuns: 300 },
  );
});
