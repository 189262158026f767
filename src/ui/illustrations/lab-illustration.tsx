import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

export function LabIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Rect x={36} y={56} width={104} height={88} rx={14} fill={colors.raised} />
      <Path
        d="M54 78L76 104L96 110L118 122"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      <Circle cx={54} cy={78} r={6} fill={colors.primary} />
      <Circle cx={76} cy={104} r={6} fill={colors.primary} />
      <Path d="M126 84H158V146A16 16 0 0 1 126 146Z" fill={colors.accentContainer} />
      <Path d="M126 116H158V146A16 16 0 0 1 126 146Z" fill={colors.accent} />
      <Rect x={121} y={72} width={42} height={18} rx={6} fill={colors.primary} />
    </IllustrationFrame>
  );
}
