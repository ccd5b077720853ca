import { runInTransaction } from '../database/pool.js';
import { diffTable, getContentVersions, listAffectedKeys } from './changes.js';
import { checkContent } from './checkContent.js';
import { readContentDirectory } from './csv/readContentDirectory.js';
import { convertMedia } from './media/convertMedia.js';
import { createMediaStage } from './mediaStore.js';
import { completeRows, mergeContent } from './mergeContent.js';
import { ContentError, createProblemList } from './problems.js';
import * as queries from './queries.js';
import { TABLES } from './tables/index.js';

async function buildContent(files, context) {
  const { storedContent, shouldPrune, errors, warnings } = context;

  files.forEach(file => completeRows(file, storedContent));
  await convertMedia(files, context);

  const content = mergeContent(storedContent, files, shouldPrune);
  checkContent(files, content, context);

  const problems = errors.formatLines();
  if (problems.length > 0) {
    throw new ContentError(problems, warnings.formatLines());
  }

  return content;
}

async function saveContent(client, changes, content, { storedContent, stage, onProgress }) {
  // Files are in place before the commit, so the API never lists one that is missing.
  await stage.publish();

  const tableChanges = changes.filter(change => listAffectedKeys(change).length > 0);
  if (tableChanges.length === 0) {
    return;
  }

  await queries.insertMediaFiles(client, stage.newMediaFiles);
  for (const change of tableChanges) {
    onProgress(`Saving ${change.table.fileName}`);
    await queries.replaceRecords(client, change, content);
  }

  await queries.updateContentVersions(client, getContentVersions(tableChanges, storedContent, content));
  await queries.incrementRevision(client);
}

/**
 * Imports the content files in `contentDirectory` in one transaction. Returns `{ changes, warnings }`, with one
 * entry in `changes` for each file. Throws a ContentError that lists every problem, having changed nothing.
 */
export async function importContent({
  pool,
  contentDirectory,
  mediaDirectory,
  shouldPrune = false,
  isDryRun = false,
  onProgress = () => {}
}) {
  const errors = createProblemList();
  const warnings = createProblemList();

  const files = await readContentDirectory(contentDirectory, { errors, warnings, onProgress });

  return runInTransaction(pool, async client => {
    await queries.lockContent(client);
    const storedContent = await queries.selectContent(client);
    const stage = await createMediaStage(mediaDirectory, await queries.selectMediaFiles(client));
    const context = { contentDirectory, shouldPrune, storedContent, stage, errors, warnings, onProgress };

    try {
      const content = await buildContent(files, context);
      const importedTables = TABLES.filter(table => files.some(file => file.table === table));
      const changes = importedTables.map(table => diffTable(table, storedContent, content));

      if (!isDryRun) {
        await saveContent(client, changes, content, context);
      }

      return { changes, warnings: warnings.formatLines() };
    } finally {
      await stage.dispose();
    }
  });
}
