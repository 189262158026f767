import { useState, type ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-session';
import type { BackupSummary } from '@/models/backup-format';
import type { JobProgress } from '@/models/job-progress';
import { hasRecords, type RecordCounts } from '@/models/record-counts';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { ConfirmationSheet } from '@/ui/components/confirmation-sheet';
import { JobProgressView } from '@/ui/components/job-progress-view';
import { StackScreen } from '@/ui/components/stack-screen';
import { BackupIllustration } from '@/ui/illustrations/backup-illustration';

import { formatDateTime } from './backup-text';
import { Introduction, INTRODUCTION_ILLUSTRATION_SIZE } from './introduction';
import { MissingAttachmentBanner } from './missing-attachment-banner';
import { RecordCountComparison } from './record-count-comparison';
import { RecordCountGrid } from './record-count-grid';

interface Props {
  summary: BackupSummary;
  /** Undefined if the phone's records could not be counted. */
  currentCounts: RecordCounts | undefined;
  progress: JobProgress | null;
  onConfirm: () => void;
  onDecline: () => void;
}

export function ImportReviewScreen({
  summary,
  currentCounts,
  progress,
  onConfirm,
  onDecline,
}: Props): ReactElement {
  const formatter = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const exportTime = formatDateTime(summary.exportedAt, formatter);
  const isPhoneEmpty = currentCounts !== undefined && !hasRecords(currentCounts);

  // The button is the footer's only one, so a second tap on it lands on the sheet's "Keep my data".
  const button = isPhoneEmpty ? (
    <Button label="Import this back-up" onPress={onConfirm} />
  ) : (
    <Button label="Replace my data" variant="destructive" onPress={() => setIsConfirming(true)} />
  );
  return (
    <StackScreen
      title="Import back-up"
      footer={progress ? <JobProgressView progress={progress} /> : button}
    >
      <Introduction
        illustration={<BackupIllustration badge="import" size={INTRODUCTION_ILLUSTRATION_SIZE} />}
        title={progress ? 'Importing your back-up' : 'Ready to import'}
        message={`Exported ${exportTime}`}
      />
      <MissingAttachmentBanner count={summary.missingAttachmentCount} />
      {currentCounts && !isPhoneEmpty ? (
        <RecordCountComparison currentCounts={currentCounts} backupCounts={summary.counts} />
      ) : (
        <RecordCountGrid counts={summary.counts} />
      )}
      <Banner
        icon="info"
        tint="info"
        message="Doses due since the export will not count as missed."
      />
      {!progress && (
        <Button label="Use another file" variant="text" size="medium" onPress={onDecline} />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title="Replace everything?"
          message={`Your records, documents and settings will be those of ${exportTime}. Anything that is only on this phone is deleted. This cannot be undone.`}
          confirmLabel="Replace everything"
          cancelLabel="Keep my data"
          onConfirm={() => {
            setIsConfirming(false);
            onConfirm();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StackScreen>
  );
}
