import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

const BAR_HEIGHTS = [26, 44, 36, 62];

export function TrendsIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Rect x={40} y={54} width={120} height={98} rx={18} fill={colors.raised} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={56 + index * 24}
          y={134 - height}
          width={16}
          height={height}
          rx={6}
          fill={index === 2 ? colors.accent : colors.taken}
        />
      ))}
    </IllustrationFrame>
  );
}
