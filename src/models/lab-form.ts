import { z } from 'zod';

import { createEntryDateSchema, createTextSchema, trimToNull } from './entry-fields';
import type { Formatter } from './formatter';
import { createPrefillLookup } from './lab-prefill';
import { MARKERS, type LabResult, type LabResultInput, type Marker } from './lab-result';
import type { LocalDate } from './local-date';
import {
  applyPrefill,
  createEmptyMarkerDraft,
  createStoredMarkerDraft,
  markerDraftSchema,
  type MarkerDraft,
} from './marker-draft';
import { getBaseUnit } from './markers';
import { resolveMarkerDraft, type ResolvedMarkerDraft } from './resolve-marker-draft';

const MAX_LAB_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 2000;

export const NO_VALUE_MESSAGE = 'Enter at least one value.';

export type MarkerDrafts = Record<Marker, MarkerDraft>;

function mapMarkers<Value>(getValue: (marker: Marker) => Value): Record<Marker, Value> {
  const entries = MARKERS.map((marker) => [marker, getValue(marker)]);
  return Object.fromEntries(entries) as Record<Marker, Value>;
}

/** The shape of the form's state, valid or not. */
export const labFormShape = z.object({
  date: z.string(),
  labName: z.string(),
  notes: z.string(),
  markers: z.object(mapMarkers(() => markerDraftSchema)),
  /** Documents added in the form. Saving links them to the result. */
  attachmentIds: z.array(z.string()),
});

export type LabFormValues = z.infer<typeof labFormShape>;

function resolveMarkers(markers: MarkerDrafts, formatter: Formatter): ResolvedMarkerDraft[] {
  return MARKERS.map((marker) => resolveMarkerDraft(marker, markers[marker], formatter));
}

function findMarkersError(markers: MarkerDrafts, formatter: Formatter): string | undefined {
  const resolved = resolveMarkers(markers, formatter);
  const firstError = resolved
    .map(({ valueError, lowError, highError }) => valueError ?? lowError ?? highError)
    .find(Boolean);
  const hasValue = resolved.some(({ measurement }) => measurement !== null);
  return firstError ?? (hasValue ? undefined : NO_VALUE_MESSAGE);
}

export function createLabFormSchema(
  today: LocalDate,
  formatter: Formatter,
): z.ZodType<LabFormValues> {
  return labFormShape.extend({
    date: createEntryDateSchema(today),
    labName: createTextSchema(MAX_LAB_NAME_LENGTH),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    markers: labFormShape.shape.markers.superRefine((markers, context) => {
      const message = findMarkersError(markers, formatter);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });
}

/** Returns the markers with the units and ranges of the form's lab. See `applyPrefill`. */
export function prefillMarkers(
  { labName, date, markers }: Pick<LabFormValues, 'labName' | 'date' | 'markers'>,
  history: readonly LabResult[],
  formatter: Formatter,
): MarkerDrafts {
  const getPrefill = createPrefillLookup(history, labName, date);
  return mapMarkers((marker) => applyPrefill(markers[marker], getPrefill(marker), formatter));
}

/** Returns the form of a stored result, or of a new one when `source` has no values. */
export function createLabFormValues(
  source: Pick<LabResult, 'date' | 'labName' | 'notes' | 'values'>,
  history: readonly LabResult[],
  formatter: Formatter,
): LabFormValues {
  const { date } = source;
  const labName = source.labName ?? '';
  const storedMarkers = mapMarkers((marker) => {
    const labValue = source.values.find((value) => value.marker === marker);
    return labValue
      ? createStoredMarkerDraft(labValue, formatter)
      : createEmptyMarkerDraft(getBaseUnit(marker));
  });
  const markers = prefillMarkers({ labName, date, markers: storedMarkers }, history, formatter);
  return { date, labName, notes: source.notes ?? '', markers, attachmentIds: [] };
}

export function listLabWarnings({ markers }: LabFormValues, formatter: Formatter): string[] {
  return resolveMarkers(markers, formatter).flatMap(({ warning }) => warning ?? []);
}

/** `form` must have passed `createLabFormSchema`. A marker without a value is left out. */
export function toLabResultInput(form: LabFormValues, formatter: Formatter): LabResultInput {
  return {
    date: form.date,
    labName: trimToNull(form.labName),
    notes: trimToNull(form.notes),
    values: resolveMarkers(form.markers, formatter).flatMap(({ measurement, range }) =>
      measurement ? [{ ...measurement, ...range }] : [],
    ),
  };
}
