import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import type { JobProgress } from '@/models/job-progress';
import { hasRecords, type RecordCounts } from '@/models/record-counts';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { FieldError } from '@/ui/components/field';
import { JobProgressView } from '@/ui/components/job-progress-view';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { QueryView } from '@/ui/components/query-view';
import { StackScreen } from '@/ui/components/stack-screen';
import { BackupIllustration } from '@/ui/illustrations/backup-illustration';

import { formatLastBackup } from './backup-text';
import { Introduction, INTRODUCTION_ILLUSTRATION_SIZE } from './introduction';
import { RecordCountGrid } from './record-count-grid';

interface Props {
  countsQuery: UseQueryResult<RecordCounts>;
  lastBackupAt: number | null;
  progress: JobProgress | null;
  errorMessage: string | null;
  onExport: () => void;
  onCancel: () => void;
  onImport: () => void;
}

export function ExportScreen({
  countsQuery,
  lastBackupAt,
  progress,
  errorMessage,
  onExport,
  onCancel,
  onImport,
}: Props): ReactElement {
  const formatter = useFormatter();
  const canExport = countsQuery.isSuccess && hasRecords(countsQuery.data);
  const footer = progress ? (
    <JobProgressView progress={progress} onCancel={onCancel} />
  ) : (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <Button
        label={errorMessage ? 'Try again' : 'Export back-up'}
        icon={errorMessage ? 'retry' : 'share'}
        onPress={onExport}
      />
    </>
  );
  return (
    <StackScreen title="Export back-up" footer={canExport && footer}>
      <QueryView query={countsQuery} errorTitle="Your records could not be loaded">
        {(counts) =>
          hasRecords(counts) ? (
            <>
              <Introduction
                illustration={
                  <BackupIllustration badge="export" size={INTRODUCTION_ILLUSTRATION_SIZE} />
                }
                title="Everything in one file"
                message={formatLastBackup(lastBackupAt, formatter)}
              />
              <RecordCountGrid counts={counts} />
              <ListGroup>
                <ListRow
                  icon="archive"
                  title="This is your only back-up"
                  subtitle="iCloud and Google back-ups leave Jadewell out. Keep the file off this phone."
                />
                <ListRow
                  icon="warning"
                  tint="caution"
                  title="The file is not encrypted"
                  subtitle="Anyone who has it can read your records, so save it somewhere private."
                />
              </ListGroup>
            </>
          ) : (
            <EmptyState
              illustration={<BackupIllustration />}
              title="Nothing to back up yet"
              message="Add a medicine or a record first, or bring your records from another phone."
              action={{ label: 'Import back-up', icon: 'import', onPress: onImport }}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
