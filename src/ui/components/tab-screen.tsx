import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/ui/theme';
import { GUTTER, SPACING } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

import { AppText } from './app-text';
import { ScreenBody, type ScreenBodyProps } from './screen-body';

interface Props extends ScreenBodyProps {
  title: string;
  /** A short line above the title. */
  overline?: string;
  /** Raised icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays below the header while the content scrolls, such as a segmented control. */
  toolbar?: ReactNode;
}

export function TabScreen({
  title,
  overline,
  actions,
  toolbar,
  ...bodyProps
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          {overline ? (
            <AppText
              variant="caption"
              weight="semibold"
              color="primary"
              maxFontSizeMultiplier={COMPACT_MAX_SCALE}
            >
              {overline}
            </AppText>
          ) : null}
          <AppText role="heading" variant="display">
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <ScreenBody {...bodyProps} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  toolbar: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
}));
