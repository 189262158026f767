import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { IllustrationFrame } from './illustration-frame';
import { SPROUT_SHAPES } from './sprout-shapes';

export function SproutIllustration({ size }: { size?: number }): ReactElement {
  return (
    <IllustrationFrame size={size}>
      {SPROUT_SHAPES.map(({ path, fill = 'none', ...strokeProps }) => (
        <Path key={path} d={path} fill={fill} strokeLinecap="round" {...strokeProps} />
      ))}
    </IllustrationFrame>
  );
}
