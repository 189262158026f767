import { formatPercent, type Adherence } from '@/models/adherence';
import type { Formatter } from '@/models/formatter';

/** `81 of 87 doses` */
export function formatDoseRatio(
  { takenCount, finalCount }: Adherence,
  formatter: Formatter,
): string {
  return `${formatter.formatNumber(takenCount)} of ${formatter.formatCount(finalCount, 'dose')}`;
}

export function describeAdherence(adherence: Adherence, formatter: Formatter): string {
  if (adherence.percent === null) return 'Adherence: no doses recorded';
  return `Adherence ${formatPercent(adherence)}, ${formatDoseRatio(adherence, formatter)}`;
}
