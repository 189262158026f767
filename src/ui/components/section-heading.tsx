import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/ui/tokens/colors';
import { SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';

interface Props {
  title: string;
  color?: ColorName;
}

/** The heading above a card. It sits closer to its card than to the previous one. */
export function SectionHeading({ title, color = 'textMuted' }: Props): ReactElement {
  return (
    <AppText role="heading" variant="label" color={color} style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: -SPACING.xs, marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
