import type { DoseState } from '@/models/dose';
import type { IconName } from '@/ui/components/icon';
import type { Tint } from '@/ui/tokens/colors';

export const DOSE_STATE_STYLES: Record<DoseState, { icon: IconName; tint: Tint }> = {
  pending: { icon: 'pending', tint: 'neutral' },
  taken: { icon: 'done', tint: 'primary' },
  late: { icon: 'late', tint: 'caution' },
  skipped: { icon: 'skip', tint: 'neutral' },
  missed: { icon: 'missed', tint: 'error' },
};
