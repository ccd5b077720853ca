import AsyncStorage, { createAsyncStorage } from '@react-native-async-storage/async-storage';

// On iOS, AsyncStorage's prebuilt framework excludes every named database from backup. Only the default store can
// opt in, through RCTAsyncStorageExcludeFromBackup in Info.plist. Android's backup rules include the same store.
export const userStorage = AsyncStorage;

export const cacheStorage = createAsyncStorage('cache');
