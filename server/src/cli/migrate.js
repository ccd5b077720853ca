import { parseArgs } from 'node:util';

import { createDatabaseIfAbsent, migrateDatabase } from '../database/setup.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ config, pool }) => {
  const { values } = parseArgs({ options: { 'create-database': { type: 'boolean' } } });

  if (values['create-database']) {
    await createDatabaseIfAbsent(config.databaseUrl);
  }

  const migrationNames = await migrateDatabase(pool);

  console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}.` : 'The database is up to date.');
});
