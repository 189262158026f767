import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/ui/tokens/layout';

/** The padding and spacing of a screen's content. A virtualized list applies it itself. */
export const { screenContent: SCREEN_CONTENT_STYLE } = StyleSheet.create({
  screenContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});

export interface ScreenBodyProps {
  /** Pass false when the content scrolls itself. It then gets no padding either. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScreenBody({
  isScrollable = true,
  scrollRef,
  children,
}: ScreenBodyProps): ReactElement {
  if (!isScrollable) return <View style={styles.body}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
