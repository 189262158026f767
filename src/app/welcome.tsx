import type { ReactElement } from 'react';

import { useWrite } from '@/hooks/use-write';
import { acceptDisclaimer } from '@/services/reminder-permission';
import { WelcomeScreen } from '@/ui/welcome/welcome-screen';

export default function WelcomeRoute(): ReactElement {
  const runWrite = useWrite();
  return <WelcomeScreen onAccept={() => void runWrite(acceptDisclaimer)} />;
}
