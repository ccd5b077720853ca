import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
const IMAGE_DIRECTORIES = [FIXTURE_DIRECTORY, path.join(import.meta.dirname, '../sample-content/photos')];

// The fixtures' instants are written as if the current week began on this Monday.
const FIXTURE_WEEK_START_MS = Date.parse('2027-01-04T00:00:00Z');
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function readMediaFile(directory, fileName) {
  const bytes = fs.readFileSync(path.join(directory, fileName));
  const sha256 = createHash('sha256').update(bytes).digest('hex');

  return { directory, fileName, url: `/media/${sha256.slice(0, 32)}.jpg`, sizeBytes: bytes.length, sha256 };
}

const mediaFiles = IMAGE_DIRECTORIES.flatMap(directory =>
  fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.jpg'))
    .map(fileName => readMediaFile(directory, fileName))
);

export function findMediaFile(url) {
  return mediaFiles.find(file => file.url === url);
}

/**
 * Returns the records in fixtures/NAME.json. Image file names become media URLs, and instants move to the current
 * week, so that events never run out and keep their weekday.
 */
export function readFixture(name) {
  const offsetMs = Math.floor((Date.now() - FIXTURE_WEEK_START_MS) / WEEK_MS) * WEEK_MS;

  return JSON.parse(fs.readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), 'utf8'), (key, value) => {
    if (key.endsWith('At') && value) {
      return new Date(Date.parse(value) + offsetMs).toISOString();
    }

    if (key.endsWith('Url') && value?.endsWith('.jpg')) {
      return mediaFiles.find(file => file.fileName === value).url;
    }

    return value;
  });
}
