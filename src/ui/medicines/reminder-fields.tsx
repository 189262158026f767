import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOLLOW_UP_MINUTE_OPTIONS } from '@/models/medicine';
import { AppText } from '@/ui/components/app-text';
import { ChipChoice } from '@/ui/components/chip';
import { ListGroup } from '@/ui/components/list-group';
import { ToggleRow } from '@/ui/components/toggle-row';
import { SPACING } from '@/ui/tokens/layout';

const FOLLOW_UP_OPTIONS = FOLLOW_UP_MINUTE_OPTIONS.map((minutes) => ({
  value: minutes,
  label: minutes === 0 ? 'Off' : String(minutes),
  spokenLabel: minutes === 0 ? 'No follow-up' : `${minutes} minutes`,
}));

interface Props {
  remindersOn: boolean;
  followUpMinutes: number;
  onRemindersChange: (remindersOn: boolean) => void;
  onFollowUpChange: (followUpMinutes: number) => void;
}

export function ReminderFields(props: Props): ReactElement {
  return (
    <ListGroup>
      <ToggleRow title="Reminders" isOn={props.remindersOn} onChange={props.onRemindersChange} />
      {props.remindersOn && (
        <View style={styles.followUp}>
          <AppText variant="caption" color="textMuted">
            If not marked, remind me again after (minutes)
          </AppText>
          <ChipChoice
            label="Follow-up reminder"
            options={FOLLOW_UP_OPTIONS}
            value={props.followUpMinutes}
            onChange={props.onFollowUpChange}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  followUp: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
