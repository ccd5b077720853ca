import { ACCOMMODATION_TYPES } from 'config/constants';

export const SITE_TYPES = ['forest', ...ACCOMMODATION_TYPES];

// Zoom levels are those of 256 pt tiles.
export const MIN_ZOOM = 5.3;
export const MAX_ZOOM = 16;

// The closest zoom at which the road map is sharp.
export const LOCAL_ZOOM = 10;

// From this zoom the road map's labels would be a blur, so the map shows plain terrain and downloaded trail maps.
export const CLOSE_UP_ZOOM = 11.5;

export const MARKER_Z_INDEXES = { site: 1, position: 2, selectedSite: 3 };

export const MAX_PREVIEW_HEIGHT_PERCENT = 35;
