import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { ImagingExam } from '@/models/imaging-exam';
import { MEASUREMENTS } from '@/models/imaging-form';
import { AppText } from '@/ui/components/app-text';
import { createStylesHook } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';

const MIN_TILE_WIDTH = 100;

/** Renders nothing for an exam without stiffness and CAP. */
export function MeasurementTiles({ exam }: { exam: ImagingExam }): ReactElement | null {
  const styles = useStyles();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const tiles = [
    { ...MEASUREMENTS.stiffness, value: exam.stiffnessKpa },
    { ...MEASUREMENTS.cap, value: exam.capDbm },
  ].flatMap(({ label, unit, value }) => (value === null ? [] : [{ label, unit, value }]));
  if (tiles.length === 0) return null;
  return (
    <View style={styles.row}>
      {tiles.map(({ label, unit, value }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="title">
            {formatter.formatNumber(value)}
            <AppText variant="caption" color="textMuted">{` ${unit}`}</AppText>
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
}));
