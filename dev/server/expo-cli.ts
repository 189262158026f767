import { resolve } from 'node:path';

export const PREVIEW_DIRECTORY = resolve(__dirname, '..');

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // One bundle, as on a phone: a dynamic import must not make a request.
  EXPO_NO_BUNDLE_SPLITTING: '1',
  EXPO_NO_METRO_LAZY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
