import type { ReactElement } from 'react';

import { TabScreen } from '@/ui/components/tab-screen';

export default function TrendsRoute(): ReactElement {
  return <TabScreen title="Trends">{null}</TabScreen>;
}
