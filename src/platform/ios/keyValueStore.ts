import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../KeyValueStore';

// A named store is part of device backups; the package's default store is not.
export const keyValueStore: KeyValueStore = createAsyncStorage('preferences');
