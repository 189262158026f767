import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useJob } from '@/hooks/use-job';
import { useReportCounts } from '@/hooks/use-report-counts';
import { useCalendarDate } from '@/hooks/use-session';
import { getRecentRange } from '@/models/local-date';
import {
  DEFAULT_REPORT_MONTH_COUNT,
  getOptionsError,
  REPORT_SECTIONS,
  type ReportOptions,
} from '@/models/report-options';
import { exportReport } from '@/services/report/export-report';
import { ErrorState } from '@/ui/components/error-state';
import { LoadingState } from '@/ui/components/loading-state';
import { StackScreen } from '@/ui/components/stack-screen';
import { ExportFooter } from '@/ui/export/export-footer';
import { ExportOptionsForm } from '@/ui/export/export-options-form';

export default function ExportRoute(): ReactElement {
  const today = useCalendarDate();
  const [options, setOptions] = useState<ReportOptions>({
    range: getRecentRange(today, DEFAULT_REPORT_MONTH_COUNT),
    sections: REPORT_SECTIONS,
  });
  const { counts, isError, retry } = useReportCounts(options.range);
  const job = useJob('The PDF could not be made. Your data is safe.');

  async function generateReport(): Promise<void> {
    const report = await job.start((services, control) => exportReport(services, options, control));
    if (report === null) return;
    const params = { id: report.file.id, unreadableCount: report.unreadableCount };
    router.push({ pathname: '/export/preview', params });
  }

  if (isError || counts === null) {
    return (
      <StackScreen title="Export PDF" exit="close">
        {isError ? (
          <ErrorState title="Your records could not be loaded" onRetry={retry} />
        ) : (
          <LoadingState />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title="Export PDF"
      exit="close"
      footer={
        <ExportFooter
          job={job}
          optionsError={getOptionsError(options, counts.records)}
          onGenerate={() => void generateReport()}
        />
      }
    >
      <ExportOptionsForm
        options={options}
        counts={counts}
        isLocked={job.progress !== null}
        onChange={setOptions}
      />
    </StackScreen>
  );
}
