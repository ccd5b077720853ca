import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from '../../src/config.js';

/**
 * Runs a script of src/cli/ on a test's storage. Resolves with { stdout, stderr }, or rejects with them and `code`.
 */
export function runScript({ databaseUrl, mediaDirectory }, scriptName, scriptArguments, environment = {}) {
  const scriptPath = path.join(SERVER_DIRECTORY, 'src/cli', scriptName);
  const env = { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, ...environment };

  return promisify(execFile)(process.execPath, [scriptPath, ...scriptArguments], { env });
}
