import type { Attachment, DatedAttachment } from './attachment';
import type { LabResultSummary } from './lab-result';
import type { MarkerSeries } from './marker-series';

export type WithAttachments<Entry> = Entry & { attachments: Attachment[] };

export interface LabOverview {
  /** For each marker that has a value, the recent part of the series with its latest value. */
  recentSeries: MarkerSeries[];
  /** Newest first. */
  results: WithAttachments<LabResultSummary>[];
}

export interface DocumentDetail {
  document: DatedAttachment;
  /** The documents of the same entry in the order added, this one included. */
  siblingIds: string[];
}
