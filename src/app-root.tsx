import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider, type AppDependencies } from '@/providers/services-context';

const routeContext = require.context('./app');

/** The whole app. The phone and the browser preview differ only in what they pass here. */
export function AppRoot(dependencies: AppDependencies): ReactElement {
  return (
    <ServicesProvider {...dependencies}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
