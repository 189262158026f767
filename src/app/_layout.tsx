import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useSettings } from '@/hooks/use-session';
import { AppProviders } from '@/providers/app-providers';
import { useServices } from '@/providers/services-context';
import { ThemeProvider } from '@/providers/theme-provider';
import { FailureScreen } from '@/ui/components/failure-screen';
import { useColors } from '@/ui/theme';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { device, logger } = useServices();
  useEffect(() => {
    logger.logError('render', error);
    device.hideSplashScreen();
  }, [device, logger, error]);
  return (
    <ThemeProvider>
      <FailureScreen title="This screen could not be shown" onRetry={() => void retry()} />
    </ThemeProvider>
  );
}

function RootStack(): ReactElement {
  const colors = useColors();
  const { disclaimerAccepted } = useSettings();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        contentStyle: { backgroundColor: colors.canvas },
      }}
    >
      <Stack.Protected guard={disclaimerAccepted}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!disclaimerAccepted}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
