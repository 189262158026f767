import { z } from 'zod';

import type { Attachment } from './attachment';
import { imagingFormShape } from './imaging-form';
import { labFormShape } from './lab-form';

export type AttachmentSource = 'camera' | 'library' | 'file';

/** Where picked files go. It is stored while a picker is open, so it is parsed on the way back. */
export const importTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('documents') }),
  z.object({
    kind: z.literal('entry'),
    entry: z.object({ type: z.enum(['lab', 'imaging']), id: z.string() }),
  }),
  z.object({ kind: z.literal('labForm'), values: labFormShape }),
  z.object({ kind: z.literal('imagingForm'), values: imagingFormShape }),
]);

export type ImportTarget = z.infer<typeof importTargetSchema>;

export interface ImportFailure {
  fileName: string | null;
  /** The cause, in the user's words. */
  message: string;
}

export interface ImportReport {
  attachments: Attachment[];
  failures: ImportFailure[];
}
