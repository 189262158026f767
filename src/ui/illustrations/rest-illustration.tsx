import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { IllustrationFrame } from './illustration-frame';

/** A calendar page with a leaf, a pause sign or a tick: a day on which no dose is due. */
export function RestIllustration({ sign }: { sign: 'leaf' | 'pause' | 'tick' }): ReactElement {
  const colors = useColors();
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <IllustrationFrame size={132} tint={sign === 'pause' ? 'info' : 'primary'}>
      <Rect x={48} y={52} width={104} height={104} rx={18} fill={colors.raised} />
      <Path d="M48 80V70A18 18 0 0 1 66 52H134A18 18 0 0 1 152 70V80Z" fill={colors.taken} />
      <Path d="M76 43V60M124 43V60" stroke={colors.accent} strokeWidth={9} {...stroke} />
      {sign === 'leaf' && (
        <>
          <Path d="M81 135C76 110 94 97 122 97C124 124 107 141 81 135Z" fill={colors.taken} />
          <Path d="M77 140L108 111" stroke={colors.primaryContainer} strokeWidth={3} {...stroke} />
        </>
      )}
      {sign === 'pause' && (
        <Path d="M88 102V132M112 102V132" stroke={colors.info} strokeWidth={11} {...stroke} />
      )}
      {sign === 'tick' && (
        <Path d="M80 118L94 132L121 103" stroke={colors.taken} strokeWidth={10} {...stroke} />
      )}
    </IllustrationFrame>
  );
}
