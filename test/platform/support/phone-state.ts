import { Platform } from 'react-native';

export function setPlatform(os: 'ios' | 'android'): void {
  Platform.OS = os;
}

/** Resolves once the promise chains that are already running have settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
