import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../key-value-store';

/** `RCTAsyncStorageExcludeFromBackup` in app.json keeps its files out of iCloud. */
export const keyValueStore: KeyValueStore = AsyncStorage;
