import { parse } from 'node:path';
import { group } from 'd3-array';
import pick from 'lodash/pick.js';
import pMap from 'p-map';

import { readInputFile, resolveMediaPath } from '../inputFiles.js';
import { hashBytes } from '../mediaStore.js';
import { describeCell, getInputErrorMessage } from '../problems.js';
import { listRecords } from '../records.js';

// sharp runs on libuv's thread pool, which has four threads.
const CONVERSION_CONCURRENCY = 4;

/** Returns one job for each distinct path in a column, with the rows that name it. */
function listColumnJobs({ table, rows }, columnName, storedContent) {
  const storedRecords = listRecords(storedContent[table.name]).filter(record => record[columnName]);
  const storedRecordsByHash = new Map(storedRecords.map(record => [parse(record[columnName]).name, record]));

  const rowsByPath = group(
    rows.filter(row => columnName in row.cells),
    row => row.values[columnName]
  );
  const mediaType = table.mediaColumns[columnName];

  return [...rowsByPath].map(([path, pathRows]) => ({
    path,
    rows: pathRows,
    table,
    columnName,
    mediaType,
    storedRecordsByHash
  }));
}

function isPublished(record, { columnName, mediaType }, stage) {
  return (
    stage.isOriginalPublished(record[columnName]) &&
    mediaType.imageColumns.every(imageColumn => stage.isImagePublished(record[imageColumn]))
  );
}

async function convertFile(job, { contentDirectory, stage, warnings }) {
  const { path, rows, columnName, mediaType, storedRecordsByHash } = job;
  const bytes = await readInputFile(await resolveMediaPath(contentDirectory, path), mediaType.maxSizeBytes);
  const sha256 = hashBytes(bytes);

  // Besides saving time, reuse keeps content versions stable when a new sharp release encodes differently.
  const storedRecord = storedRecordsByHash.get(sha256);
  if (storedRecord && isPublished(storedRecord, job, stage)) {
    return { ...pick(storedRecord, mediaType.outputColumns), [columnName]: storedRecord[columnName] };
  }

  const { extension, outputs, warning } = await mediaType.convert(bytes, stage);
  if (warning) {
    warnings.add(rows[0], `${describeCell(rows[0], columnName)} ${warning}`);
  }

  const originalName = `${sha256}.${extension}`;
  await stage.addOriginal(originalName, bytes);

  return { ...outputs, [columnName]: originalName };
}

async function getJobValues(job, context) {
  const blankOutputs = pick(job.table.blankValues, job.mediaType.outputColumns);
  if (!job.path) {
    return blankOutputs;
  }

  try {
    return await convertFile(job, context);
  } catch (error) {
    for (const row of job.rows) {
      context.errors.add(row, `${describeCell(row, job.columnName)} ${getInputErrorMessage(error)}`);
    }

    return blankOutputs;
  }
}

/** Replaces each media path in the rows' values with its stored file name, and adds the columns derived from it. */
export async function convertMedia(files, context) {
  const jobs = files.flatMap(file =>
    Object.keys(file.table.mediaColumns).flatMap(columnName => listColumnJobs(file, columnName, context.storedContent))
  );
  const fileCount = jobs.filter(job => job.path).length;
  let doneCount = 0;

  async function runJob(job) {
    const values = await getJobValues(job, context);
    for (const row of job.rows) {
      Object.assign(row.values, values);
    }

    if (job.path) {
      doneCount += 1;
      context.onProgress(`Processed ${doneCount} of ${fileCount} media files`);
    }
  }

  await pMap(jobs, runJob, { concurrency: CONVERSION_CONCURRENCY });
}
