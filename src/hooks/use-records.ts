import type { UseQueryResult } from '@tanstack/react-query';

import type { ImagingExam } from '@/models/imaging-exam';
import type { LabResult } from '@/models/lab-result';
import type { DocumentDetail, WithAttachments } from '@/models/record-views';
import { loadDocument } from '@/services/attachments';
import { loadImagingExam } from '@/services/imaging-exams';
import { loadLabHistory } from '@/services/lab-results';

import { useDataQuery } from './use-data-query';

export function useLabHistory(): UseQueryResult<LabResult[]> {
  return useDataQuery(['records', 'labHistory'], loadLabHistory);
}

export function useImagingExam(id: string): UseQueryResult<WithAttachments<ImagingExam> | null> {
  return useDataQuery(['records', 'imagingExam', id], (services) => loadImagingExam(services, id));
}

export function useDocument(id: string): UseQueryResult<DocumentDetail | null> {
  return useDataQuery(['records', 'document', id], (services) => loadDocument(services, id));
}
