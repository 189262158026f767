import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { cleanUpAtLaunch } from '@/services/file-cleanup';
import { syncDoses } from '@/services/sync-schedule';
import { FailureScreen } from '@/ui/components/failure-screen';
import { FONT_ASSETS } from '@/ui/tokens/font-assets';

import { useServices } from './services-context';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Keeps the splash screen up until the fonts, the database and the settings have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [status, setStatus] = useState<StartupStatus>('loading');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    services.initialize().then(
      () => {
        cleanUpAtLaunch(services);
        // Otherwise Today's first frame would show the doses as of the last launch.
        syncDoses(services);
        setStatus('ready');
      },
      (error: unknown) => {
        services.logger.logError('initialize', error);
        setStatus('failed');
      },
    );
  }, [services, attemptCount]);

  const isSettled = status !== 'loading' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isSettled) services.device.hideSplashScreen();
  }, [services, isSettled]);

  if (!isSettled) return null;
  if (status === 'ready') return children;
  return (
    <FailureScreen
      title="Your records could not be opened"
      message="Nothing was changed or deleted. If the phone’s storage is full, free some space and retry."
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
