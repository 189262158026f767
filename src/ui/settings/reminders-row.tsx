import type { ReactElement } from 'react';

import { useReminderStatus } from '@/hooks/use-reminder-status';
import type { ReminderProblem } from '@/models/reminder-problem';
import { ListRow } from '@/ui/components/list-row';

const LABELS_BY_PROBLEM: Record<ReminderProblem, string> = {
  permissionUndetermined: 'Off',
  permissionDenied: 'Off',
  syncFailed: 'Not all set',
  inexactAlarms: 'May be late',
};

export function RemindersRow({ onPress }: { onPress: () => void }): ReactElement {
  const { problems, isKnown } = useReminderStatus();
  const [problem] = problems;
  const statusLabel = problem ? LABELS_BY_PROBLEM[problem] : 'On';
  return (
    <ListRow
      icon={problem ? 'warning' : 'reminder'}
      tint={problem ? 'caution' : 'primary'}
      title="Reminders"
      value={isKnown ? statusLabel : undefined}
      isValueEmphasized={problem !== undefined}
      onPress={onPress}
    />
  );
}
