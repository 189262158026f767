import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import type { Option } from './segmented-control';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Set it, with the `radio` or `checkbox` role, on a chip that is a choice. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorName;
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  color = 'text',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const foreground = isSelected ? 'onPrimary' : color;
  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

/** Lays out chips in wrapping rows. */
export function ChipRow({
  style,
  ...viewProps
}: ViewProps & { children: ReactNode }): ReactElement {
  return <View style={[useStyles().row, style]} {...viewProps} />;
}

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among chips that share the row's width. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChipChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ChipRow role="radiogroup" aria-label={label} style={styles.choices}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          aria-label={option.spokenLabel ?? option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.choice}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.primary },
  choices: { gap: 6 },
  choice: { flexGrow: 1, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
}));
