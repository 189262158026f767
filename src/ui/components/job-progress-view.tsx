import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobProgress } from '@/models/job-progress';
import { SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Button } from './button';
import { ProgressBar } from './progress-bar';

interface Props {
  progress: JobProgress;
  /** Omit it for a step that cannot be cancelled. */
  onCancel?: () => void;
}

export function JobProgressView({ progress, onCancel }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="label" color="textMuted" align="center">
        {progress.label}
      </AppText>
      <ProgressBar {...progress} />
      {onCancel && <Button label="Cancel" variant="neutral" onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
});
