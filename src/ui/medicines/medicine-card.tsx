import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useFormatter } from '@/hooks/use-session';
import type { Formatter } from '@/models/formatter';
import type { LocalDate } from '@/models/local-date';
import {
  formatDoseAmount,
  formatSchedule,
  hasMedicineEnded,
  type Medicine,
} from '@/models/medicine';
import { AppText } from '@/ui/components/app-text';
import { Badge } from '@/ui/components/badge';
import { Card } from '@/ui/components/card';
import { Icon } from '@/ui/components/icon';
import { Touchable } from '@/ui/components/touchable';
import { MedicineGlyph } from '@/ui/doses/medicine-glyph';
import type { Tint } from '@/ui/tokens/colors';
import { SPACING } from '@/ui/tokens/layout';

function listBadges(
  medicine: Medicine,
  today: LocalDate,
  { formatDate }: Formatter,
): { label: string; tint: Tint }[] {
  const { startDate, endDate, paused, remindersOn } = medicine;
  if (endDate !== null && hasMedicineEnded(medicine, today)) {
    return [{ label: `Ended ${formatDate(endDate)}`, tint: 'neutral' }];
  }
  const badges: { label: string; tint: Tint }[] = [];
  if (paused) badges.push({ label: 'Paused', tint: 'info' });
  if (!remindersOn) badges.push({ label: 'Reminders off', tint: 'caution' });
  if (startDate > today) badges.push({ label: `Starts ${formatDate(startDate)}`, tint: 'primary' });
  if (endDate !== null) badges.push({ label: `Until ${formatDate(endDate)}`, tint: 'neutral' });
  return badges;
}

interface Props {
  medicine: Medicine;
  today: LocalDate;
  onPress: () => void;
}

export function MedicineCard({ medicine, today, onPress }: Props): ReactElement {
  const formatter = useFormatter();
  const isNarrow = useIsLayoutNarrow();
  const details = `${formatDoseAmount(medicine, formatter)} · ${formatSchedule(medicine, formatter)}`;
  const badges = listBadges(medicine, today, formatter);
  const spokenLabel = [medicine.name, details, ...badges.map(({ label }) => label)].join(', ');
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress}>
      <Card style={styles.card}>
        {!isNarrow && <MedicineGlyph unit={medicine.doseUnit} />}
        <View style={styles.texts}>
          <AppText variant="headline">{medicine.name}</AppText>
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </View>
        <Icon name="forward" size={18} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.sm },
});
