import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/ui/tokens/layout';

import { Button } from './button';
import type { IconName } from './icon';
import { IllustratedMessage, type IllustratedMessageProps } from './illustrated-message';

interface Props extends IllustratedMessageProps {
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** Shown below the action. */
  children?: ReactNode;
}

/** Fills the free space of a screen and centres its content in it. */
export function EmptyState({ action, children, ...messageProps }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IllustratedMessage {...messageProps} />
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
  action: { marginTop: SPACING.md },
});
