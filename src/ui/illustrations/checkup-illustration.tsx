import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

const BADGE_PATHS = {
  add: 'M142 131v22M131 142h22',
  done: 'M130 143l9 9l16-18',
  deleted: 'M133 133l18 18M151 133l-18 18',
};

export function CheckupIllustration({ badge }: { badge: keyof typeof BADGE_PATHS }): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame>
      <Rect x={46} y={52} width={104} height={98} rx={16} fill={colors.raised} />
      <Path d="M46 82V68a16 16 0 0 1 16-16h72a16 16 0 0 1 16 16v14Z" fill={colors.taken} />
      <Path d="M72 44V60M124 44V60" stroke={colors.text} strokeWidth={7} strokeLinecap="round" />
      <Path
        d="M66 103h6M95 103h6M124 103h6M66 128h6M95 128h6"
        stroke={colors.skipped}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle cx={142} cy={142} r={26} fill={colors.primary} />
      <Path
        d={BADGE_PATHS[badge]}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </IllustrationFrame>
  );
}
