import os from 'node:os';

import { prepareDatabase } from './stack/database.mjs';
import { runDevelopmentStack } from './stack/development.mjs';
import { startApiServer } from './stack/services.mjs';

const DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${encodeURIComponent(os.userInfo().username)}@localhost/spinney_development`;

await runDevelopmentStack(async ports => {
  await prepareDatabase(DATABASE_URL);

  return startApiServer({ ...ports, databaseUrl: DATABASE_URL });
});
