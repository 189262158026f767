import { z } from 'zod';

export const MAX_DAY_BOUNDARY_HOUR = 6;
export const MAX_PATIENT_LABEL_LENGTH = 80;

export const settingsSchema = z.object({
  disclaimerAccepted: z.boolean().default(false),
  dayBoundaryHour: z.number().int().min(0).max(MAX_DAY_BOUNDARY_HOUR).default(0),
  reminderSound: z.boolean().default(true),
  namesInReminders: z.boolean().default(false),
  patientLabel: z.string().max(MAX_PATIENT_LABEL_LENGTH).nullable().default(null),
  /** When a back-up was last exported, in epoch milliseconds. */
  lastBackupAt: z.number().nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
