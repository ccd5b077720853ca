import { countMatchingPosts, deleteBlock, insertBlock, parseBlockTarget, selectBlocks } from '../feeds/blocklist.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run feeds:blocklist -- add HANDLE_OR_URL | remove HANDLE_OR_URL | list';

function parseTargetArgument(text) {
  const target = parseBlockTarget(text);

  if (!target) {
    throw new Error(`${JSON.stringify(text)} is neither a handle such as @name@example.org nor an http(s) URL.`);
  }

  return target;
}

async function addBlock(pool, target) {
  await insertBlock(pool, target);
  const postCount = await countMatchingPosts(pool, target);

  console.log(`Blocked ${target}. Cached posts hidden: ${postCount}.`);

  if (postCount === 0) {
    console.error('Warning: no cached post matches. Use the handle that the app shows or the link that it opens.');
  }
}

async function removeBlock(pool, target) {
  if (!(await deleteBlock(pool, target))) {
    throw new Error(`${target} is not blocked.`);
  }

  console.log(`Unblocked ${target}.`);
}

async function printBlocks(pool) {
  const lines = (await selectBlocks(pool)).map(block => `${block.createdAt.toISOString()}  ${block.target}`);

  console.log(lines.join('\n') || 'Nothing is blocked.');
}

await runCommand(({ pool }) => {
  const [action, ...operands] = process.argv.slice(2);

  if (action === 'add' && operands.length === 1) {
    return addBlock(pool, parseTargetArgument(operands[0]));
  }

  if (action === 'remove' && operands.length === 1) {
    return removeBlock(pool, parseTargetArgument(operands[0]));
  }

  if (action === 'list' && operands.length === 0) {
    return printBlocks(pool);
  }

  throw new Error(USAGE);
});
