import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import type { DoseUnit } from '@/models/medicine';
import { useColors } from '@/ui/theme';
import { TINTS, type Tint } from '@/ui/tokens/colors';
import { RADII } from '@/ui/tokens/layout';

const TINTS_BY_UNIT: Record<DoseUnit, Tint> = {
  tablet: 'info',
  mg: 'info',
  capsule: 'accent',
  ml: 'primary',
};

/** A drawn tablet, capsule or drop on a tinted tile. */
export const MedicineGlyph = memo(function MedicineGlyph({
  unit,
}: {
  unit: DoseUnit;
}): ReactElement {
  const colors = useColors();
  const { background, foreground } = TINTS[TINTS_BY_UNIT[unit]];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Svg width={28} height={28} viewBox="0 0 28 28">
        <G stroke={colors[foreground]} strokeWidth={1.4} strokeLinecap="round" fill={colors.card}>
          {unit === 'capsule' && (
            <>
              <Path d="M10.1 10.1L5.9 14.3A5.5 5.5 0 0 0 13.7 22.1L17.9 17.9Z" />
              <Path
                d="M10.1 10.1L14.3 5.9A5.5 5.5 0 0 1 22.1 13.7L17.9 17.9Z"
                fill={colors.accent}
              />
            </>
          )}
          {unit === 'ml' && (
            <>
              <Path d="M14 3.5C18 8.5 21.5 12.5 21.5 17A7.5 7.5 0 0 1 6.5 17C6.5 12.5 10 8.5 14 3.5Z" />
              <Path d="M10.3 17.2A3.8 3.8 0 0 0 13.6 20.8" fill="none" />
            </>
          )}
          {(unit === 'tablet' || unit === 'mg') && (
            <>
              <Path d="M3.5 12V16A10.5 6.5 0 0 0 24.5 16V12Z" fill={colors.infoContainer} />
              <Ellipse cx={14} cy={12} rx={10.5} ry={6.5} />
              <Path d="M8.5 14.5L19.5 9.5" />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
});
