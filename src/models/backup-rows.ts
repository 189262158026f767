import { z } from 'zod';

import { ATTACHMENT_MIME_TYPES, ATTACHMENT_OWNER_TYPES } from './attachment';
import { DOSE_STATES } from './dose';
import { IMAGING_TYPES } from './imaging-exam';
import { COMPARATORS, MARKERS } from './lab-result';
import { isLocalDate, isLocalTime } from './local-date';
import { findUnit } from './markers';
import { DOSE_UNITS } from './medicine';

// These schemas check what the app's code relies on. They omit the editors' length and range
// limits, so that tightening a form never makes an existing archive unreadable.

/** The largest magnitude that a `Date` holds. */
const MAX_INSTANT = 8.64e15;

const id = z.string().min(1);
const date = z.string().refine(isLocalDate);
const time = z.string().refine(isLocalTime);
const instant = z.number().min(-MAX_INSTANT).max(MAX_INSTANT);
const quantity = z.number().finite().nonnegative();
const count = z.number().int().nonnegative();
const optionalText = z.string().nullable();
/** One path segment that needs no escaping in a URI. */
const fileName = z.string().regex(/^[\w-][\w.-]{0,199}$/);

export const medicineRowSchema = z.object({
  id,
  name: z.string().min(1),
  doseAmount: quantity,
  doseUnit: z.enum(DOSE_UNITS),
  times: z
    .array(time)
    .min(1)
    .refine((times) => new Set(times).size === times.length),
  weekdays: z.array(z.number().int().min(1).max(7)),
  startDate: date,
  endDate: date.nullable(),
  remindersOn: z.boolean(),
  followUpMinutes: count,
  paused: z.boolean(),
  notes: optionalText,
  createdAt: instant,
  lastGeneratedDate: date,
  deletedAt: instant.nullable(),
});

export const medicinePauseRowSchema = z.object({
  id,
  medicineId: id,
  startedAt: instant,
  endedAt: instant.nullable(),
});

export const doseRowSchema = z.object({
  id,
  medicineId: id,
  plannedDate: date,
  plannedTime: time,
  doseDate: date,
  scheduledAt: instant,
  state: z.enum(DOSE_STATES),
  takenAt: instant.nullable(),
  recordedAt: instant.nullable(),
  snoozedUntil: instant.nullable(),
  medicineName: z.string(),
  doseAmount: quantity,
  doseUnit: z.enum(DOSE_UNITS),
  notificationIds: z.array(z.string()),
});

export const labResultRowSchema = z.object({
  id,
  date,
  labName: optionalText,
  notes: optionalText,
  createdAt: instant,
});

export const labValueRowSchema = z
  .object({
    id,
    labResultId: id,
    marker: z.enum(MARKERS),
    value: quantity,
    unit: z.string(),
    belowDetection: z.boolean(),
    comparator: z.enum(COMPARATORS).nullable(),
    enteredText: optionalText,
    refLow: quantity.nullable(),
    refHigh: quantity.nullable(),
  })
  .refine(({ marker, unit }) => findUnit(marker, unit) !== undefined);

export const imagingExamRowSchema = z.object({
  id,
  date,
  type: z.enum(IMAGING_TYPES),
  findings: z.string(),
  stiffnessKpa: quantity.nullable(),
  capDbm: quantity.nullable(),
  createdAt: instant,
});

export const attachmentRowSchema = z.object({
  id,
  fileUri: fileName,
  thumbnailUri: fileName.nullable(),
  mime: z.enum(ATTACHMENT_MIME_TYPES),
  sizeBytes: quantity,
  width: quantity.nullable(),
  height: quantity.nullable(),
  originalName: optionalText,
  takenAt: instant,
  ownerType: z.enum(ATTACHMENT_OWNER_TYPES),
  ownerId: id.nullable(),
  caption: optionalText,
});

export const checkupRowSchema = z.object({
  id,
  title: z.string(),
  dueDate: date,
  items: z.array(z.string()),
  leadDays: count,
  repeatMonths: count.nullable(),
  doneDate: date.nullable(),
  notificationIds: z.array(z.string()),
});
