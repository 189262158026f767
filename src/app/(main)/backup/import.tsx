import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useBackupImport } from '@/hooks/use-backup-import';
import { useRecordCounts } from '@/hooks/use-record-counts';
import { ImportDoneScreen } from '@/ui/backup/import-done-screen';
import { ImportReviewScreen } from '@/ui/backup/import-review-screen';
import { ImportScreen } from '@/ui/backup/import-screen';

export default function BackupImportRoute(): ReactElement {
  const { step, isPicking, progress, errorMessage, chooseFile, cancel, confirm, decline } =
    useBackupImport();
  const countsQuery = useRecordCounts();

  switch (step.name) {
    case 'choose':
      return (
        <ImportScreen
          isPicking={isPicking}
          progress={progress}
          errorMessage={errorMessage}
          onChooseFile={() => void chooseFile()}
          onCancel={cancel}
        />
      );
    case 'review':
      return (
        <ImportReviewScreen
          summary={step.summary}
          currentCounts={countsQuery.data}
          progress={progress}
          onConfirm={() => void confirm()}
          onDecline={decline}
        />
      );
    case 'done':
      return <ImportDoneScreen summary={step.summary} onOpenToday={() => router.dismissTo('/')} />;
  }
}
