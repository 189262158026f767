import { QueryClient, QueryClientProvider, replaceEqualDeep } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocaleSettings } from '@/models/formatter';
import type { TodayOverview } from '@/models/today-overview';
import type { DataTopic, Services } from '@/services/services';
import { loadTodayOverview } from '@/services/today';
import { watchSchedule } from '@/services/watch-schedule';

import { useServices } from './services-context';

export interface SessionState {
  /** The time of the last full minute, write or return to the foreground. */
  now: number;
  locale: LocaleSettings;
  /** Null if loading failed. */
  overview: TodayOverview | null;
}

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);

function loadSessionState(services: Services): SessionState {
  const now = services.clock.getTime();
  const locale = services.device.getLocaleSettings();
  try {
    return { now, locale, overview: loadTodayOverview(services) };
  } catch (error) {
    services.logger.logError('loadTodayOverview', error);
    return { now, locale, overview: null };
  }
}

/** Queries read the local database: they need no network, and no result outlives its screen. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps the session store and the queries in step with the clock and with every write. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(() => loadSessionState(services)));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    function refreshData(topics: readonly DataTopic[]): void {
      store.setState(replaceEqualDeep(store.getState(), loadSessionState(services)));
      for (const topic of topics) void queryClient.invalidateQueries({ queryKey: [topic] });
    }
    const unsubscribe = services.changeStore.subscribe(({ topics }) => refreshData(topics));
    const stopWatching = watchSchedule(services, () => refreshData([]));
    return () => {
      unsubscribe();
      stopWatching();
    };
  }, [services, store, queryClient]);

  return (
    <SessionContext value={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
