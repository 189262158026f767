import { useState, type ReactElement } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/models/local-date';
import { Chip, ChipRow } from '@/ui/components/chip';

import { formatDateTime } from '../preview/launch-options';
import type { PreviewHandle } from '../preview/preview-handle';
import { DateTimeInput } from '../stand-ins/date-time-input';
import { PanelCard } from './panel-card';

const STEPS_MS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

export function ClockCard({ preview }: { preview: PreviewHandle }): ReactElement {
  const { clock, notifier } = preview.platform;
  const nextNotification = notifier.scheduled[0];
  // A typed time applies only on "Set clock": each keystroke would close days on its way.
  const [draft, setDraft] = useState<{ value: string; isValid: boolean } | null>(null);

  function setClock(dateTime: string): void {
    setDraft(null);
    void preview.setClock(dateTime);
  }

  return (
    <PanelCard title="Clock" hint={'frozenAt' in clock.state ? 'Frozen' : 'Running'}>
      <DateTimeInput
        type="datetime-local"
        label="Date and time"
        value={draft?.value ?? formatDateTime(clock.getTime())}
        isValid={draft?.isValid ?? true}
        onChange={setDraft}
      />
      <ChipRow>
        {draft?.isValid && (
          <Chip label="Set clock" color="primary" onPress={() => setClock(draft.value)} />
        )}
        {Object.entries(STEPS_MS).map(([label, stepMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setClock(formatDateTime(clock.getTime() + stepMs))}
          />
        ))}
        {nextNotification && (
          <Chip
            label="Next reminder"
            icon="reminder"
            // A snooze can fall between two minutes, and the clock is set to whole ones.
            onPress={() => setClock(formatDateTime(nextNotification.fireAt + MINUTE_MS - 1))}
          />
        )}
        <Chip label="Real time" icon="undo" onPress={() => setClock(formatDateTime(Date.now()))} />
      </ChipRow>
    </PanelCard>
  );
}
