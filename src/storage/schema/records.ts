import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { ATTACHMENT_MIME_TYPES, ATTACHMENT_OWNER_TYPES } from '@/models/attachment';
import { IMAGING_TYPES } from '@/models/imaging-exam';
import { COMPARATORS, MARKERS } from '@/models/lab-result';

export const labResults = sqliteTable(
  'lab_results',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    labName: text('lab_name'),
    notes: text('notes'),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('lab_results_date').on(table.date, table.createdAt)],
);

export const labValues = sqliteTable(
  'lab_values',
  {
    id: text('id').primaryKey(),
    labResultId: text('lab_result_id')
      .notNull()
      .references(() => labResults.id, { onDelete: 'cascade' }),
    marker: text('marker', { enum: MARKERS }).notNull(),
    value: real('value').notNull(),
    unit: text('unit').notNull(),
    belowDetection: integer('below_detection', { mode: 'boolean' }).notNull(),
    comparator: text('comparator', { enum: COMPARATORS }),
    enteredText: text('entered_text'),
    refLow: real('ref_low'),
    refHigh: real('ref_high'),
  },
  (table) => [uniqueIndex('lab_values_result_marker').on(table.labResultId, table.marker)],
);

export const imagingExams = sqliteTable(
  'imaging_exams',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    type: text('type', { enum: IMAGING_TYPES }).notNull(),
    findings: text('findings').notNull(),
    stiffnessKpa: real('stiffness_kpa'),
    capDbm: integer('cap_dbm'),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('imaging_exams_date').on(table.date, table.createdAt)],
);

export const attachments = sqliteTable(
  'attachments',
  {
    id: text('id').primaryKey(),
    fileUri: text('file_uri').notNull(),
    thumbnailUri: text('thumbnail_uri'),
    mime: text('mime', { enum: ATTACHMENT_MIME_TYPES }).notNull(),
    sizeBytes: integer('size_bytes').notNull(),
    width: integer('width'),
    height: integer('height'),
    originalName: text('original_name'),
    takenAt: integer('taken_at').notNull(),
    ownerType: text('owner_type', { enum: ATTACHMENT_OWNER_TYPES }).notNull(),
    ownerId: text('owner_id'),
    caption: text('caption'),
  },
  (table) => [index('attachments_owner').on(table.ownerId)],
);
