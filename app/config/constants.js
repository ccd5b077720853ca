export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_DAY_COUNT = 7;

export const BYTES_PER_MB = 1_000_000;
export const METRES_PER_KM = 1000;
export const MILES_PER_KM = 0.621371;

// Above this text size, grids have fewer columns.
export const LARGE_FONT_SCALE = 1.2;

export const UK_TIME_ZONE = 'Europe/London';

export const FACILITIES = ['parking', 'toilets', 'cafe', 'play_area', 'cycle_hire', 'dog_friendly', 'accessible_paths'];
export const EVENT_CATEGORIES = ['family', 'walk', 'run', 'cycling', 'music', 'nature', 'other'];
export const ACCOMMODATION_TYPES = ['cabin', 'camping'];
