import { createApiClient } from 'api/client';
import { createQueryClient } from 'api/queryClient';
import { createStorageFailureHandler } from 'helpers/storageAlerts';
import { createWakeLock } from 'helpers/wakeLock';
import { initializeLocales } from 'locales';
import { getDefaultOptions } from 'navigation/options';
import { createScreenTracker } from 'navigation/screenTracker';
import { getRootLayout } from 'navigation/tabs';
import { createContentCache } from 'offline/contentCache';
import { createDownloadManager } from 'offline/downloadManager';
import { registerAppScreens } from 'screens';
import { createStore } from 'store';

function createServices(platform) {
  const api = createApiClient(platform.config.apiUrl);
  const queryClient = createQueryClient(platform.network);
  const contentCache = createContentCache(platform.cacheStorage);
  const store = createStore({
    storage: platform.userStorage,
    onStorageFailure: createStorageFailureHandler(platform.dialogs)
  });
  const wakeLock = createWakeLock(platform.keepAwake);
  const downloadManager = createDownloadManager({ platform, store, api, queryClient, wakeLock });
  const screenTracker = createScreenTracker(platform.navigation);

  return { platform, api, queryClient, contentCache, store, downloadManager, screenTracker, wakeLock };
}

/** Starts the app on `platform`, the object that holds everything that exists only on a phone. */
export function startApp(platform) {
  const { navigation } = platform;

  initializeLocales();
  const services = createServices(platform);
  registerAppScreens(services);

  // Android emits this event again when it recreates the activity while JavaScript keeps running.
  navigation.events().registerAppLaunchedListener(() => {
    navigation.setDefaultOptions(getDefaultOptions());
    navigation.setRoot(getRootLayout());
  });

  services.downloadManager.start();

  return services;
}
