import { z } from 'zod';

import { collapseWhitespace } from './collapse-whitespace';
import { MAX_PATIENT_LABEL_LENGTH } from './settings';

/** Validates the typed label and converts it to the setting. A blank label is null. */
export const patientLabelFormSchema = z.object({
  patientLabel: z
    .string()
    .transform(collapseWhitespace)
    .pipe(
      z
        .string()
        .max(MAX_PATIENT_LABEL_LENGTH, `Use at most ${MAX_PATIENT_LABEL_LENGTH} characters.`),
    )
    .transform((label) => label || null),
});
