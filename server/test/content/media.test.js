import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import sharp from 'sharp';

import { getPublicDirectory, hashBytes } from '../../src/content/mediaStore.js';
import { FORESTS_CSV, setUpContentStore } from '../helpers/content.js';
import { buildGpxTrack, createImage } from '../helpers/mediaFiles.js';

const TRAILS_HEADER = 'id,forest_id,name,grade,length_km,map_file,gpx_file,map_north,map_south,map_east,map_west';
const SMALL_PNG = await createImage(40, 20).png().toBuffer();
const HILL_GPX = buildGpxTrack([
  [-3.02, 54.34, 100],
  [-3.02, 54.36, 250]
]);

const store = await setUpContentStore();

function buildPhotoFiles(photo, photoPath = 'photos/lake.jpg') {
  return {
    'forests.csv': ['id,name,lat,lng,hero_image', `dalby,Dalby,54.28,-0.69,${photoPath}`],
    'photos/lake.jpg': photo
  };
}

function buildTrailFiles(trailCells, mediaFiles = { 'map.png': SMALL_PNG, 'crag.gpx': HILL_GPX }) {
  return {
    'forests.csv': FORESTS_CSV,
    'trails.csv': [TRAILS_HEADER, `crag,grizedale,Crag,easy,${trailCells}`],
    ...mediaFiles
  };
}

async function readPublicImage(tableName, columnName) {
  const [record] = await store.selectRows(
    `SELECT media_files.* FROM ${tableName} JOIN media_files ON sha256 = ${columnName}`
  );
  const bytes = await fs.readFile(path.join(getPublicDirectory(store.mediaDirectory), path.basename(record.url)));

  return { record, bytes, metadata: await sharp(bytes).metadata() };
}

describe('a photo', () => {
  it('is published under the hash and size of its bytes', async () => {
    await store.importFiles(buildPhotoFiles(SMALL_PNG));

    const { record, bytes } = await readPublicImage('forests', 'hero_sha256');
    assert.deepEqual([record.url, record.size_bytes], [`/media/${hashBytes(bytes).slice(0, 32)}.jpg`, bytes.length]);
  });

  it('is rotated by its EXIF orientation', async () => {
    await store.importFiles(
      buildPhotoFiles(await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer())
    );

    const { metadata } = await readPublicImage('forests', 'hero_sha256');
    assert.deepEqual([metadata.width, metadata.height], [20, 40]);
  });

  it('is published without its EXIF data', async () => {
    const photo = await createImage(40, 20)
      .withExif({ IFD0: { Artist: 'A Ranger' } })
      .jpeg()
      .toBuffer();

    await store.importFiles(buildPhotoFiles(photo));

    assert.equal((await readPublicImage('forests', 'hero_sha256')).metadata.exif, undefined);
  });

  it('of pure noise has a thumbnail of at most 25 KB', async () => {
    const raw = { width: 384, height: 288, channels: 3 };
    const pixels = createHash('shake256', { outputLength: raw.width * raw.height * raw.channels }).digest();

    await store.importFiles(buildPhotoFiles(await sharp(pixels, { raw }).png().toBuffer()));

    assert.ok((await readPublicImage('forests', 'thumbnail_sha256')).bytes.length <= 25_000);
  });

  it('is removed from the forest when its cell is blank', async () => {
    await store.importFiles(buildPhotoFiles(SMALL_PNG));

    await store.importFiles(buildPhotoFiles(SMALL_PNG, ''));

    assert.deepEqual(await store.selectRows('SELECT thumbnail_sha256 FROM forests'), [{ thumbnail_sha256: null }]);
  });

  it('is restored by the next import after the media directory is lost', async () => {
    await store.importFiles(buildPhotoFiles(SMALL_PNG));
    await fs.rm(store.mediaDirectory, { recursive: true });

    await store.importFiles(buildPhotoFiles(SMALL_PNG));

    assert.equal((await readPublicImage('forests', 'hero_sha256')).metadata.width, 40);
  });

  it('is not written in a dry run', async () => {
    await store.importFiles(buildPhotoFiles(SMALL_PNG), { isDryRun: true });

    assert.equal(existsSync(store.mediaDirectory), false);
  });
});

describe('a media path', () => {
  it('may use backslashes', async () => {
    await store.importFiles(buildPhotoFiles(SMALL_PNG, 'photos\\lake.jpg'));

    assert.equal((await readPublicImage('forests', 'hero_sha256')).metadata.width, 40);
  });

  for (const photoPath of ['../lake.jpg', '/photos/lake.jpg', 'C:\\photos\\lake.jpg', 'https://example.org/lake.jpg']) {
    it(`is refused as outside the directory: ${photoPath}`, async () => {
      await assert.rejects(store.importFiles(buildPhotoFiles(SMALL_PNG, photoPath)), /not a path inside/);
    });
  }

  it('is refused when it is a symbolic link out of the directory', async () => {
    const otherDirectory = await store.writeDirectory({ 'private.png': SMALL_PNG });
    const directory = await store.writeDirectory(buildPhotoFiles(SMALL_PNG, 'link.png'));
    await fs.symlink(path.join(otherDirectory, 'private.png'), path.join(directory, 'link.png'));

    await assert.rejects(store.importDirectory(directory), /not a path inside/);
  });
});

describe('a map', () => {
  const importMap = map => store.importFiles(buildTrailFiles('2,map.png', { 'map.png': map }));

  it('is scaled to 4096 px without cropping', async () => {
    await importMap(await createImage(8192, 200).png().toBuffer());

    const { record } = await readPublicImage('trails', 'map_sha256');
    assert.deepEqual([record.width_px, record.height_px], [4096, 100]);
  });

  it('stays available after a new map replaces it', async () => {
    await importMap(SMALL_PNG);

    await importMap(await createImage(40, 20, 'blue').png().toBuffer());

    assert.equal((await fs.readdir(getPublicDirectory(store.mediaDirectory))).length, 2);
  });

  it('causes no warning when its bounds have the shape of the image', async () => {
    const { warnings } = await store.importFiles(buildTrailFiles('2,map.png,,54.35,54.33,-3.0,-3.069'));

    assert.deepEqual(warnings, []);
  });

  it('causes a warning when its bounds have another shape', async () => {
    const { warnings } = await store.importFiles(buildTrailFiles('2,map.png,,54.53,54.33,-3.0,-3.069'));

    assert.match(warnings[0], /"map.png" is not the shape of its bounds, which are 4.5 km wide and 22.2 km high/);
  });

  it('is refused when map_east lacks its minus sign', async () => {
    await assert.rejects(
      store.importFiles(buildTrailFiles('2,map.png,,54.35,54.33,3.0,-3.069')),
      /map_east "3.0" are outside England/
    );
  });

  it('is refused as a PDF, with how to export it', async () => {
    await assert.rejects(importMap('%PDF-1.7'), /map_file "map.png" is a PDF; export the page as a PNG/);
  });

  it('is refused in WebP format', async () => {
    await assert.rejects(importMap(await createImage(40, 20).webp().toBuffer()), /is in WEBP format/);
  });

  it('is refused when truncated', async () => {
    const map = await createImage(800, 800).jpeg().toBuffer();

    await assert.rejects(importMap(map.subarray(0, map.length / 2)), /is damaged/);
  });

  it('is refused from its header at over 100 megapixels', async () => {
    const map = await createImage(8, 8).jpeg().toBuffer();
    const dimensionsOffset = map.indexOf('ffc0', 0, 'hex') + 5;
    map.writeUInt16BE(10_000, dimensionsOffset);
    map.writeUInt16BE(10_001, dimensionsOffset + 2);

    await assert.rejects(importMap(map), /is 10001 × 10000 pixels; the limit is 100 megapixels/);
  });

  it("is refused when it takes the forest's download over 150 MB", async () => {
    await importMap(SMALL_PNG);
    await store.pool.query('UPDATE media_files SET size_bytes = 150000000');

    const problems = await store.getImportProblems({
      'trails.csv': [TRAILS_HEADER, 'tarn,grizedale,Tarn,easy,2,tarn.png'],
      'tarn.png': await createImage(40, 20, 'blue').png().toBuffer()
    });

    assert.deepEqual(problems, [
      'trails.csv: the map_file images of forest_id "grizedale" make its download 150.1 MB; the limit is 150 MB'
    ]);
  });
});

describe('a GPX file', () => {
  it('gives the trail its length, climb and default duration', async () => {
    await store.importFiles(buildTrailFiles(',,crag.gpx'));

    assert.deepEqual(
      await store.selectRows('SELECT route_length_km, climb_metres, estimated_duration_min FROM trails'),
      [{ route_length_km: 2.224, climb_metres: 150, estimated_duration_min: 50 }]
    );
  });

  it("is refused when its route leaves the map's bounds", async () => {
    assert.deepEqual(await store.getImportProblems(buildTrailFiles(',map.png,crag.gpx,54.35,54.33,-3.0,-3.1')), [
      'trails.csv row 2: gpx_file "crag.gpx" leaves the map\'s bounds at lat 54.36, lng -3.02'
    ]);
  });

  it('causes a warning when its route is far from the forest', async () => {
    const { warnings } = await store.importFiles(
      buildTrailFiles(',,crag.gpx', { 'crag.gpx': HILL_GPX.replaceAll('54.', '53.') })
    );

    assert.deepEqual(warnings, ['trails.csv row 2: gpx_file "crag.gpx" starts 111 km from forest "grizedale"']);
  });

  it('causes a warning when its segments do not meet', async () => {
    const segments = [54.34, 54.36].map(lat => [
      [-3.02, lat],
      [-3.02, lat + 0.01]
    ]);

    const { warnings } = await store.importFiles(
      buildTrailFiles(',,crag.gpx', { 'crag.gpx': buildGpxTrack(...segments) })
    );

    assert.match(warnings[0], /has a gap of 1.1 km between segments/);
  });
});
