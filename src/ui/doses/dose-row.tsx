import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useFormatter } from '@/hooks/use-session';
import { DOSE_STATE_LABELS, type Dose } from '@/models/dose';
import { getScheduledTime, getTakenTime } from '@/models/dose-state';
import { formatDoseAmount } from '@/models/medicine';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { Touchable } from '@/ui/components/touchable';
import { createStylesHook } from '@/ui/theme';
import { SPACING } from '@/ui/tokens/layout';

import { DoseStateMark } from './dose-state-mark';
import { MedicineGlyph } from './medicine-glyph';

/** At 100% text. With less room, the button or the state wraps below the name. */
const MIN_SUMMARY_WIDTH = 140;
const MIN_DESCRIPTION_WIDTH = 88;

interface Props {
  dose: Dose;
  notes: string | null;
  /** True for a pending dose whose time has come. */
  isDue: boolean;
  isEditable: boolean;
  onMark: (dose: Dose) => void;
  onOpen: (doseId: string) => void;
}

export const DoseRow = memo(function DoseRow({
  dose,
  notes,
  isDue,
  isEditable,
  onMark,
  onOpen,
}: Props): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const isNarrow = useIsLayoutNarrow();
  const { fontScale } = useWindowDimensions();
  const summaryStyle = [styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }];
  const scheduledTime = formatter.formatTime(getScheduledTime(dose));
  const takenTime = getTakenTime(dose);
  const takenText = takenTime && formatter.formatTime(takenTime);
  const amount = formatDoseAmount(dose, formatter);
  const stateLabel = DOSE_STATE_LABELS[dose.state];
  const spokenState = takenText ? `${stateLabel} at ${takenText}` : stateLabel;
  const spokenLabel = [dose.medicineName, scheduledTime, amount, spokenState, notes]
    .filter(Boolean)
    .join(', ');
  const openSheet = (): void => onOpen(dose.id);

  const summary = (
    <>
      {!isNarrow && <MedicineGlyph unit={dose.doseUnit} />}
      <View style={styles.texts}>
        <View style={[styles.description, { flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }]}>
          <AppText variant="headline">{dose.medicineName}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {notes ? `${amount} · ${notes}` : amount}
          </AppText>
        </View>
        {dose.state !== 'pending' && (
          <View style={styles.outcome}>
            <View>
              <AppText variant="caption" weight="semibold" align="right">
                {stateLabel}
              </AppText>
              {takenText && (
                <AppText variant="caption" color="textMuted" align="right" tabular>
                  {takenText}
                </AppText>
              )}
            </View>
            <DoseStateMark state={dose.state} />
          </View>
        )}
      </View>
    </>
  );

  return (
    <Card style={[styles.card, isDue && styles.dueCard]}>
      {isEditable ? (
        <Touchable
          aria-label={spokenLabel}
          accessibilityActions={[{ name: 'longpress', label: 'Dose options' }]}
          onAccessibilityAction={openSheet}
          onPress={openSheet}
          onLongPress={openSheet}
          style={summaryStyle}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible aria-label={spokenLabel} style={summaryStyle}>
          {summary}
        </View>
      )}
      {isEditable && dose.state === 'pending' && (
        <Button
          label="Taken"
          aria-label={`Mark ${dose.medicineName} at ${scheduledTime} as taken`}
          icon="pending"
          size="medium"
          variant={isDue ? 'primary' : 'outline'}
          onPress={() => onMark(dose)}
          onLongPress={openSheet}
          style={styles.button}
        />
      )}
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: 11,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dueCard: { borderColor: colors.primary },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  description: { flexGrow: 1, flexShrink: 1 },
  outcome: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  button: { paddingHorizontal: 14 },
}));
