import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';

export interface IllustratedMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** An illustration above a centred heading and message. The parent aligns and spaces them. */
export function IllustratedMessage(props: IllustratedMessageProps): ReactElement {
  const { illustration, title, message } = props;
  return (
    <>
      {illustration}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 320 },
});
