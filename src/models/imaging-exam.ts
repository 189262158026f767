import type { Formatter } from './formatter';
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

/** The fields that the imaging form sets. */
export type ImagingExamInput = Omit<ImagingExam, 'id' | 'createdAt'>;

export const STIFFNESS_UNIT = 'kPa';
export const CAP_UNIT = 'dB/m';

/** `6.4 kPa` */
export function formatStiffness(stiffnessKpa: number, formatter: Formatter): string {
  return `${formatter.formatNumber(stiffnessKpa)} ${STIFFNESS_UNIT}`;
}

/** `231 dB/m` */
function formatCap(capDbm: number, formatter: Formatter): string {
  return `${formatter.formatNumber(capDbm)} ${CAP_UNIT}`;
}

/** `6.4 kPa · CAP 231 dB/m`, or either part alone. Empty without a measurement. */
export function formatMeasurements(
  { stiffnessKpa, capDbm }: Pick<ImagingExam, 'stiffnessKpa' | 'capDbm'>,
  formatter: Formatter,
): string {
  return [
    stiffnessKpa !== null && formatStiffness(stiffnessKpa, formatter),
    capDbm !== null && `CAP ${formatCap(capDbm, formatter)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
