import path from 'node:path';
import { parseArgs } from 'node:util';

import { importGazetteer } from '../gazetteer/importGazetteer.js';
import { resolveArgumentPath } from './arguments.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ pool }) => {
  const { positionals } = parseArgs({ allowPositionals: true });

  const { settlementCount, districtCount, postcodeCount } = await importGazetteer({
    pool,
    sourcePaths: positionals.map(resolveArgumentPath),
    onFileRead: ({ filePath, placeCount }) => console.log(`${path.basename(filePath)}: ${placeCount} places in England`)
  });

  console.log(
    `The gazetteer has ${settlementCount} settlements, ${districtCount} postcode districts and ${postcodeCount} postcodes.`
  );
});
