import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/hooks/navigation';
import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { createStylesHook } from '@/ui/theme';
import { GUTTER, MIN_TARGET_SIZE, SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { ScreenBody, type ScreenBodyProps } from './screen-body';

interface Props extends ScreenBodyProps {
  title: string;
  /** `close` for a task such as an editor, `back` for a detail. */
  exit?: 'back' | 'close';
  /** One plain icon button at the end of the header. */
  action?: ReactNode;
  /** The main action. It stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
}

/** A screen pushed over the tabs. */
export function StackScreen({
  title,
  exit = 'back',
  action,
  footer,
  ...bodyProps
}: Props): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsLayoutNarrow();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <IconButton icon={exit} label={exit === 'back' ? 'Back' : 'Close'} onPress={goBack} />
        <AppText
          role="heading"
          variant="headline"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      <ScreenBody {...bodyProps} />
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, isNarrow && styles.dividedFooter]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TARGET_SIZE },
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.outline },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.canvas,
  },
}));
