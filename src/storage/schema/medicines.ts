import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LocalTime } from '@/models/local-date';
import { DOSE_UNITS } from '@/models/medicine';

export const medicines = sqliteTable('medicines', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  doseAmount: real('dose_amount').notNull(),
  doseUnit: text('dose_unit', { enum: DOSE_UNITS }).notNull(),
  times: text('times', { mode: 'json' }).$type<LocalTime[]>().notNull(),
  weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
  startDate: text('start_date').notNull(),
  endDate: text('end_date'),
  remindersOn: integer('reminders_on', { mode: 'boolean' }).notNull(),
  followUpMinutes: integer('follow_up_minutes').notNull(),
  paused: integer('paused', { mode: 'boolean' }).notNull(),
  notes: text('notes'),
  createdAt: integer('created_at').notNull(),
  lastGeneratedDate: text('last_generated_date').notNull(),
  deletedAt: integer('deleted_at'),
});

export const medicinePauses = sqliteTable(
  'medicine_pauses',
  {
    id: text('id').primaryKey(),
    medicineId: text('medicine_id')
      .notNull()
      .references(() => medicines.id),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at'),
  },
  (table) => [index('medicine_pauses_medicine').on(table.medicineId)],
);
