import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';

import { SERVER_DIRECTORY } from '../../src/config.js';
import { runScript } from '../helpers/commands.js';
import { FORESTS_CSV, setUpContentStore } from '../helpers/content.js';

const store = await setUpContentStore();

describe('content:import', () => {
  it('lists what would be added, changed and removed with --dry-run', async () => {
    await store.importFiles({ 'forests.csv': FORESTS_CSV });
    const directory = await store.writeDirectory({
      'forests.csv': ['id,name,lat,lng', 'dalby,Dalby Woods,54.28,-0.69', 'kielder,Kielder,55.23,-2.58']
    });

    const { stdout } = await runScript(store, 'importContent.js', [directory, '--dry-run', '--prune']);

    assert.deepEqual(stdout.trimEnd().split('\n'), [
      'forests: 1 added, 1 changed, 1 removed',
      '  add kielder',
      '  change dalby: name',
      '  remove grizedale',
      'This was a dry run. Nothing was published.'
    ]);
  });

  it('publishes nothing when npm has consumed --dry-run', async () => {
    const directory = await store.writeDirectory({ 'forests.csv': FORESTS_CSV });

    await runScript(store, 'importContent.js', [directory], { npm_config_dry_run: 'true' });

    assert.deepEqual(await store.selectRows('SELECT id FROM forests'), []);
  });

  it('prints the problems and exits with code 1', async () => {
    const directory = await store.writeDirectory({ 'forests.csv': ['id,name,lat,lng', 'dalby,,54.28,-0.69'] });

    await assert.rejects(runScript(store, 'importContent.js', [directory]), {
      code: 1,
      stderr: /forests.csv row 2: name is blank and is required\nProblems found: 1. Nothing was published.\n$/
    });
  });

  it('prints its usage instead of publishing when a flag is mistyped', async () => {
    const directory = await store.writeDirectory({ 'forests.csv': FORESTS_CSV });

    await assert.rejects(runScript(store, 'importContent.js', [directory, '--dryrun']), { code: 1, stderr: /^Usage:/ });
  });

  it('prints the warnings of a refused import', async () => {
    const directory = await store.writeDirectory({ 'forest.csv': FORESTS_CSV });

    await assert.rejects(runScript(store, 'importContent.js', [directory]), {
      stderr: /Warning: forest.csv: the file is ignored/
    });
  });
});

describe('content:export', () => {
  it('writes header-only files from an empty store', async () => {
    const directory = await store.writeDirectory({});

    await runScript(store, 'exportContent.js', [directory]);

    assert.equal(
      await fs.readFile(path.join(directory, 'notices.csv'), 'utf8'),
      '\uFEFFid,forest_id,severity,title,starts_at,ends_at,body,trail_id\r\n'
    );
  });
});

describe('trees:export', () => {
  it('writes the 60 shipped trees', async () => {
    await store.importDirectory(path.join(SERVER_DIRECTORY, 'data'));
    const outputPath = path.join(await store.writeDirectory({}), 'trees.json');

    await runScript(store, 'exportTrees.js', [outputPath]);

    assert.equal(JSON.parse(await fs.readFile(outputPath, 'utf8')).length, 60);
  });
});
