import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { addDaysToDate, type LocalDate } from '@/models/local-date';
import { saveImagingExam } from '@/services/imaging-exams';
import { saveLabResult } from '@/services/lab-results';

import { importFiles } from '../support/import-files';
import {
  buildImagingInput,
  buildLabResult,
  buildLabValue,
  buildPdf,
} from '../support/record-builders';
import { createOnboardedServices, renderApp, settleApp } from '../support/render-app';
import type { TestServices } from '../support/test-services';

const FIRST_PAGE_SIZE = 60;
const RECORD_COUNT = 70;

function countListItems(): number {
  return screen.UNSAFE_getByType(FlatList).props.data.length;
}

beforeEach(() => {
  jest.useRealTimers();
});

test.each<[string, (services: TestServices, date: LocalDate) => unknown]>([
  [
    'lab',
    (services, date) => saveLabResult(services, buildLabResult(date, [buildLabValue('ALT', 30)])),
  ],
  ['imaging', (services, date) => saveImagingExam(services, buildImagingInput({ date }))],
  ['documents', (services) => importFiles(services, [buildPdf()])],
])('the %s list loads further rows at its end', async (segment, addRecord) => {
  const services = await createOnboardedServices();
  for (let index = 0; index < RECORD_COUNT; index += 1) {
    await addRecord(services, addDaysToDate('2026-01-01', index));
  }
  await renderApp(services, `/records?segment=${segment}`);
  expect(countListItems()).toBe(FIRST_PAGE_SIZE);

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await settleApp();

  expect(countListItems()).toBe(RECORD_COUNT);
});
