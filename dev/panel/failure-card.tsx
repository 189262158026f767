import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/ui/components/chip';

import type { FailureName } from '../preview/launch-options';
import type { PreviewHandle } from '../preview/preview-handle';
import { PanelCard } from './panel-card';

const FAILURES: { name: FailureName; label: string }[] = [
  { name: 'open', label: 'Open' },
  { name: 'read', label: 'Read' },
  { name: 'write', label: 'Write' },
  { name: 'scheduling', label: 'Scheduling' },
  { name: 'print', label: 'Print' },
  { name: 'printHang', label: 'Print hangs' },
];

export function FailureCard({ preview }: { preview: PreviewHandle }): ReactElement {
  return (
    <PanelCard title="Failures" hint="Each selected operation fails until you deselect it.">
      <ChipRow>
        {FAILURES.map(({ name, label }) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            isSelected={preview.isFailing(name)}
            onPress={() => preview.setFailure(name, !preview.isFailing(name))}
          />
        ))}
      </ChipRow>
    </PanelCard>
  );
}
