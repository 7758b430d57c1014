import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../types/storage';

export const storage: KeyValueStorage = createAsyncStorage('tumako');
