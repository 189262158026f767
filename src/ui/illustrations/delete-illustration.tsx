import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

/** A bin with its lid lifted and a sheet going in. */
export function DeleteIllustration({ size }: { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame size={size} tint="error">
      <G transform="rotate(12 116 90)">
        <Rect x={94} y={62} width={40} height={54} rx={7} fill={colors.raised} />
        <Path d="M104 75H124" stroke={colors.skipped} strokeWidth={5} strokeLinecap="round" />
      </G>
      <Path
        d="M60 90H140L133 152A13 13 0 0 1 120 164H80A13 13 0 0 1 67 152Z"
        fill={colors.missed}
      />
      <Path
        d="M83 109L85 145M100 109V145M117 109L115 145"
        stroke={colors.errorContainer}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <G transform="rotate(-27 54 84)">
        <Path
          d="M85 68V60H113V68"
          fill="none"
          stroke={colors.error}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Rect x={52} y={68} width={94} height={15} rx={7.5} fill={colors.error} />
      </G>
    </IllustrationFrame>
  );
}
