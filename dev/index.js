import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';

import { startApp } from '../app/main';
import { AlertHost } from './preview/alertHost';
import { NavigationHost } from './preview/navigationHost';
import { createPreviewPlatform } from './preview/platform';

async function startPreview() {
  const rootElement = document.getElementById('root');
  const queryParameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const platform = await createPreviewPlatform({ apiUrl: rootElement.dataset.apiUrl, ...queryParameters });

  // react-native-web always reports 1. Layouts that adapt to large text read this value.
  Dimensions.get('window').fontScale = Number(queryParameters.fontScale ?? 1);

  // Browser tests and the console reach the fakes through this, for example to remove the position signal.
  window.spinney = startApp(platform);

  createRoot(rootElement).render(
    <>
      <NavigationHost navigation={platform.navigation} />
      <AlertHost dialogs={platform.dialogs} />
    </>
  );
}

startPreview();
