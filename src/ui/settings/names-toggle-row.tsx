import type { ReactElement } from 'react';

import { useChangeSettings } from '@/hooks/use-change-settings';
import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useSettings } from '@/hooks/use-session';
import { ToggleRow } from '@/ui/components/toggle-row';

export function NamesToggleRow(): ReactElement {
  const changeSettings = useChangeSettings();
  const isLayoutNarrow = useIsLayoutNarrow();
  return (
    <ToggleRow
      icon={isLayoutNarrow ? undefined : 'hidden'}
      title="Names in reminders"
      isOn={useSettings().namesInReminders}
      onChange={(namesInReminders) => changeSettings({ namesInReminders })}
    />
  );
}
