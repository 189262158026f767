import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/hooks/navigation';
import { useBackupExport } from '@/hooks/use-backup-export';
import { useRecordCounts } from '@/hooks/use-record-counts';
import { useSettings } from '@/hooks/use-session';
import { ExportReadyScreen } from '@/ui/backup/export-ready-screen';
import { ExportScreen } from '@/ui/backup/export-screen';

export default function BackupExportRoute(): ReactElement {
  const { backup, progress, errorMessage, start, cancel, shareArchive } = useBackupExport();
  const countsQuery = useRecordCounts();
  const { lastBackupAt } = useSettings();

  if (backup) {
    return (
      <ExportReadyScreen
        backup={backup}
        onShare={() => void shareArchive(backup)}
        onDone={goBack}
      />
    );
  }
  return (
    <ExportScreen
      countsQuery={countsQuery}
      lastBackupAt={lastBackupAt}
      progress={progress}
      errorMessage={errorMessage}
      onExport={() => void start()}
      onCancel={cancel}
      onImport={() => router.replace('/backup/import')}
    />
  );
}
