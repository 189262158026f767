import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

const BADGE_GLYPHS = {
  export: 'M148 154V130M138 139L148 129L158 139',
  import: 'M148 130V154M138 145L148 155L158 145',
  done: 'M136 143L145 152L160 133',
};

interface Props {
  size?: number;
  /** Without a badge, the box is empty. */
  badge?: keyof typeof BADGE_GLYPHS;
}

/** An archive box with two sheets in it. */
export function BackupIllustration({ size, badge }: Props): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame size={size}>
      {badge && (
        <>
          <Rect
            x={94}
            y={44}
            width={46}
            height={60}
            rx={8}
            fill={colors.accent}
            transform="rotate(9 117 74)"
          />
          <G transform="rotate(-7 86 70)">
            <Rect x={60} y={36} width={54} height={68} rx={8} fill={colors.raised} />
            <Path
              d="M71 51H98M71 64H88"
              stroke={colors.skipped}
              strokeWidth={5}
              strokeLinecap="round"
            />
          </G>
        </>
      )}
      {!badge && (
        <Path
          d="M72 64L65 53M100 59V46M128 64L135 53"
          stroke={colors.skipped}
          strokeWidth={5}
          strokeLinecap="round"
        />
      )}
      <Rect x={51} y={90} width={98} height={66} rx={13} fill={colors.taken} />
      <Rect x={43} y={80} width={114} height={24} rx={9} fill={colors.primary} />
      <Path
        d="M87 121H113"
        stroke={colors.primaryContainer}
        strokeWidth={8}
        strokeLinecap="round"
      />
      {badge && (
        <>
          <Circle
            cx={148}
            cy={142}
            r={27}
            fill={colors.raised}
            stroke={colors.primaryContainer}
            strokeWidth={4}
          />
          <Path
            d={BADGE_GLYPHS[badge]}
            fill="none"
            stroke={colors.primary}
            strokeWidth={5.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
    </IllustrationFrame>
  );
}
