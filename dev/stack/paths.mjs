import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/.data');

// Media files are named by content hash, so the development database and temporary ones can share them.
export const MEDIA_DIRECTORY = process.env.MEDIA_DIRECTORY || path.join(PROJECT_DIRECTORY, 'server/media');
