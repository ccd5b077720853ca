import { execFileSync } from 'node:child_process';

import { createTestDatabase } from '../../server/test/helpers/database.js';

// A temporary database holds exactly the trees of server/data/trees.csv, whatever a development database contains.
const { databaseUrl, dropDatabase } = await createTestDatabase();
const options = { env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: process.cwd() }, stdio: 'inherit' };

try {
  execFileSync(process.execPath, ['server/src/cli/importContent.js', 'server/data'], options);
  execFileSync(process.execPath, ['server/src/cli/exportTrees.js', 'app/assets/trees/trees.json'], options);
} finally {
  await dropDatabase();
}
