import { type ReactElement } from 'react';

import { useTodayAlerts } from '@/hooks/use-today-alerts';
import { Banner } from '@/ui/components/banner';

/** Separate from the route, so that each sync's status update renders only the banners. */
export function TodayAlerts(): ReactElement[] {
  return useTodayAlerts().map((alert) => <Banner key={alert.message} {...alert} />);
}
