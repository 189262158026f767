import type { ReactElement } from 'react';

import { TabScreen } from '@/ui/components/tab-screen';

export default function SettingsRoute(): ReactElement {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
