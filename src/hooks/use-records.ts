import type { UseQueryResult } from '@tanstack/react-query';

import type { ImagingExam } from '@/models/imaging-exam';
import type { LabResult } from '@/models/lab-result';
import type { DocumentDetail, WithAttachments } from '@/models/record-views';
import { loadDocument } from '@/services/attachments';
import { loadImagingExam } from '@/services/imaging-exams';
import { loadLabHistory, loadLabResult } from '@/services/lab-results';

import { useDataQuery } from './use-data-query';

interface LabFormData {
  /** The result with the requested id, or null. */
  result: LabResult | null;
  history: LabResult[];
}

export function useLabFormData(resultId = ''): UseQueryResult<LabFormData> {
  return useDataQuery(['records', 'labFormData', resultId], (services) => ({
    result: loadLabResult(services, resultId),
    history: loadLabHistory(services),
  }));
}

export function useImagingExam(id: string): UseQueryResult<WithAttachments<ImagingExam> | null> {
  return useDataQuery(['records', 'imagingExam', id], (services) => loadImagingExam(services, id));
}

export function useDocument(id: string): UseQueryResult<DocumentDetail | null> {
  return useDataQuery(['records', 'document', id], (services) => loadDocument(services, id));
}
