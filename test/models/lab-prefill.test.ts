import {
  createLabFormSchema,
  createLabFormValues,
  prefillMarkers,
  toLabResultInput,
  type LabFormValues,
} from '@/models/lab-form';
import { suggestLabNames } from '@/models/lab-prefill';
import type { LabValueInput } from '@/models/lab-result';
import {
  setDraftRange,
  setDraftUnit,
  setDraftValue,
  type MarkerDraft,
} from '@/models/marker-draft';
import { createTypedDraft } from '@/models/numeric-draft';

import {
  britishFormatter as formatter,
  buildLabResult,
  buildLabValue,
} from '../support/record-builders';

const TODAY = '2027-01-21';
const CITY = { labName: 'City Hospital' };
const LATEST_CITY_RESULT = buildLabResult(
  '2026-12-14',
  [buildLabValue('TBIL', 14, { refLow: 3, refHigh: 21 })],
  CITY,
);
const HISTORY = [
  LATEST_CITY_RESULT,
  buildLabResult('2025-12-12', [buildLabValue('TBIL', 1, { unit: 'mg/dL', refHigh: 1.2 })], {
    labName: 'Riverside Lab',
  }),
  buildLabResult(
    '2019-03-04',
    [
      buildLabValue('TBIL', 12, { refLow: 5, refHigh: 17 }),
      buildLabValue('ALT', 9, { refHigh: 40 }),
    ],
    CITY,
  ),
];

function createForm(labName: string | null, date = TODAY): LabFormValues {
  return createLabFormValues({ date, labName, notes: null, values: [] }, HISTORY, formatter);
}

/** Applies a change as the form does, followed by the prefill. */
function changeForm(form: LabFormValues, changes: Partial<LabFormValues>): LabFormValues {
  const changedForm = { ...form, ...changes };
  return { ...changedForm, markers: prefillMarkers(changedForm, HISTORY, formatter) };
}

function changeBilirubin(
  form: LabFormValues,
  update: (draft: MarkerDraft) => MarkerDraft,
): LabFormValues {
  return changeForm(form, { markers: { ...form.markers, TBIL: update(form.markers.TBIL) } });
}

function typeBilirubin(form: LabFormValues): LabFormValues {
  return changeBilirubin(form, (draft) => setDraftValue(draft, createTypedDraft('10')));
}

function chooseUnit(form: LabFormValues, unit: string): LabFormValues {
  return changeBilirubin(form, (draft) => setDraftUnit(draft, unit));
}

function getSavedBilirubin(form: LabFormValues): LabValueInput | undefined {
  return toLabResultInput(typeBilirubin(form), formatter).values[0];
}

const NO_RANGE = { refLow: null, refHigh: null };

describe('lab values rule 4: prefill', () => {
  test('a new result takes the unit and range that its lab last used', () => {
    expect(getSavedBilirubin(createForm(' riverside  LAB'))).toMatchObject({
      unit: 'mg/dL',
      refLow: null,
      refHigh: 1.2,
    });
  });

  test('a marker that the latest result lacks is prefilled from an earlier one', () => {
    expect(createForm('City Hospital').markers.ALT.refHigh.text).toBe('40');
  });

  test('an old sheet takes the range that the lab used nearest to its date', () => {
    const form = createForm('City Hospital', '2019-09-01');
    expect(getSavedBilirubin(form)).toMatchObject({ refLow: 5, refHigh: 17 });
  });

  test.each([null, 'New Clinic'])('the lab %s gets no range', (labName) => {
    expect(getSavedBilirubin(createForm(labName))).toMatchObject(NO_RANGE);
  });

  test('changing to an unknown lab removes the range of the previous lab', () => {
    const form = changeForm(createForm('City Hospital'), { labName: 'New Clinic' });
    expect(getSavedBilirubin(form)).toMatchObject(NO_RANGE);
  });

  test('changing the unit removes a prefilled range', () => {
    const form = chooseUnit(createForm('City Hospital'), 'mg/dL');
    expect(getSavedBilirubin(form)).toMatchObject({ unit: 'mg/dL', ...NO_RANGE });
  });

  test('changing the unit removes a prefilled range of which one limit was edited', () => {
    const form = changeBilirubin(createForm('City Hospital'), (draft) =>
      setDraftRange(draft, { refHigh: createTypedDraft('20') }),
    );
    expect(getSavedBilirubin(chooseUnit(form, 'mg/dL'))).toMatchObject(NO_RANGE);
  });

  test('changing the unit of a saved value removes its range', () => {
    const form = createLabFormValues(LATEST_CITY_RESULT, HISTORY, formatter);
    expect(getSavedBilirubin(chooseUnit(form, 'mg/dL'))).toMatchObject(NO_RANGE);
  });

  test('changing the unit back restores the prefilled range', () => {
    const form = chooseUnit(chooseUnit(createForm('City Hospital'), 'mg/dL'), 'µmol/L');
    expect(getSavedBilirubin(form)).toMatchObject({ refLow: 3, refHigh: 21 });
  });

  test('a range typed from the sheet stays when the unit is corrected', () => {
    const form = changeBilirubin(createForm(null), (draft) =>
      setDraftRange(draft, { refHigh: createTypedDraft('1.2') }),
    );
    expect(getSavedBilirubin(chooseUnit(form, 'mg/dL'))?.refHigh).toBe(1.2);
  });

  test('choosing the lab after typing a value changes neither its unit nor adds a foreign range', () => {
    const form = changeForm(typeBilirubin(createForm(null)), { labName: 'Riverside Lab' });
    expect(getSavedBilirubin(form)).toMatchObject({ unit: 'µmol/L', ...NO_RANGE });
  });

  test('renaming the lab of a saved result keeps its range', () => {
    const form = createLabFormValues(LATEST_CITY_RESULT, HISTORY, formatter);
    expect(getSavedBilirubin(changeForm(form, { labName: 'New Clinic' }))?.refHigh).toBe(21);
  });
});

describe('lab name suggestions', () => {
  test.each([
    ['', ['City Hospital', 'Riverside Lab']],
    ['riv', ['Riverside Lab']],
    ['city hospital', []],
  ])('"%s" suggests %j', (text, expected) => {
    expect(suggestLabNames(HISTORY, text)).toEqual(expected);
  });
});

describe('validation', () => {
  function getFirstError(form: LabFormValues): string | undefined {
    return createLabFormSchema(TODAY, formatter).safeParse(form).error?.issues[0]?.message;
  }

  test('prefilled ranges alone are not a result', () => {
    expect(getFirstError(createForm('City Hospital'))).toBe('Enter at least one value.');
  });

  test('a future date is rejected', () => {
    const form = typeBilirubin(createForm(null, '2027-01-22'));
    expect(getFirstError(form)).toBe('The date cannot be in the future.');
  });
});
