import type { ReactElement } from 'react';

import { useChangeSettings } from '@/hooks/use-change-settings';
import { useSettings } from '@/hooks/use-session';
import { ToggleRow } from '@/ui/components/toggle-row';

export function NamesToggleRow(): ReactElement {
  const changeSettings = useChangeSettings();
  return (
    <ToggleRow
      icon="hidden"
      title="Names in reminders"
      isOn={useSettings().namesInReminders}
      onChange={(namesInReminders) => changeSettings({ namesInReminders })}
    />
  );
}
