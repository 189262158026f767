import type { ReactElement } from 'react';

import { TabScreen } from '@/ui/components/tab-screen';

export default function TodayRoute(): ReactElement {
  return <TabScreen title="Today">{null}</TabScreen>;
}
