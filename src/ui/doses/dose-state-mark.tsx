import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { FinalDoseState } from '@/models/dose';
import { useColors } from '@/ui/theme';

const GLYPH_PATHS: Record<FinalDoseState, string> = {
  taken: 'M8.6 14.4L12.3 18L19.4 10.2',
  late: 'M14 7.5V14.5H19',
  skipped: 'M9 14H19',
  missed: 'M10 10L18 18M18 10L10 18',
};

interface Props {
  state: FinalDoseState;
  size?: number;
}

/** A filled disc whose glyph, not only its colour, tells the state. */
export function DoseStateMark({ state, size = 28 }: Props): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 28 28">
      <Circle cx={14} cy={14} r={14} fill={colors[state]} />
      <Path
        d={GLYPH_PATHS[state]}
        fill="none"
        stroke={state === 'taken' ? colors.onPrimary : colors.onStatus}
        strokeWidth={56 / size}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
