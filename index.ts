import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import { nativeComponents } from '@/platform/expo/native-components';
import { createExpoPlatform } from '@/platform/expo/platform';
import { createServices } from '@/services/create-services';

// `StartupGate` hides the splash screen once the database and the fonts have loaded.
void preventAutoHideAsync();

// This defines the notification task and subscribes to responses, so it must stay at module scope:
// after an action on a terminated app, Android evaluates this file and renders nothing.
const services = createServices(createExpoPlatform());

function PhoneApp(): ReactElement {
  return createElement(AppRoot, { services, components: nativeComponents });
}

registerRootComponent(PhoneApp);
