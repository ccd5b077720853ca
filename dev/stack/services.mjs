import { MEDIA_DIRECTORY } from './paths.mjs';
import { startService } from './processes.mjs';

export function startApiServer({ port, previewPort, databaseUrl, env }) {
  return startService(['server/src/server.js'], {
    port,
    isQuiet: true,
    env: {
      PORT: port,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY,
      CORS_ORIGIN: `http://localhost:${previewPort},http://127.0.0.1:${previewPort}`,
      ...env
    }
  });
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
