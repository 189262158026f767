import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCheckupLists } from '@/hooks/use-checkups';
import { useMedicinesQuery } from '@/hooks/use-medicines-query';
import { useCalendarDate, useFormatter, useSettings } from '@/hooks/use-session';
import { needsReminders } from '@/models/notification-plan';
import type { NotificationText } from '@/models/notification-text';
import { createCheckupPreview, createDosePreview } from '@/models/reminder-preview';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { createStylesHook } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';

/** A dose reminder and a check-up reminder, worded with the current settings. */
export function ReminderPreview(): ReactElement {
  const styles = useStyles();
  const today = useCalendarDate();
  const options = { formatter: useFormatter(), namesInReminders: useSettings().namesInReminders };
  const medicine = useMedicinesQuery().data?.find(needsReminders);
  const checkup = useCheckupLists().data?.planned.find(({ dueDate }) => dueDate >= today);
  return (
    <View style={styles.preview}>
      <NotificationSample {...createDosePreview(medicine, today, options)} />
      <NotificationSample {...createCheckupPreview(checkup, today, options)} />
    </View>
  );
}

function NotificationSample({ title, body }: NotificationText): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`Example: ${title}. ${body}`} style={styles.notification}>
      <View style={styles.appIcon}>
        <Icon name="streak" size={18} color="onPrimary" />
      </View>
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  appIcon: { padding: SPACING.sm, borderRadius: 9, backgroundColor: colors.primary },
  texts: { flex: 1 },
}));
