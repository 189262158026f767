import type { ReactElement } from 'react';

import { useReminderActions } from '@/hooks/use-reminder-actions';
import { useReminderStatus } from '@/hooks/use-reminder-status';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { ListGroup } from '@/ui/components/list-group';
import { SectionHeading } from '@/ui/components/section-heading';
import { StackScreen } from '@/ui/components/stack-screen';
import { NamesToggleRow } from '@/ui/settings/names-toggle-row';
import { ReminderCoverageCard } from '@/ui/settings/reminder-coverage-card';
import { ReminderPreview } from '@/ui/settings/reminder-preview';
import { ReminderStatusCard } from '@/ui/settings/reminder-status-card';

export default function RemindersRoute(): ReactElement {
  const { problems, isPermitted, coveredUntil } = useReminderStatus();
  const { fixProblem, sendTest } = useReminderActions();

  return (
    <StackScreen
      title="Reminders"
      footer={
        isPermitted && (
          <Button label="Send a test reminder" icon="reminder" variant="tonal" onPress={sendTest} />
        )
      }
    >
      {isPermitted && problems.length === 0 && <ReminderStatusCard status="working" />}
      {problems.map((problem) => (
        <ReminderStatusCard key={problem} status={problem} onFix={() => fixProblem(problem)} />
      ))}
      {isPermitted && !problems.includes('syncFailed') && (
        <ReminderCoverageCard coveredUntil={coveredUntil} />
      )}
      <SectionHeading title="What a reminder says" />
      <ListGroup>
        <ReminderPreview />
        <NamesToggleRow />
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        Others may see reminders on your lock screen.
      </AppText>
    </StackScreen>
  );
}
