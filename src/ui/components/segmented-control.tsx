import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/ui/theme';
import { CARD_SHADOW, MIN_TARGET_SIZE, RADII, SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** The spoken label, where `label` is an abbreviation. */
  spokenLabel?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.fill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE + 2, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: CARD_SHADOW },
}));
