import { exportContent } from '../content/exportContent.js';
import { parsePathArguments } from './arguments.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ config, pool }) => {
  const { resolvedPath: outputDirectory } = parsePathArguments('npm run content:export -- DIRECTORY');
  const files = await exportContent({ pool, outputDirectory, mediaDirectory: config.mediaDirectory });

  for (const { fileName, rowCount } of files) {
    console.log(`${fileName}: ${rowCount} ${rowCount === 1 ? 'row' : 'rows'}`);
  }
  console.log(`Exported to ${outputDirectory}`);
});
