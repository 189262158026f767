import { addDaysToDate, toInstant, type LocalDate } from '@/models/local-date';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { checkups } from '@/storage/schema/checkups';
import { imagingExams, labResults, labValues } from '@/storage/schema/records';

import { getSampleId } from './sample-id';
import type { Scenario } from './scenario';

/** Inserts the lab results, imaging examinations and check-ups of `scenario`. */
export function insertRecords(database: Database, scenario: Scenario, today: LocalDate): void {
  function getDates(daysAgo: number): { date: LocalDate; createdAt: number } {
    const date = addDaysToDate(today, -daysAgo);
    return { date, createdAt: toInstant(date, '17:00') };
  }

  const resultRows = scenario.labResults.map(({ daysAgo, labName, notes }, index) => ({
    id: getSampleId('lab', index),
    ...getDates(daysAgo),
    labName,
    notes,
  }));
  const valueRows = scenario.labResults
    .flatMap(({ values }, index) =>
      values.map((value) => ({ ...value, labResultId: getSampleId('lab', index) })),
    )
    .map((value, index) => ({
      id: getSampleId('labValue', index),
      belowDetection: false,
      ...value,
    }));
  const examRows = scenario.imagingExams.map(({ daysAgo, ...exam }, index) => ({
    id: getSampleId('imaging', index),
    ...getDates(daysAgo),
    ...exam,
  }));
  const checkupRows = scenario.checkups.map(({ dueInDays, isDone, ...checkup }, index) => {
    const dueDate = addDaysToDate(today, dueInDays);
    const id = getSampleId('checkup', index);
    return { id, ...checkup, dueDate, doneDate: isDone ? dueDate : null, notificationIds: [] };
  });

  insertRows(database, labResults, resultRows);
  insertRows(database, labValues, valueRows);
  insertRows(database, imagingExams, examRows);
  insertRows(database, checkups, checkupRows);
}
