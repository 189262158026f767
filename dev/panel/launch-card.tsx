import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/ui/components/chip';

import type { LaunchOptions } from '../preview/launch-options';
import { PanelCard } from './panel-card';

const SCENARIO_LAUNCHES: Record<string, LaunchOptions> = {
  'First launch': { scenario: 'first-launch' },
  Empty: { scenario: 'empty' },
  Typical: { scenario: 'typical' },
  Heavy: { scenario: 'heavy' },
};

const RELAUNCHES: Record<string, LaunchOptions> = {
  Relaunch: {},
  '200% text': { textScale: 2 },
  'US formats': { region: 'US' },
  'Open failure': { failure: 'open' },
};

export function LaunchCard({
  onRelaunch,
}: {
  onRelaunch: (options: LaunchOptions) => void;
}): ReactElement {
  function renderChips(launches: Record<string, LaunchOptions>): ReactElement {
    return (
      <ChipRow>
        {Object.entries(launches).map(([label, options]) => (
          <Chip key={label} label={label} onPress={() => onRelaunch(options)} />
        ))}
      </ChipRow>
    );
  }
  return (
    <>
      <PanelCard title="Sample data" hint="Replaces the preview’s data and resets its clock.">
        {renderChips(SCENARIO_LAUNCHES)}
      </PanelCard>
      <PanelCard title="Start the app again" hint="Keeps the data.">
        {renderChips(RELAUNCHES)}
      </PanelCard>
    </>
  );
}
