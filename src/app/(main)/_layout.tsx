import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useInterruptedPick } from '@/hooks/use-interrupted-pick';
import { useOpenRequests } from '@/hooks/use-open-requests';
import { useColors } from '@/ui/theme';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  const colors = useColors();
  useOpenRequests();
  useInterruptedPick();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
