import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { ReportCounts } from '@/models/report-counts';
import type { ReportOptions } from '@/models/report-options';
import { Banner } from '@/ui/components/banner';
import { SectionHeading } from '@/ui/components/section-heading';
import { DISABLED_OPACITY, SPACING } from '@/ui/tokens/layout';

import { PeriodFields } from './period-fields';
import { SectionSwitches } from './section-switches';

interface Props {
  options: ReportOptions;
  counts: ReportCounts;
  /** True while a PDF is being made from `options`. */
  isLocked: boolean;
  onChange: (options: ReportOptions) => void;
}

export function ExportOptionsForm({ options, counts, isLocked, onChange }: Props): ReactElement {
  const { formatCount } = useFormatter();
  const { range, sections } = options;
  const { earlierLabResults } = counts.records;
  const hasLabSection = sections.includes('labs') || sections.includes('charts');
  const [firstDate] = [counts.doses.firstDate, counts.records.firstDate]
    .filter((date) => date !== null)
    .sort();

  return (
    <View aria-hidden={isLocked} style={[styles.form, isLocked && styles.locked]}>
      <SectionHeading title="Period" />
      <PeriodFields
        range={range}
        firstDate={firstDate ?? null}
        onChange={(newRange) => onChange({ sections, range: newRange })}
      />
      {earlierLabResults && hasLabSection && (
        <Banner
          icon="lab"
          tint="info"
          message={`${formatCount(earlierLabResults.count, 'earlier lab result')} left out. Widen the period`}
          onPress={() =>
            onChange({ sections, range: { ...range, from: earlierLabResults.firstDate } })
          }
        />
      )}
      <SectionHeading title="Include" />
      <SectionSwitches
        sections={sections}
        counts={counts}
        onChange={(newSections) => onChange({ range, sections: newSections })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  locked: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
