import { spawn } from 'node:child_process';
import { once } from 'node:events';
import waitFor from 'p-wait-for';

import { PROJECT_DIRECTORY } from './paths.mjs';

const POLL_INTERVAL_MS = 200;

/** The failure of a script, which has already printed the cause. */
export class ScriptError extends Error {}

function spawnNode(args, { env, isQuiet }) {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', isQuiet ? 'ignore' : 'inherit', 'inherit']
  });

  const killChild = () => child.kill();
  process.on('exit', killChild);
  child.on('exit', () => process.off('exit', killChild));

  return child;
}

/** Returns the exit code, the name of the signal that killed `child`, or null while it runs. */
function getExitStatus(child) {
  return child.exitCode ?? child.signalCode;
}

function isListening(url) {
  return fetch(url, { method: 'HEAD' }).then(
    () => true,
    () => false
  );
}

/** Runs a Node script to completion. */
export async function runScript(args, options) {
  const [exitCode] = await once(spawnNode(args, options), 'exit');
  if (exitCode !== 0) {
    throw new ScriptError(`${args[0]} exited with code ${exitCode}`);
  }
}

/** Starts a Node script and resolves when it answers HTTP requests on `port`, which must be free. */
export async function startService(args, { port, ...options }) {
  const url = `http://localhost:${port}`;
  const child = spawnNode(args, options);
  const exit = once(child, 'exit');

  await waitFor(() => getExitStatus(child) !== null || isListening(url), { interval: POLL_INTERVAL_MS });
  if (getExitStatus(child) !== null) {
    throw new Error(`${args[0]} exited with status ${getExitStatus(child)} before listening on port ${port}`);
  }

  async function stop() {
    child.kill();
    await exit;
  }

  return { url, stop };
}
