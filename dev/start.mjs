import { existsSync } from 'node:fs';

import { runDevelopmentStack } from './stack/development.mjs';
import { startApiServer } from './stack/services.mjs';

await runDevelopmentStack(async ports => {
  if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
    throw new Error('server/node_modules is missing. Run "npm ci --prefix server" first.');
  }

  // This module imports the server's packages, so a static import would fail before the check above.
  const { getDevelopmentDatabaseUrl, prepareDatabase } = await import('./stack/database.mjs');
  const databaseUrl = getDevelopmentDatabaseUrl();
  await prepareDatabase(databaseUrl);

  return startApiServer({ ...ports, databaseUrl });
});
