import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DoseActions } from '@/hooks/use-dose-actions';
import { useFormatter } from '@/hooks/use-session';
import { DOSE_STATE_LABELS, isDoseTaken, type Dose, type FinalDoseState } from '@/models/dose';
import type { ScheduleTime } from '@/models/dose-day';
import { getScheduledTime, getTakenTime, isDoseOpen } from '@/models/dose-state';
import { toLocalTime, type LocalTime } from '@/models/local-date';
import { formatDoseAmount } from '@/models/medicine';
import { useNativeComponents } from '@/providers/services-context';
import { AppText } from '@/ui/components/app-text';
import { Badge } from '@/ui/components/badge';
import { Banner } from '@/ui/components/banner';
import { FieldError } from '@/ui/components/field';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { Sheet } from '@/ui/components/sheet';
import { SPACING } from '@/ui/tokens/layout';

import { DOSE_STATE_STYLES } from './dose-state-style';
import { MedicineGlyph } from './medicine-glyph';

const FINAL_STATES: FinalDoseState[] = ['taken', 'late', 'skipped', 'missed'];

interface Props {
  dose: Dose;
  notes: string | null;
  time: ScheduleTime;
  actions: DoseActions;
  /** Omitted for a deleted medicine. */
  onEditMedicine?: () => void;
  onClose: () => void;
}

/** While a dose is open, the taken time decides between taken and late, and it cannot be missed. */
function listOfferedStates(dose: Dose, isOpen: boolean): FinalDoseState[] {
  const openStates: FinalDoseState[] = isDoseTaken(dose) ? ['skipped'] : ['taken', 'skipped'];
  return (isOpen ? openStates : FINAL_STATES).filter((state) => state !== dose.state);
}

export function DoseSheet({
  dose,
  notes,
  time,
  actions,
  onEditMedicine,
  onClose,
}: Props): ReactElement {
  const { TimePicker } = useNativeComponents();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isOpen = isDoseOpen(dose, time);
  const scheduledTime = getScheduledTime(dose);
  const takenTime = getTakenTime(dose);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  function selectState(state: FinalDoseState): void {
    if (isOpen && state === 'taken') actions.markTaken(dose);
    else actions.setState([dose], state);
  }

  function confirmTakenTime(pickedTime: LocalTime): void {
    setIsPickerOpen(false);
    setErrorMessage(actions.setTakenTime(dose, pickedTime));
  }

  const header = (
    <View style={styles.header}>
      <MedicineGlyph unit={dose.doseUnit} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {dose.medicineName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDoseAmount(dose, formatter)} · Scheduled for {formatter.formatTime(scheduledTime)}
        </AppText>
      </View>
      <Badge label={DOSE_STATE_LABELS[dose.state]} {...DOSE_STATE_STYLES[dose.state]} />
    </View>
  );

  return (
    <Sheet title={dose.medicineName} header={header} onClose={onClose}>
      {notes ? <Banner icon="info" tint="neutral" message={notes} /> : null}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <ListGroup>
        <ListRow
          icon="time"
          title={takenTime ? 'Change taken time' : 'Enter the time taken'}
          value={takenTime ? formatter.formatTime(takenTime) : undefined}
          isValueEmphasized
          onPress={() => setIsPickerOpen(true)}
        />
        {isOpen && dose.state !== 'pending' && (
          <ListRow
            icon="undo"
            title="Undo"
            trailing={null}
            onPress={() => closeAndRun(() => actions.undo(dose))}
          />
        )}
        {listOfferedStates(dose, isOpen).map((state) => (
          <ListRow
            key={state}
            {...DOSE_STATE_STYLES[state]}
            title={`Mark as ${DOSE_STATE_LABELS[state].toLowerCase()}`}
            trailing={null}
            onPress={() => closeAndRun(() => selectState(state))}
          />
        ))}
        {onEditMedicine && (
          <ListRow
            icon="edit"
            tint="info"
            title="Edit medicine"
            onPress={() => closeAndRun(onEditMedicine)}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <TimePicker
          title="Time taken"
          value={takenTime ?? (dose.scheduledAt > time.now ? toLocalTime(time.now) : scheduledTime)}
          onConfirm={confirmTakenTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
