import type { ImagingType } from '@/models/imaging-exam';
import type { IconName } from '@/ui/components/icon';

export const IMAGING_ICONS: Record<ImagingType, IconName> = {
  ultrasound: 'ultrasound',
  elastography: 'elastography',
  CT: 'ct',
  MRI: 'mri',
  other: 'image',
};

export const ENTRY_STYLES = {
  lab: { icon: 'lab', tint: 'primary' },
  imaging: { icon: 'ultrasound', tint: 'info' },
} as const;
