import type { LocalDate } from './local-date';

export const IMAGING_TYPES = ['ultrasound', 'elastography', 'CT', 'MRI', 'other'] as const;
export type ImagingType = (typeof IMAGING_TYPES)[number];

export const IMAGING_TYPE_LABELS: Record<ImagingType, string> = {
  ultrasound: 'Ultrasound',
  elastography: 'Elastography',
  CT: 'CT',
  MRI: 'MRI',
  other: 'Other',
};

export interface ImagingExam {
  id: string;
  date: LocalDate;
  type: ImagingType;
  findings: string;
  /** Elastography only. */
  stiffnessKpa: number | null;
  /** Elastography only. */
  capDbm: number | null;
  createdAt: number;
}
