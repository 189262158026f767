import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import { formatPercent } from '@/models/adherence';
import type { Formatter } from '@/models/formatter';
import type { ReportCounts } from '@/models/report-counts';
import { REPORT_SECTIONS, type ReportSection } from '@/models/report-options';
import { ListGroup } from '@/ui/components/list-group';
import { ToggleRow } from '@/ui/components/toggle-row';

const SECTION_TITLES: Record<ReportSection, string> = {
  medicines: 'Medication summary',
  adherence: 'Adherence',
  labs: 'Lab table',
  charts: 'Marker charts',
  imaging: 'Imaging list',
  attachments: 'Attached images',
};

/** Returns what each section would hold. The text is empty for a section without records. */
function formatSectionCounts(
  { doses, records }: ReportCounts,
  formatter: Formatter,
): Record<ReportSection, string> {
  const formatNonZero = (count: number, noun: string): string =>
    count === 0 ? '' : formatter.formatCount(count, noun);
  const doseCount = formatNonZero(doses.adherence.finalCount, 'dose');
  return {
    medicines: formatNonZero(doses.medicineCount, 'medicine'),
    adherence: doseCount && `${formatPercent(doses.adherence)} of ${doseCount}`,
    labs: formatNonZero(records.labResultCount, 'result'),
    charts: formatNonZero(records.markerCount, 'marker'),
    imaging: formatNonZero(records.examCount, 'examination'),
    attachments: [
      formatNonZero(records.imageCount, 'image'),
      formatNonZero(records.pdfCount, 'PDF'),
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

interface Props {
  sections: readonly ReportSection[];
  counts: ReportCounts;
  onChange: (sections: ReportSection[]) => void;
}

export function SectionSwitches({ sections, counts, onChange }: Props): ReactElement {
  const countTexts = formatSectionCounts(counts, useFormatter());
  return (
    <ListGroup>
      {REPORT_SECTIONS.map((section) => (
        <ToggleRow
          key={section}
          title={SECTION_TITLES[section]}
          subtitle={countTexts[section] || 'None in this period'}
          isOn={sections.includes(section)}
          onChange={(isOn) =>
            onChange(isOn ? [...sections, section] : sections.filter((other) => other !== section))
          }
        />
      ))}
    </ListGroup>
  );
}
