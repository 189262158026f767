import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface Props {
  title: string;
  /** Names the buttons: "Previous month", "Next month". */
  unit: 'day' | 'month' | 'year';
  hasPrevious: boolean;
  hasNext: boolean;
  onShift: (offset: -1 | 1) => void;
}

export function PeriodPager({ title, unit, hasPrevious, hasNext, onShift }: Props): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="back"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="headline"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon="forward"
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
