import path from 'node:path';
import { list as listArchive } from 'tar';

const ARCHIVE_PATH = path.join(import.meta.dirname, 'layers.tar.gz');

// Shorter records are fragments that join nothing.
const MIN_MINOR_ROAD_LENGTH_KM = 5;
// A closed triangle has four positions. It is what simplification leaves of a pond.
const MIN_LAKE_POSITION_COUNT = 5;

async function readArchive() {
  const bufferPromises = {};
  await listArchive({
    file: ARCHIVE_PATH,
    onReadEntry(entry) {
      bufferPromises[entry.path] = entry.concat();
    }
  });

  return bufferPromises;
}

function getLines({ type, coordinates }) {
  return type === 'MultiLineString' ? coordinates : [coordinates];
}

function getRings({ type, coordinates }) {
  return type === 'MultiPolygon' ? coordinates.flat() : coordinates;
}

/** Returns 'motorway', 'primary', 'minor' or null for the properties of a Natural Earth road. */
function classifyRoad({ type, local: roadNumber, length_km: lengthKm }) {
  if (type.startsWith('Ferry')) {
    return null;
  }

  // Natural Earth lists the A628 as "M628".
  const hasMotorwayNumber = /^M\d+$/.test(roadNumber) && roadNumber !== 'M628';
  if (hasMotorwayNumber || (type === 'Major Highway' && !roadNumber)) {
    return 'motorway';
  }
  if (type !== 'Road') {
    return 'primary';
  }

  return lengthKm > MIN_MINOR_ROAD_LENGTH_KM ? 'minor' : null;
}

/** Reads layers.tar.gz. Each vector layer is an array of lines or rings, and each of those an array of `[lng, lat]`. */
export async function readLayers() {
  const files = await readArchive();
  const readJson = async name => JSON.parse(await files[`${name}.json`]);

  async function readGeometries(name, predicate = () => true) {
    const { features } = await readJson(name);

    return features.filter(({ properties }) => predicate(properties)).map(({ geometry }) => geometry);
  }

  const readLines = async (name, predicate) => (await readGeometries(name, predicate)).flatMap(getLines);
  const readRings = async name => (await readGeometries(name)).flatMap(getRings);
  const readRoads = roadClass => readLines('ne_10m_roads', properties => classifyRoad(properties) === roadClass);

  return {
    coarseLand: await readRings('ne_10m_land'),
    detailedLand: (await readJson('osm_land')).flat(),
    lakes: (await readJson('osm_water')).flat().filter(ring => ring.length >= MIN_LAKE_POSITION_COUNT),
    urbanAreas: await readRings('ne_10m_urban_areas'),
    rivers: await readLines('ne_10m_rivers_lake_centerlines'),
    railways: await readLines('ne_10m_railroads', ({ featurecla }) => featurecla === 'Railroad'),
    borders: (await readJson('nation_borders')).geometries.flatMap(getLines),
    motorways: await readRoads('motorway'),
    primaryRoads: await readRoads('primary'),
    minorRoads: await readRoads('minor'),
    settlements: await readJson('geonames_settlements'),
    elevationPng: await files['marble_srtm.png']
  };
}
