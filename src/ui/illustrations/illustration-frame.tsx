import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/ui/theme';
import { TINTS, type Tint } from '@/ui/tokens/colors';

/** On a short screen, and more so with large text, the picture leaves room for the words. */
const MAX_HEIGHT_FRACTION = 0.23;

interface Props {
  size?: number;
  tint?: Tint;
  /** SVG elements in a 200 × 200 view box. */
  children: ReactNode;
}

/** The tinted disc and accent dot behind every illustration. */
export function IllustrationFrame({ size = 168, tint = 'primary', children }: Props): ReactElement {
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const shownSize = Math.min(size, (MAX_HEIGHT_FRACTION * height) / Math.sqrt(fontScale));
  return (
    <View aria-hidden>
      <Svg width={shownSize} height={shownSize} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={92} fill={colors[TINTS[tint].background]} />
        <Circle cx={171} cy={38} r={19} fill={colors.accent} />
        {children}
      </Svg>
    </View>
  );
}
