import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { exportTrees } from '../content/exportTrees.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

await runCommand(async ({ pool }) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run trees:export -- OUTPUT_PATH');
  }

  const trees = await exportTrees(pool);
  if (trees.length === 0) {
    throw new Error('The database has no trees. Import server/data first.');
  }

  const outputPath = resolveArgumentPath(positionals[0]);
  await writeFile(outputPath, `${JSON.stringify(trees, null, 2)}\n`);
  console.log(`Wrote ${trees.length} trees to ${outputPath}`);
});
