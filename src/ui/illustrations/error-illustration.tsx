import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

export function ErrorIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tint="neutral">
      <Rect x={56} y={42} width={84} height={112} rx={14} fill={colors.raised} />
      <Path
        d="M74 70H122M74 90H122M74 110H98"
        stroke={colors.skipped}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Circle cx={136} cy={140} r={28} fill={colors.late} />
      <Path
        d="M136 126V142M136 153V153.5"
        stroke={colors.onStatus}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
