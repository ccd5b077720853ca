import { importContent } from '../content/importContent.js';
import { ContentError } from '../content/problems.js';
import { parsePathArguments } from './arguments.js';
import { runCommand } from './runCommand.js';

const USAGE = 'npm run content:import -- DIRECTORY [--dry-run] [--prune]';
const PROGRESS_INTERVAL_MS = 1000;

function parseArguments() {
  const { resolvedPath, flags } = parsePathArguments(USAGE, ['dry-run', 'prune']);

  return {
    contentDirectory: resolvedPath,
    // When the "--" is forgotten, npm takes --dry-run for itself and still runs the script.
    isDryRun: flags['dry-run'] || process.env.npm_config_dry_run === 'true',
    shouldPrune: flags.prune
  };
}

function createProgressPrinter() {
  let lastPrintTimeMs = performance.now();

  return message => {
    if (performance.now() - lastPrintTimeMs >= PROGRESS_INTERVAL_MS) {
      lastPrintTimeMs = performance.now();
      console.error(`${message}…`);
    }
  };
}

function printChange({ table, addedKeys, changedKeys, changedColumnsByKey, removedKeys }, shouldListKeys) {
  console.log(
    `${table.label}: ${addedKeys.length} added, ${changedKeys.length} changed, ${removedKeys.length} removed`
  );

  if (shouldListKeys) {
    addedKeys.forEach(key => console.log(`  add ${key}`));
    changedKeys.forEach(key => console.log(`  change ${key}: ${changedColumnsByKey.get(key).join(', ')}`));
    removedKeys.forEach(key => console.log(`  remove ${key}`));
  }
}

function printWarnings(warnings) {
  warnings.forEach(warning => console.error(`Warning: ${warning}`));
}

await runCommand(async ({ config, pool }) => {
  const options = { ...parseArguments(), mediaDirectory: config.mediaDirectory, onProgress: createProgressPrinter() };

  try {
    const { changes, warnings } = await importContent({ pool, ...options });

    changes.forEach(change => printChange(change, options.isDryRun));
    printWarnings(warnings);
    console.log(options.isDryRun ? 'This was a dry run. Nothing was published.' : 'The import is complete.');
  } catch (error) {
    if (error instanceof ContentError) {
      printWarnings(error.warnings);
      error.message += `\nProblems found: ${error.problems.length}. Nothing was published.`;
    }

    throw error;
  }
});
