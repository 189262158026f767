import { useEffect, useState, type ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import type { Services } from '@/services/services';

import { browserComponents } from '../stand-ins/browser-components';
import { launchPreview } from './launch-preview';

export function PreviewApp({ parameters }: { parameters: URLSearchParams }): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  useEffect(() => {
    launchPreview(parameters).then(setServices, (error: unknown) => {
      console.error(error);
      setErrorText(String(error));
    });
  }, [parameters]);

  if (errorText !== null) return <pre role="alert">The preview could not start. {errorText}</pre>;
  return services && <AppRoot services={services} components={browserComponents} />;
}
