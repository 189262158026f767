import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Shown below the action. */
  children?: ReactNode;
}

/** Fills the free space of a screen and centres its content in it. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  message: { maxWidth: 290 },
  action: { marginTop: SPACING.md },
});
