import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

export function ImagingIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tint="info">
      <Rect x={40} y={50} width={120} height={90} rx={14} fill={colors.raised} />
      <Path d="M92 64H108L140 112A66 66 0 0 1 60 112Z" fill={colors.info} />
      <Path
        d="M89 86A24 24 0 0 0 111 86M78 104A44 44 0 0 0 122 104"
        stroke={colors.infoContainer}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M100 144V156M80 157H120"
        stroke={colors.info}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
