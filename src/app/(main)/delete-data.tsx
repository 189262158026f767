import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDataDeletion } from '@/hooks/use-data-deletion';
import { useRecordCounts } from '@/hooks/use-record-counts';
import { useSettings } from '@/hooks/use-session';
import { DeleteDataScreen } from '@/ui/backup/delete-data-screen';

export default function DeleteDataRoute(): ReactElement {
  const { isDeleting, errorMessage, start } = useDataDeletion();
  const countsQuery = useRecordCounts();
  const { lastBackupAt } = useSettings();
  return (
    <DeleteDataScreen
      counts={countsQuery.data}
      lastBackupAt={lastBackupAt}
      isDeleting={isDeleting}
      errorMessage={errorMessage}
      onExport={() => router.push('/backup/export')}
      onDelete={start}
    />
  );
}
