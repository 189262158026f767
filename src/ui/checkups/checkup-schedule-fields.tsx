import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckupFormApi } from '@/hooks/use-checkup-form';
import { useReminderStatus } from '@/hooks/use-reminder-status';
import { useFormatter, useSession } from '@/hooks/use-session';
import { MAX_LEAD_DAYS, MAX_REPEAT_MONTHS } from '@/models/checkup';
import { formatLeadDays, formatReminderDates, formatRepeatMonths } from '@/models/checkup-text';
import { AppText } from '@/ui/components/app-text';
import { Banner } from '@/ui/components/banner';
import { Card } from '@/ui/components/card';
import { ListGroup } from '@/ui/components/list-group';
import { ToggleRow } from '@/ui/components/toggle-row';
import { SPACING } from '@/ui/tokens/layout';

import { CountPicker } from './count-picker';

const LEAD_DAY_PRESETS = [0, 3, 7, 14, 30];
const REPEAT_MONTH_PRESETS = [1, 3, 6, 12, 24];
const DEFAULT_REPEAT_MONTHS = 6;

/** The lead days and the repeat interval of a check-up that is not done yet. */
export function CheckupScheduleFields({ form }: { form: CheckupFormApi }): ReactElement {
  const formatter = useFormatter();
  const now = useSession((state) => state.now);
  const { isKnown, isPermitted } = useReminderStatus();
  const dueDate = useStore(form.store, (state) => state.values.dueDate);
  return (
    <>
      <form.Field name="leadDays">
        {({ state: { value: leadDays }, handleChange }) => (
          <Card>
            <CountPicker
              label="Days of notice"
              description={`Remind me ${formatLeadDays(leadDays, formatter)}`}
              unit="day"
              value={leadDays}
              minimum={0}
              maximum={MAX_LEAD_DAYS}
              presets={LEAD_DAY_PRESETS}
              onChange={handleChange}
            />
            {isPermitted && dueDate !== null && (
              <AppText variant="caption" color="textMuted">
                {formatReminderDates({ dueDate, leadDays }, now, formatter)}
              </AppText>
            )}
            {isKnown && !isPermitted && (
              <Banner
                icon="remindersOff"
                message="Reminders are off on this phone"
                onPress={() => router.push('/reminders')}
              />
            )}
          </Card>
        )}
      </form.Field>
      <form.Field name="repeatMonths">
        {({ state: { value: repeatMonths }, handleChange }) => (
          <ListGroup>
            <ToggleRow
              title="Repeats"
              isOn={repeatMonths !== null}
              onChange={(isOn) => handleChange(isOn ? DEFAULT_REPEAT_MONTHS : null)}
            />
            {repeatMonths !== null && (
              <View style={styles.interval}>
                <CountPicker
                  label="Months between check-ups"
                  description={`Due ${formatRepeatMonths(repeatMonths)}`}
                  unit="month"
                  value={repeatMonths}
                  minimum={1}
                  maximum={MAX_REPEAT_MONTHS}
                  presets={REPEAT_MONTH_PRESETS}
                  onChange={handleChange}
                />
                <AppText variant="caption" color="textMuted">
                  When you mark this one done, Jadewell offers to plan the next.
                </AppText>
              </View>
            )}
          </ListGroup>
        )}
      </form.Field>
    </>
  );
}

const styles = StyleSheet.create({
  interval: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
