import type { ReactElement } from 'react';

import { TabScreen } from '@/ui/components/tab-screen';

export default function RecordsRoute(): ReactElement {
  return <TabScreen title="Records">{null}</TabScreen>;
}
