import type { ReactElement } from 'react';

import { TabScreen } from '@/ui/components/tab-screen';

export default function CheckupsRoute(): ReactElement {
  return <TabScreen title="Check-ups">{null}</TabScreen>;
}
