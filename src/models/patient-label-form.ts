import { z } from 'zod';

import { collapseWhitespace } from './collapse-whitespace';
import { createTextSchema } from './entry-fields';
import { MAX_PATIENT_LABEL_LENGTH } from './settings';

export const patientLabelSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(createTextSchema(MAX_PATIENT_LABEL_LENGTH));
