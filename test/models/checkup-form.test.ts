import {
  checkupFormSchema,
  createCheckupFormValues,
  type CheckupFormValues,
} from '@/models/checkup-form';

import { buildCheckup, buildCheckupInput } from '../support/checkup-builders';

function parseForm(overrides: Partial<CheckupFormValues>) {
  const values = createCheckupFormValues(buildCheckup({ items: [] }));
  return checkupFormSchema.safeParse({ ...values, ...overrides });
}

test('saving an unedited form keeps every field', () => {
  const input = buildCheckupInput({ items: ['ALT', '1,25-OH vitamin D', 'INR'], repeatMonths: 6 });
  const values = createCheckupFormValues(buildCheckup(input));
  expect(checkupFormSchema.parse(values)).toEqual({ ...input, doneDate: null });
});

test('the title loses stray whitespace', () => {
  expect(parseForm({ title: '  Blood \n tests ' }).data?.title).toBe('Blood tests');
});

test.each([
  ['INR, Platelets', ['INR', 'Platelets']],
  [' INR ,,Platelets;\n', ['INR', 'Platelets']],
  ['血常规，肾功能、INR', ['血常规', '肾功能', 'INR']],
  ['1,25-OH vitamin D', ['1,25-OH vitamin D']],
  ['INR, INR', ['INR']],
  ['INR, hbv  dna', ['HBV DNA', 'INR']],
  ['  ', []],
])('the other tests %j are stored as %j', (otherItems, expectedItems) => {
  expect(parseForm({ otherItems }).data?.items).toEqual(expectedItems);
});

test('a test that is both selected and typed is stored once', () => {
  expect(parseForm({ commonItems: ['ALT'], otherItems: 'alt' }).data?.items).toEqual(['ALT']);
});

test.each<[Partial<CheckupFormValues>, string]>([
  [{ title: ' ' }, 'Enter a title.'],
  [{ title: 'x'.repeat(61) }, 'Use at most 60 characters.'],
  [{ dueDate: null }, 'Choose the due date.'],
  [
    { otherItems: 'x'.repeat(61) },
    'Use at most 60 characters for each test, with commas between tests.',
  ],
])('%j is rejected with its cause', (overrides, expectedMessage) => {
  expect(parseForm(overrides).error?.issues.map(({ message }) => message)).toEqual([
    expectedMessage,
  ]);
});

test.each([{ leadDays: -1 }, { leadDays: 31 }, { repeatMonths: 0 }, { repeatMonths: 25 }])(
  '%j is out of range',
  (overrides) => {
    expect(parseForm(overrides).success).toBe(false);
  },
);
