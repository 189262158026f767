import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

export function DocumentsIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tint="accent">
      <Rect
        x={46}
        y={48}
        width={76}
        height={100}
        rx={12}
        fill={colors.accent}
        transform="rotate(-10 84 98)"
      />
      <Rect x={62} y={42} width={78} height={104} rx={12} fill={colors.raised} />
      <Path
        d="M78 66H124M78 84H124M78 102H100"
        stroke={colors.skipped}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={122} y={110} width={24} height={16} rx={5} fill={colors.primary} />
      <Rect x={104} y={118} width={60} height={44} rx={12} fill={colors.primary} />
      <Circle cx={134} cy={140} r={10} stroke={colors.onPrimary} strokeWidth={5} fill="none" />
    </IllustrationFrame>
  );
}
