import { writeFile } from 'node:fs/promises';

import { exportTrees } from '../content/exportTrees.js';
import { parsePathArguments } from './arguments.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ pool }) => {
  const { resolvedPath: outputPath } = parsePathArguments('npm run trees:export -- OUTPUT_PATH');

  const trees = await exportTrees(pool);
  if (trees.length === 0) {
    throw new Error('The database has no trees. Import server/data first.');
  }

  await writeFile(outputPath, `${JSON.stringify(trees, null, 2)}\n`);
  console.log(`Wrote ${trees.length} trees to ${outputPath}`);
});
