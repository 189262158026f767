import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/components/app-text';
import { SPACING } from '@/ui/tokens/layout';

/** Leaves room for the cards below the introduction. */
export const INTRODUCTION_ILLUSTRATION_SIZE = 124;

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** The illustration, heading and one sentence at the top of a screen. */
export function Introduction({ illustration, title, message }: Props): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 320 },
});
