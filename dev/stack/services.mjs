import { startFakeFeedProvider } from '../fake-feed-provider/index.mjs';
import { MEDIA_DIRECTORY } from './paths.mjs';
import { startService } from './processes.mjs';

/** Starts the real server, with its gallery and news clients pointed at the fake feed provider. */
export async function startApiServer({ port, feedProviderPort, previewPort, databaseUrl }) {
  const feedProvider = await startFakeFeedProvider({ port: feedProviderPort });
  const env = {
    PORT: port,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY,
    CORS_ORIGIN: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
    ...feedProvider.env
  };

  try {
    const server = await startService(['server/src/server.js'], { port, env, isQuiet: true });

    return { url: server.url, feedProviderUrl: feedProvider.url, stop: () => server.stop().then(feedProvider.stop) };
  } catch (error) {
    await feedProvider.stop();
    throw error;
  }
}

export function startPhoneBundler({ port }) {
  return startService(['node_modules/.bin/react-native', 'start', '--no-interactive', '--port', port], { port });
}

/** Resolves when the preview's bundle is built, so that the first page load is immediate. */
export async function startPreview({ port, apiUrl }) {
  const args = [
    'node_modules/.bin/metro',
    'serve',
    '--config',
    'dev/preview/metro.config.js',
    '--host',
    '127.0.0.1',
    '--port',
    port
  ];
  const preview = await startService(args, { port, isQuiet: true, env: { API_URL: apiUrl } });

  const response = await fetch(`${preview.url}/dev/index.bundle?platform=web`);
  const body = await response.text();
  if (!response.ok) {
    await preview.stop();
    throw new Error(`The preview bundle failed with HTTP ${response.status}: ${body}`);
  }

  return preview;
}
