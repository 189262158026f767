import type { LabResult, LabResultInput, Marker } from '@/models/lab-result';
import { buildReadingSeries, type MarkerReading } from '@/models/marker-series';
import type { LabOverview, WithAttachments } from '@/models/record-views';
import { listEntryAttachments, unlinkEntryAttachments } from '@/storage/attachment-repository';
import {
  deleteLabResultRow,
  findLabResult,
  listLabSummaries,
  listReadings,
  listRecentLabResults,
  upsertLabResult,
} from '@/storage/lab-repository';

import { addEntryAttachments, linkStagedAttachments } from './attachments';
import { commitWrite } from './changes';
import type { Services } from './services';

const TILE_MARKERS: Marker[] = ['HBV_DNA', 'ALT', 'AST', 'AFP', 'TBIL', 'ALB', 'GGT'];
const SPARKLINE_READING_COUNT = 8;
const PREFILL_RESULT_COUNT = 150;

export function loadLabOverview(services: Services, limit?: number): LabOverview {
  const database = services.getDatabase();
  return {
    recentSeries: TILE_MARKERS.flatMap((marker) => {
      const readings = listReadings(database, marker, SPARKLINE_READING_COUNT);
      return buildReadingSeries(readings, marker).slice(0, 1);
    }),
    results: addEntryAttachments(database, listLabSummaries(database, limit)),
  };
}

/** Returns the results that the form takes lab names, units and ranges from, newest first. */
export function loadLabHistory(services: Services): LabResult[] {
  return listRecentLabResults(services.getDatabase(), PREFILL_RESULT_COUNT);
}

/** Returns the values of `marker`, newest first. */
export function loadMarkerReadings(services: Services, marker: Marker): MarkerReading[] {
  return listReadings(services.getDatabase(), marker);
}

export function loadLabResult(services: Services, id: string): WithAttachments<LabResult> | null {
  const database = services.getDatabase();
  const result = findLabResult(database, id);
  return result ? { ...result, attachments: listEntryAttachments(database, [id]) } : null;
}

/** Replaces the result `existingId`, or adds one. Returns its id. */
export function saveLabResult(
  services: Services,
  input: LabResultInput,
  { existingId, attachmentIds = [] }: { existingId?: string; attachmentIds?: string[] } = {},
): string {
  return commitWrite(services, 'records', (database) => {
    const id = existingId ?? services.crypto.createUuid();
    upsertLabResult(database, {
      ...input,
      id,
      createdAt: findLabResult(database, id)?.createdAt ?? services.clock.getTime(),
      values: input.values.map((value) => ({
        ...value,
        id: services.crypto.createUuid(),
        labResultId: id,
      })),
    });
    linkStagedAttachments(database, attachmentIds, { type: 'lab', id });
    return id;
  });
}

/** Deletes the result. Its attachments stay, unlinked. */
export function deleteLabResult(services: Services, id: string): void {
  commitWrite(services, 'records', (database) => {
    unlinkEntryAttachments(database, id);
    deleteLabResultRow(database, id);
  });
}
