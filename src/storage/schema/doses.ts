import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { DOSE_STATES } from '@/models/dose';
import { DOSE_UNITS } from '@/models/medicine';

import { medicines } from './medicines';

export const doses = sqliteTable(
  'doses',
  {
    id: text('id').primaryKey(),
    medicineId: text('medicine_id')
      .notNull()
      .references(() => medicines.id),
    plannedDate: text('planned_date').notNull(),
    plannedTime: text('planned_time').notNull(),
    doseDate: text('dose_date').notNull(),
    scheduledAt: integer('scheduled_at').notNull(),
    state: text('state', { enum: DOSE_STATES }).notNull(),
    takenAt: integer('taken_at'),
    recordedAt: integer('recorded_at'),
    snoozedUntil: integer('snoozed_until'),
    medicineName: text('medicine_name').notNull(),
    doseAmount: real('dose_amount').notNull(),
    doseUnit: text('dose_unit', { enum: DOSE_UNITS }).notNull(),
    notificationIds: text('notification_ids', { mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [
    uniqueIndex('doses_identity').on(table.medicineId, table.plannedDate, table.plannedTime),
    index('doses_date').on(table.doseDate),
    index('doses_medicine_state_date').on(table.medicineId, table.state, table.doseDate),
    index('doses_pending')
      .on(table.scheduledAt)
      .where(sql`state = 'pending'`),
  ],
);

/**
 * The number of doses in each state, with one row for each day that has doses. Triggers on `doses`
 * maintain it (see the `dose_day_triggers` migration); application code only reads it.
 */
export const doseDays = sqliteTable(
  'dose_days',
  {
    date: text('date').primaryKey(),
    pending: integer('pending').notNull(),
    taken: integer('taken').notNull(),
    late: integer('late').notNull(),
    skipped: integer('skipped').notNull(),
    missed: integer('missed').notNull(),
  },
  (table) => [
    index('dose_days_unmet')
      .on(table.date)
      .where(sql`pending = 0 and skipped + missed > 0`),
    index('dose_days_met')
      .on(table.date)
      .where(sql`pending + skipped + missed = 0`),
  ],
);
