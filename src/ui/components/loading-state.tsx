import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/ui/theme';
import { DURATIONS_MS, SPACING } from '@/ui/tokens/layout';

/** Shows its spinner after a delay, so that the usual instant load does not flash one. */
export function LoadingState(): ReactElement {
  const colors = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), DURATIONS_MS.slow);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
});
