import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useJob } from '@/hooks/use-job';
import { useServices } from '@/providers/services-context';
import { findReportFile, shareReportFile } from '@/services/report/report-files';
import { MissingReportScreen } from '@/ui/export/missing-report-screen';
import { ReportPreviewScreen } from '@/ui/export/report-preview-screen';

export default function ExportPreviewRoute(): ReactElement {
  const { id = '', unreadableCount } = useLocalSearchParams<{
    id?: string;
    unreadableCount?: string;
  }>();
  const services = useServices();
  const file = useMemo(() => findReportFile(services, id), [services, id]);
  const shareJob = useJob('The share sheet could not be opened. Try again.');

  if (file === null) return <MissingReportScreen />;
  return (
    <ReportPreviewScreen
      fileName={file.name}
      uri={file.uri}
      unreadableCount={Number(unreadableCount ?? 0)}
      isSharing={shareJob.progress !== null}
      shareError={shareJob.errorMessage}
      onShare={() => void shareJob.start(() => shareReportFile(services, file))}
    />
  );
}
