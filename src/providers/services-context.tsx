import { createContext, type ReactElement, type ReactNode } from 'react';

import type { NativeComponents } from '@/platform/native-components';
import type { Services } from '@/services/services';

import { useRequiredContext } from './use-required-context';

const ServicesContext = createContext<Services | null>(null);
const NativeComponentsContext = createContext<NativeComponents | null>(null);

export interface AppDependencies {
  services: Services;
  components: NativeComponents;
}

export function ServicesProvider({
  services,
  components,
  children,
}: AppDependencies & { children: ReactNode }): ReactElement {
  return (
    <ServicesContext value={services}>
      <NativeComponentsContext value={components}>{children}</NativeComponentsContext>
    </ServicesContext>
  );
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}

export function useNativeComponents(): NativeComponents {
  return useRequiredContext(NativeComponentsContext, 'ServicesProvider');
}
