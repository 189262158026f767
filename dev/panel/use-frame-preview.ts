import { useEffect, useState, type RefObject } from 'react';

import type { PreviewHandle } from '../preview/preview-handle';

const POLL_INTERVAL_MS = 200;

/**
 * Returns the handle of the app in the frame, or null while it launches. The fakes are mutable and
 * emit no events, so the caller renders again at each poll. The address follows the app's route.
 */
export function useFramePreview(
  frameRef: RefObject<HTMLIFrameElement | null>,
): PreviewHandle | null {
  const [{ preview }, setPoll] = useState<{ preview: PreviewHandle | null }>({ preview: null });
  useEffect(() => {
    const intervalId = setInterval(() => {
      const frameWindow = frameRef.current?.contentWindow;
      setPoll({ preview: frameWindow?.preview ?? null });
      if (frameWindow?.preview && frameWindow.location.href !== location.href) {
        history.replaceState(null, '', frameWindow.location.href);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [frameRef]);
  return preview;
}
