import getPort from 'get-port';

import { ScriptError } from './processes.mjs';
import { startPhoneBundler, startPreview } from './services.mjs';

const API_PORT = Number(process.env.PORT || 4000);
const FEED_PROVIDER_PORT = API_PORT + 1;
const METRO_PORT = Number(process.env.RCT_METRO_PORT || 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8090);

async function assertPortIsFree(port, variableName) {
  if ((await getPort({ port })) !== port) {
    throw new Error(
      `Port ${port} is not available. Stop the program that uses it, or set ${variableName} to a free port.`
    );
  }
}

async function startServices(startApi) {
  await assertPortIsFree(API_PORT, 'PORT');
  await assertPortIsFree(FEED_PROVIDER_PORT, 'PORT');
  await assertPortIsFree(METRO_PORT, 'RCT_METRO_PORT');
  await assertPortIsFree(PREVIEW_PORT, 'PREVIEW_PORT');

  const api = await startApi({ port: API_PORT, feedProviderPort: FEED_PROVIDER_PORT, previewPort: PREVIEW_PORT });
  const phoneBundler = await startPhoneBundler({ port: METRO_PORT });

  console.log('Building the preview…');
  const preview = await startPreview({ port: PREVIEW_PORT, apiUrl: api.url });

  console.log(`
Spinney is running. Ctrl-C stops it.

  Preview           ${preview.url}
  API               ${api.url}
  Metro for phones  ${phoneBundler.url}
  Gallery and news  ${api.feedProviderUrl ?? api.url}
`);
}

/** Runs the API that `startApi` starts, Metro and the preview, until the process is interrupted. */
export async function runDevelopmentStack(startApi) {
  // An explicit exit emits the 'exit' event, on which the child processes are killed.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit());
  }

  try {
    await startServices(startApi);
  } catch (error) {
    if (!(error instanceof ScriptError)) {
      console.error(error.message);
    }
    process.exit(1);
  }
}
