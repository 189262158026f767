import { useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, useColors } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/ui/tokens/typography';

interface Props extends TextInputProps {
  'aria-label': string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The bare text input. Put it in a `Field` for a visible label and an error. */
export function TextBox({ isInvalid, style, onFocus, onBlur, ...inputProps }: Props): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      autoComplete="off"
      maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      // On iOS this colours the cursor; on Android it would also fill the selection opaquely.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.fieldOutline,
    borderRadius: RADII.field,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
