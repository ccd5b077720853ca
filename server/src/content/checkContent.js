import { group } from 'd3-array';

import { checkReferences } from './checkReferences.js';
import { formatMegabytes, MAX_FOREST_DOWNLOAD_BYTES } from './limits.js';
import { warnOfUnlikelyPositions } from './positionWarnings.js';
import { describeCell } from './problems.js';
import { listRecords } from './records.js';
import { TABLES } from './tables/index.js';
import { trailsTable } from './tables/trails.js';

function checkIds(rows, storedIds, errors) {
  const storedIdsByLowerCase = new Map([...storedIds].map(id => [id.toLowerCase(), id]));
  const rowsByLowerCase = group(
    rows.filter(row => row.values.id),
    row => row.values.id.toLowerCase()
  );

  for (const [lowerCaseId, [firstRow, ...duplicateRows]] of rowsByLowerCase) {
    for (const row of duplicateRows) {
      errors.add(row, `${describeCell(row, 'id')} is already used in row ${firstRow.rowNumber}`);
    }

    // Spreadsheets capitalise words, which would otherwise publish a second copy of the record.
    const storedId = storedIdsByLowerCase.get(lowerCaseId);
    if (storedId && storedId !== firstRow.values.id) {
      errors.add(
        firstRow,
        `${describeCell(firstRow, 'id')} differs only in letter case from the published id "${storedId}"`
      );
    }
  }
}

function checkDownloadSizes(content, stage, errors) {
  const trailsByForestId = group(listRecords(content.trails), trail => trail.forest_id);

  for (const forest of listRecords(content.forests)) {
    const mapHashes = (trailsByForestId.get(forest.id) ?? []).map(trail => trail.map_sha256);
    const hashes = new Set([forest.hero_sha256, forest.thumbnail_sha256, ...mapHashes].filter(Boolean));
    const sizeBytes = [...hashes].reduce((sum, sha256) => sum + stage.getMediaFile(sha256).size_bytes, 0);

    if (sizeBytes > MAX_FOREST_DOWNLOAD_BYTES) {
      errors.add(
        trailsTable,
        `the map_file images of forest_id "${forest.id}" make its download ${formatMegabytes(sizeBytes)}; ` +
          `the limit is ${formatMegabytes(MAX_FOREST_DOWNLOAD_BYTES)}`
      );
    }
  }
}

/** Applies every rule that spans cells, rows or files. `content` is the content as it will be after the import. */
export function checkContent(files, content, { storedContent, stage, errors, warnings }) {
  for (const table of TABLES) {
    const rows = files.find(file => file.table === table)?.rows ?? [];

    for (const row of rows) {
      table.checkRow(row, errors);
      warnOfUnlikelyPositions(row, { content, stage, warnings });
    }

    table.checkRows?.(rows, errors);
    checkIds(rows, storedContent[table.name].keys(), errors);
  }

  checkReferences(files, content, errors);
  checkDownloadSizes(content, stage, errors);
}
