import '@expo/metro-runtime';

// This import comes first: it removes the preview's parameters before the router reads the URL.
import { launchUrl } from './preview/launch-url';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { DesktopPreview } from './panel/desktop-preview';
import { PreviewApp } from './preview/preview-app';

const MIN_DESKTOP_WIDTH = 860;

// The desktop layout loads this page again in a phone-sized frame.
const isDesktop = window.innerWidth >= MIN_DESKTOP_WIDTH;

function PreviewRoot(): ReactElement {
  if (isDesktop) return <DesktopPreview launchUrl={launchUrl} />;
  return <PreviewApp parameters={launchUrl.searchParams} />;
}

registerRootComponent(PreviewRoot);
