import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReminderProblem } from '@/models/reminder-problem';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { Icon, type IconName } from '@/ui/components/icon';
import { TINTS, type Tint } from '@/ui/tokens/colors';
import { SPACING } from '@/ui/tokens/layout';

interface StatusContent {
  icon: IconName;
  tint: Tint;
  title: string;
  message: string;
  actionLabel?: string;
}

const CONTENT_BY_STATUS: Record<ReminderProblem | 'working', StatusContent> = {
  working: {
    icon: 'reminder',
    tint: 'primary',
    title: 'Reminders are on',
    message: 'This phone allows Jadewell to notify you at the times you set.',
  },
  permissionUndetermined: {
    icon: 'remindersOff',
    tint: 'caution',
    title: 'Reminders are off',
    message: 'Jadewell needs your permission to remind you of doses and check-ups.',
    actionLabel: 'Allow notifications',
  },
  permissionDenied: {
    icon: 'remindersOff',
    tint: 'caution',
    title: 'Reminders are off',
    message: 'This phone blocks notifications from Jadewell. Allow them in the system settings.',
    actionLabel: 'Open system settings',
  },
  syncFailed: {
    icon: 'error',
    tint: 'error',
    title: 'Some reminders are not scheduled',
    message: 'Scheduling them failed. Your medicines and check-ups are safe.',
    actionLabel: 'Retry',
  },
  inexactAlarms: {
    icon: 'alarm',
    tint: 'caution',
    title: 'Reminders may arrive late',
    message: 'This phone can delay them until you allow “Alarms & reminders” for Jadewell.',
    actionLabel: 'Allow exact alarms',
  },
};

interface Props {
  status: ReminderProblem | 'working';
  onFix?: () => void;
}

export function ReminderStatusCard({ status, onFix }: Props): ReactElement {
  const { icon, tint, title, message, actionLabel } = CONTENT_BY_STATUS[status];
  const { foreground } = TINTS[tint];
  return (
    <Card tint={tint}>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Icon name={icon} size={22} color={foreground} />
          <AppText role="heading" variant="headline" color={foreground} style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText>{message}</AppText>
      </View>
      {actionLabel ? <Button label={actionLabel} size="medium" onPress={onFix} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
