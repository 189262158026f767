import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/ui/tokens/layout';

import type { LaunchOptions } from '../preview/launch-options';
import type { PreviewHandle } from '../preview/preview-handle';
import { ClockCard } from './clock-card';
import { FailureCard } from './failure-card';
import { LaunchCard } from './launch-card';
import { NotificationCard } from './notification-card';
import { PermissionCard } from './permission-card';

interface Props {
  preview: PreviewHandle;
  onRelaunch: (options: LaunchOptions) => void;
}

export function ControlPanel({ preview, onRelaunch }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.columns}>
      <View style={styles.column}>
        <ClockCard preview={preview} />
        <NotificationCard preview={preview} />
      </View>
      <View style={styles.column}>
        <LaunchCard onRelaunch={onRelaunch} />
        <PermissionCard preview={preview} />
        <FailureCard preview={preview} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flexGrow: 1, flexBasis: 340, gap: SPACING.md },
});
