import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/ui/components/tab-bar';

const TABS = [
  { routeName: 'index', label: 'Today', icon: 'today' },
  { routeName: 'trends', label: 'Trends', icon: 'trends' },
  { routeName: 'records', label: 'Records', icon: 'records' },
  { routeName: 'checkups', label: 'Check-ups', icon: 'checkups' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          tabs={TABS}
          selectedRouteName={state.routes[state.index]?.name}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
