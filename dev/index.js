import { createRoot } from 'react-dom/client';

import { startApp } from '../app/main';
import { AlertHost } from './preview/alertHost';
import { NavigationHost } from './preview/navigationHost';
import { createPreviewPlatform } from './preview/platform';

async function startPreview() {
  const rootElement = document.getElementById('root');
  const queryParameters = Object.fromEntries(new URLSearchParams(window.location.search));
  const platform = await createPreviewPlatform({ apiUrl: rootElement.dataset.apiUrl, ...queryParameters });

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
