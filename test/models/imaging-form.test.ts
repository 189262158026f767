import {
  createImagingFormSchema,
  createImagingFormValues,
  listImagingWarnings,
  toImagingExamInput,
  type ImagingFormValues,
} from '@/models/imaging-form';
import { createTypedDraft } from '@/models/numeric-draft';

import { britishFormatter as formatter, buildImagingInput } from '../support/record-builders';

function createForm(stiffness: string, cap: string): ImagingFormValues {
  return {
    ...createImagingFormValues(buildImagingInput({ type: 'elastography' }), formatter),
    stiffness: createTypedDraft(stiffness),
    cap: createTypedDraft(cap),
  };
}

function getFirstError(form: ImagingFormValues): string | undefined {
  return createImagingFormSchema('2027-01-21').safeParse(form).error?.issues[0]?.message;
}

test.each([
  ['1.5', '100', 0],
  ['75', '400', 0],
  ['1.4', '', 1],
  ['', '401', 1],
  ['76', '99', 2],
])(
  'lab values rule 5: stiffness "%s" and CAP "%s" prompt %d checks and can be saved',
  (stiffness, cap, warningCount) => {
    const form = createForm(stiffness, cap);
    expect(listImagingWarnings(form, formatter)).toHaveLength(warningCount);
    expect(getFirstError(form)).toBeUndefined();
  },
);

test.each([
  ['6.4 kPa', '', 'Enter one number, without its unit.'],
  ['6.400', '', 'Choose which number you mean.'],
  ['', '23.1', 'Enter a whole number.'],
  ['10000', '', 'The most that can be saved is 9999.'],
])('stiffness "%s" and CAP "%s" are refused with "%s"', (stiffness, cap, expected) => {
  expect(getFirstError(createForm(stiffness, cap))).toBe(expected);
});

test('a blank measurement is stored as null, never 0', () => {
  expect(toImagingExamInput(createForm('6,4', ' '))).toMatchObject({
    stiffnessKpa: 6.4,
    capDbm: null,
  });
});

test('only an elastography stores measurements', () => {
  expect(toImagingExamInput({ ...createForm('6.4', '231'), type: 'MRI' })).toMatchObject({
    stiffnessKpa: null,
    capDbm: null,
  });
});
