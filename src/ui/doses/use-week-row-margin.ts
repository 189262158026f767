import { useWindowDimensions } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE } from '@/ui/tokens/layout';

/**
 * Returns the horizontal margin, zero or negative, with which a row of seven days inside the
 * screen's gutters and `padding` keeps full-size touch targets on a narrow phone.
 */
export function useWeekRowMargin(padding: number): number {
  const availableWidth = useWindowDimensions().width - 2 * (GUTTER + padding);
  return Math.min(0, (availableWidth - 7 * MIN_TARGET_SIZE) / 2);
}
