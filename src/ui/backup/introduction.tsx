import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IllustratedMessage,
  type IllustratedMessageProps,
} from '@/ui/components/illustrated-message';
import { SPACING } from '@/ui/tokens/layout';

/** Leaves room for the cards below the introduction. */
export const INTRODUCTION_ILLUSTRATION_SIZE = 124;

/** The illustration, heading and one sentence at the top of a screen. */
export function Introduction(props: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IllustratedMessage {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
