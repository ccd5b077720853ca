import path from 'node:path';
import { parseArgs } from 'node:util';

/**
 * Resolves a path against the directory in which npm was called, because npm runs scripts in server/.
 */
export function resolveArgumentPath(argumentPath) {
  return path.resolve(process.env.INIT_CWD ?? '.', argumentPath);
}

/**
 * Parses the arguments of a command that takes one path and any of `flagNames`. Anything else throws `usage`.
 */
export function parsePathArguments(usage, flagNames = []) {
  const { values, positionals } = parseArgs({ strict: false });
  const hasValidFlags = Object.entries(values).every(([name, value]) => flagNames.includes(name) && value === true);

  if (positionals.length !== 1 || !hasValidFlags) {
    throw new Error(`Usage: ${usage}`);
  }

  return { resolvedPath: resolveArgumentPath(positionals[0]), flags: values };
}
