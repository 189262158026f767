import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import type { BackupSummary } from '@/models/backup-format';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { StackScreen } from '@/ui/components/stack-screen';
import { BackupIllustration } from '@/ui/illustrations/backup-illustration';

import { formatDateTime } from './backup-text';
import { RecordCountGrid } from './record-count-grid';

interface Props {
  summary: BackupSummary;
  onOpenToday: () => void;
}

export function ImportDoneScreen({ summary, onOpenToday }: Props): ReactElement {
  const exportTime = formatDateTime(summary.exportedAt, useFormatter());
  return (
    <StackScreen
      title="Import back-up"
      footer={<Button label="Go to Today" onPress={onOpenToday} />}
    >
      <EmptyState
        illustration={<BackupIllustration badge="done" />}
        title="Back-up imported"
        message={`Your plan continues from now, with the records of ${exportTime}.`}
      />
      <RecordCountGrid counts={summary.counts} />
    </StackScreen>
  );
}
