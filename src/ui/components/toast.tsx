import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/ui/theme';
import { GUTTER, MIN_TARGET_SIZE, RADII, SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** Clears both the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

/** A toast covers the screen, so it grows less than other text. It is also announced. */
const MAX_TEXT_SCALE = 1.4;

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Ends a list of buttons, so that its last one can be scrolled out from under a toast. */
export function ToastSpacer(): ReactElement {
  return <View style={useStyles().spacer} />;
}

export function Toast({ message, isError = false, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.toast, isError && styles.error, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      {isError && <Icon name="error" color="canvas" />}
      <AppText
        color="canvas"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        numberOfLines={isError ? undefined : 2}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText color="canvas" maxFontSizeMultiplier={MAX_TEXT_SCALE} weight="bold">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.panel,
    backgroundColor: colors.text,
  },
  spacer: { height: MIN_TARGET_SIZE },
  error: { backgroundColor: colors.error },
  message: { flex: 1, marginVertical: 14 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
