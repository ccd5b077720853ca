// A table precedes the tables that it refers to.
const CONTENT_TABLES = [
  'trees',
  'notices',
  'accommodation',
  'events',
  'trails',
  'opening_rules',
  'forests',
  'media_files'
];

async function insertRow(database, table, row) {
  const placeholders = Object.keys(row).map((column, index) => `$${index + 1}`);

  await database.query(`INSERT INTO ${table} (${Object.keys(row)}) VALUES (${placeholders})`, Object.values(row));
}

export async function deleteContent(database) {
  await database.query(CONTENT_TABLES.map(table => `DELETE FROM ${table}`).join(';'));
}

export function insertForest(database, columns) {
  const defaults = { id: 'dalby', name: 'Dalby Forest', slug: 'dalby-forest', lat: 54.28, lng: -0.69 };

  return insertRow(database, 'forests', { ...defaults, ...columns });
}

export function insertOpeningRule(database, columns) {
  return insertRow(database, 'opening_rules', { forest_id: 'dalby', day_of_week: 1, ...columns });
}

export function insertTrail(database, columns) {
  const defaults = {
    id: 'beck',
    forest_id: 'dalby',
    name: 'Beck Trail',
    grade: 'easy',
    length_km: 3,
    duration_min: 45
  };

  return insertRow(database, 'trails', { ...defaults, ...columns });
}

export function insertEvent(database, columns) {
  return insertRow(database, 'events', {
    id: 'owl-walk',
    forest_id: 'dalby',
    title: 'Owl walk',
    category: 'nature',
    starts_at: '2027-03-02T18:00Z',
    ends_at: '2027-03-02T20:00Z',
    ...columns
  });
}

export function insertNotice(database, columns) {
  return insertRow(database, 'notices', {
    id: 'storm',
    forest_id: 'dalby',
    severity: 'closed',
    title: 'Storm damage',
    starts_at: '2027-02-27T09:00Z',
    ...columns
  });
}

export function insertAccommodation(database, columns) {
  return insertRow(database, 'accommodation', {
    id: 'keldy',
    type: 'cabin',
    name: 'Keldy',
    lat: 54.31,
    lng: -0.81,
    booking_url: 'https://example.org/keldy',
    ...columns
  });
}

/**
 * Inserts a JPEG file whose SHA-256 repeats hexDigit, and returns that hash.
 */
export async function insertMediaFile(database, hexDigit, columns) {
  const defaults = { sha256: hexDigit.repeat(64), extension: 'jpg', size_bytes: 1000, width_px: 800, height_px: 600 };
  await insertRow(database, 'media_files', { ...defaults, ...columns });

  return defaults.sha256;
}

export function getIds(records) {
  return records.map(record => record.id);
}
