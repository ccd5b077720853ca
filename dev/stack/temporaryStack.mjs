import getPort from 'get-port';

import { createTestDatabase } from '../../server/test/helpers/database.js';
import { prepareDatabase, runServerCommand } from './database.mjs';
import { startApiServer, startPreview } from './services.mjs';

/** Starts the real server and the preview on free ports, with the sample content in a temporary database. */
export async function startTemporaryStack() {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const services = [];

  async function stop() {
    await Promise.all(services.map(service => service.stop()));
    await dropDatabase();
  }

  try {
    await prepareDatabase(databaseUrl);

    const previewPort = await getPort();
    const apiServer = await startApiServer({ port: await getPort(), feedProviderPort: 0, previewPort, databaseUrl });
    services.push(apiServer);
    const preview = await startPreview({ port: previewPort, apiUrl: apiServer.url });
    services.push(preview);

    return {
      previewUrl: preview.url,
      importContent: directory => runServerCommand(databaseUrl, 'importContent', directory),
      stopApiServer: apiServer.stop,
      stop
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
