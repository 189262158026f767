import '@expo/metro-runtime';

// This import comes first: it removes the preview's parameters before the router reads the URL.
import { launchParameters } from './preview/launch-parameters';

import { registerRootComponent } from 'expo';

import { PreviewApp } from './preview/preview-app';

registerRootComponent(() => <PreviewApp parameters={launchParameters} />);
