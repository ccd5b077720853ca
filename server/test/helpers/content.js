import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, beforeEach } from 'node:test';

import { importContent } from '../../src/content/importContent.js';
import { ContentError } from '../../src/content/problems.js';
import { createTestDatabase } from './database.js';
import { deleteContent } from './records.js';

export const FORESTS_CSV = ['id,name,lat,lng', 'dalby,Dalby Forest,54.28,-0.69', 'grizedale,Grizedale,54.34,-3.02'];

/**
 * Creates a content store for one test file and empties it before each test. `files` arguments map a relative path
 * to a buffer, a string or an array of lines.
 */
export async function setUpContentStore() {
  const { pool, databaseUrl, dropDatabase } = await createTestDatabase();
  const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'spinney-content-'));
  const mediaDirectory = path.join(rootDirectory, 'media');

  async function clearContent() {
    await deleteContent(pool);
    await pool.query('UPDATE content_revision SET revision = 0');
    await fs.rm(mediaDirectory, { recursive: true, force: true });
  }

  async function writeDirectory(files) {
    const directory = await fs.mkdtemp(path.join(rootDirectory, 'files-'));

    for (const [relativePath, data] of Object.entries(files)) {
      await fs.mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
      await fs.writeFile(path.join(directory, relativePath), Array.isArray(data) ? data.join('\n') : data);
    }

    return directory;
  }

  const importDirectory = (contentDirectory, options) =>
    importContent({ pool, contentDirectory, mediaDirectory, ...options });
  const importFiles = async (files, options) => importDirectory(await writeDirectory(files), options);

  async function getImportProblems(files, options) {
    const result = await importFiles(files, options).catch(error => error);
    assert.ok(result instanceof ContentError, `Expected a ContentError, but the result was ${result}`);

    return result.problems;
  }

  const selectRows = async sql => (await pool.query(sql)).rows;

  beforeEach(clearContent);
  after(async () => {
    await dropDatabase();
    await fs.rm(rootDirectory, { recursive: true });
  });

  return {
    pool,
    databaseUrl,
    mediaDirectory,
    clearContent,
    writeDirectory,
    importDirectory,
    importFiles,
    getImportProblems,
    selectRows
  };
}
