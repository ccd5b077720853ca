import { parseArgs } from 'node:util';

import { exportContent } from '../content/exportContent.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

await runCommand(async ({ config, pool }) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run content:export -- DIRECTORY');
  }

  const outputDirectory = resolveArgumentPath(positionals[0]);
  const files = await exportContent({ pool, outputDirectory, mediaDirectory: config.mediaDirectory });

  for (const { fileName, rowCount } of files) {
    console.log(`${fileName}: ${rowCount} ${rowCount === 1 ? 'row' : 'rows'}`);
  }
  console.log(`Exported to ${outputDirectory}`);
});
