import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import { getCheckupState, needsAttention, type Checkup } from '@/models/checkup';
import { formatCheckupItems, formatLeadDays, formatRepeatMonths } from '@/models/checkup-text';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { createStylesHook } from '@/ui/theme';
import { SPACING } from '@/ui/tokens/layout';

import { CheckupSummary } from './checkup-summary';

interface Props {
  checkup: Checkup;
  onOpen?: () => void;
  onMarkDone: () => void;
}

/** A check-up that is not done yet. */
export function CheckupCard({ checkup, onOpen, onMarkDone }: Props): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useCalendarDate();
  const { title, items, leadDays, repeatMonths } = checkup;
  return (
    <Card style={getCheckupState(checkup, today) === 'overdue' && styles.overdue}>
      <CheckupSummary checkup={checkup} onPress={onOpen} />
      <View style={styles.footer}>
        <View style={styles.details}>
          {items.length > 0 && <AppText variant="caption">{formatCheckupItems(items)}</AppText>}
          <AppText variant="caption" color="textMuted">
            Reminder {formatLeadDays(leadDays, formatter)}
          </AppText>
          {repeatMonths !== null && (
            <AppText variant="caption" color="textMuted">
              Repeats {formatRepeatMonths(repeatMonths)}
            </AppText>
          )}
        </View>
        <Button
          label="Mark done"
          aria-label={`Mark done: ${title}`}
          variant={needsAttention(checkup, today) ? 'primary' : 'tonal'}
          size="medium"
          onPress={onMarkDone}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  overdue: { borderWidth: 1, borderColor: colors.missed, padding: SPACING.lg - 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.sm },
  details: { flexGrow: 1, flexBasis: 150 },
  button: { marginLeft: 'auto' },
}));
