import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useCalendarDate, useFormatter } from '@/hooks/use-session';
import { getCheckupState, type Checkup, type CheckupState } from '@/models/checkup';
import { formatCheckupStatus } from '@/models/checkup-text';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { Touchable } from '@/ui/components/touchable';
import { TINTS, type Tint } from '@/ui/tokens/colors';
import { SPACING } from '@/ui/tokens/layout';

import { DateTile } from './date-tile';

const TINTS_BY_STATE: Record<CheckupState, Tint> = {
  planned: 'primary',
  dueSoon: 'caution',
  overdue: 'error',
  done: 'neutral',
};

interface Props {
  checkup: Checkup;
  /** Uses a small tile and a single line for the title. */
  isCompact?: boolean;
  /** Shown below the status. */
  children?: ReactNode;
  onPress?: () => void;
}

/** The date, title and status of a check-up. */
export function CheckupSummary({
  checkup,
  isCompact = false,
  children,
  onPress,
}: Props): ReactElement {
  const formatter = useFormatter();
  const today = useCalendarDate();
  const tint = TINTS_BY_STATE[getCheckupState(checkup, today)];
  const status = formatCheckupStatus(checkup, today, formatter);
  const isStacked = useIsLayoutNarrow() && !isCompact;
  const content = (
    <View style={[styles.content, isStacked ? styles.stacked : styles.row]}>
      <DateTile date={checkup.doneDate ?? checkup.dueDate} tint={tint} isCompact={isCompact} />
      <View style={styles.texts}>
        <AppText
          variant={isCompact ? 'label' : 'headline'}
          numberOfLines={isCompact ? 1 : undefined}
        >
          {checkup.title}
        </AppText>
        <AppText variant="caption" weight="semibold" color={TINTS[tint].foreground}>
          {status}
        </AppText>
        {children}
      </View>
    </View>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={`${checkup.title}, ${status}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1 },
  stacked: { gap: SPACING.sm },
  texts: { flexShrink: 1 },
});
