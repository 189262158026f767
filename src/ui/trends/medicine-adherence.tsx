import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import {
  calculateAdherence,
  describeAdherence,
  formatDoseRatio,
  formatPercent,
} from '@/models/adherence';
import type { Trends } from '@/models/trends';
import { AppText } from '@/ui/components/app-text';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { SectionHeading } from '@/ui/components/section-heading';
import { MedicineGlyph } from '@/ui/doses/medicine-glyph';

/** The pooled figure can hide one medicine that is always missed, so each has its own. */
export function MedicineAdherence({ medicines }: Pick<Trends, 'medicines'>): ReactElement | null {
  const formatter = useFormatter();
  if (medicines.length === 0) return null;
  return (
    <>
      <SectionHeading title="By medicine" />
      <ListGroup>
        {medicines.map(({ medicine, counts }) => {
          const adherence = calculateAdherence(counts);
          const ratio = formatDoseRatio(adherence, formatter);
          return (
            <View
              key={medicine.id}
              accessible
              aria-label={`${medicine.name}: ${describeAdherence(adherence, formatter)}`}
              style={styles.row}
            >
              <ListRow
                leading={<MedicineGlyph unit={medicine.doseUnit} />}
                title={medicine.name}
                subtitle={medicine.deletedAt === null ? ratio : `${ratio} · Deleted`}
                trailing={
                  <AppText variant="title" tabular>
                    {formatPercent(adherence)}
                  </AppText>
                }
              />
            </View>
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
});
