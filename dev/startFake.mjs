import { once } from 'node:events';

import { createFakeServer } from './fake-server/index.mjs';
import { runDevelopmentStack } from './stack/development.mjs';

await runDevelopmentStack(async ({ port }) => {
  const app = await createFakeServer();
  await once(app.listen(port), 'listening');

  return { url: `http://localhost:${port}` };
});
