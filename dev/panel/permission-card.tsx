import type { ReactElement } from 'react';

import type { NotificationPermission } from '@/platform/notifier';
import { Chip, ChipRow } from '@/ui/components/chip';
import { SegmentedControl, type Option } from '@/ui/components/segmented-control';

import type { PreviewHandle } from '../preview/preview-handle';
import { PanelCard } from './panel-card';

const PERMISSION_OPTIONS: Option<NotificationPermission>[] = [
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
  { value: 'undetermined', label: 'Not asked' },
];

export function PermissionCard({ preview }: { preview: PreviewHandle }): ReactElement {
  const { permission, canScheduleExactly } = preview.platform.notifier;
  return (
    <PanelCard title="Permissions" hint="Notifications, exact alarms and the camera.">
      <SegmentedControl
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={(value) => void preview.setPermission(value)}
      />
      <ChipRow>
        <Chip
          role="checkbox"
          label="Exact alarms"
          isSelected={canScheduleExactly}
          onPress={() => void preview.setExactAlarms(!canScheduleExactly)}
        />
        <Chip label="Deny the next photo" onPress={preview.queueDenial} />
      </ChipRow>
    </PanelCard>
  );
}
