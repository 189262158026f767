import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDoseActions } from '@/hooks/use-dose-actions';
import { useFormatter, useScheduleTime } from '@/hooks/use-session';
import type { Dose } from '@/models/dose';
import type { ScheduleTime } from '@/models/dose-day';
import { getScheduledTime, isDayEditable } from '@/models/dose-state';
import { getUrgency } from '@/models/dose-timing';
import type { Formatter } from '@/models/formatter';
import { groupBy } from '@/models/group-by';
import type { LocalDate } from '@/models/local-date';
import type { Medicine } from '@/models/medicine';
import type { DayDoses } from '@/models/today-overview';
import { Button } from '@/ui/components/button';
import { SectionHeading } from '@/ui/components/section-heading';
import type { ColorName } from '@/ui/tokens/colors';
import { SPACING } from '@/ui/tokens/layout';

import { DoseRow } from './dose-row';
import { DoseSheet } from './dose-sheet';

function describeTimeGroup(
  doses: Dose[],
  listDate: LocalDate,
  time: ScheduleTime,
): { status?: string; color?: ColorName } {
  const pendingDose = doses.find((dose) => dose.state === 'pending');
  if (!pendingDose || listDate > time.today) return {};
  switch (getUrgency(pendingDose, time.now)) {
    case 'upcoming':
      return { status: pendingDose.plannedDate > listDate ? 'Tonight' : 'Later today' };
    case 'due':
      return { status: 'Due now', color: 'primary' };
    case 'overdue':
      return { status: 'Overdue', color: 'caution' };
  }
}

function formatGroupTime(dose: Dose, listDate: LocalDate, formatter: Formatter): string {
  const time = formatter.formatTime(getScheduledTime(dose));
  return dose.doseDate < listDate ? `Yesterday ${time}` : time;
}

/** A day's doses under one heading per time, with their one-tap button and their sheet. */
export function DoseList({ date, doses, medicines }: DayDoses): ReactElement {
  const formatter = useFormatter();
  const time = useScheduleTime();
  const actions = useDoseActions();
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);

  const findMedicine = (dose: Dose): Medicine | undefined =>
    medicines.find((medicine) => medicine.id === dose.medicineId);
  const isDue = (dose: Dose): boolean => dose.state === 'pending' && dose.scheduledAt <= time.now;
  const groups = groupBy(doses, (dose) => `${dose.plannedDate} ${dose.plannedTime}`);
  const openDose = doses.find((dose) => dose.id === openDoseId);
  const openMedicine = openDose && findMedicine(openDose);

  return (
    <>
      {[...groups].map(([groupKey, groupDoses]) => {
        const { status, color } = describeTimeGroup(groupDoses, date, time);
        const groupTime = formatGroupTime(groupDoses[0], date, formatter);
        const dueDoses = groupDoses.filter(isDue);
        return (
          <Fragment key={groupKey}>
            <View style={styles.heading}>
              <SectionHeading
                title={status ? `${groupTime} · ${status}` : groupTime}
                color={color}
              />
              {dueDoses.length > 1 && (
                <Button
                  label="Mark all"
                  aria-label={`Mark all ${dueDoses.length} doses at ${groupTime} as taken`}
                  variant="text"
                  size="medium"
                  onPress={() => actions.markTaken(...dueDoses)}
                  style={styles.markAll}
                />
              )}
            </View>
            {groupDoses.map((dose) => (
              <DoseRow
                key={dose.id}
                dose={dose}
                notes={findMedicine(dose)?.notes ?? null}
                isDue={isDue(dose)}
                isEditable={isDayEditable(dose.doseDate, time.today)}
                onMark={actions.markTaken}
                onOpen={setOpenDoseId}
              />
            ))}
          </Fragment>
        );
      })}
      {openDose && (
        <DoseSheet
          dose={openDose}
          notes={openMedicine?.notes ?? null}
          time={time}
          actions={actions}
          onEditMedicine={openMedicine && (() => router.push(`/medicine/${openMedicine.id}`))}
          onClose={() => setOpenDoseId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  // The button overhangs the heading, so that the rows stay in place when it goes.
  markAll: { marginTop: -SPACING.sm, marginBottom: -SPACING.lg, paddingHorizontal: SPACING.md },
});
