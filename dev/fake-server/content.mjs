import { distance } from '@turf/distance';
import omit from 'lodash/omit.js';

import { findMediaFile, readFixture } from './fixtures.mjs';

const DEFAULT_EVENT_LIMIT = 50;
const DETAIL_FIELDS = [
  'postcode',
  'summary',
  'openingNote',
  'parkingNote',
  'hashtag',
  'updatedAt',
  'contentVersion',
  'trails',
  'events',
  'notices',
  'files'
];

function getDistanceKm(record, { lat, lng }) {
  return lat && lng ? distance([record.lng, record.lat], [Number(lng), Number(lat)]) : 0;
}

function isWithinRadius(record, query) {
  return getDistanceKm(record, query) <= Number(query.radiusKm ?? Infinity);
}

export function listEvents(query) {
  const { forestId, category, from, to, limit = DEFAULT_EVENT_LIMIT, offset = 0 } = query;
  const forests = readFixture('forests').filter(forest => isWithinRadius(forest, query));

  return readFixture('events')
    .filter(event => Date.parse(event.endsAt) >= Date.now())
    .filter(event => !from || Date.parse(event.endsAt) > Date.parse(from))
    .filter(event => !to || Date.parse(event.startsAt) < Date.parse(to))
    .filter(event => !forestId || event.forestId === forestId)
    .filter(event => !category || event.category === category)
    .filter(event => forests.some(forest => forest.id === event.forestId))
    .slice(Number(offset), Number(offset) + Number(limit));
}

export function listAccommodation(query) {
  return readFixture('accommodation')
    .filter(site => isWithinRadius(site, query))
    .sort((first, second) => getDistanceKm(first, query) - getDistanceKm(second, query));
}

export function listPlaces(searchText) {
  const getSearchKey = text => text.toLowerCase().replaceAll(' ', '');

  return readFixture('places').filter(place => getSearchKey(place.name).startsWith(getSearchKey(searchText)));
}

function buildForest(forest, contentVersion) {
  const notices = readFixture('notices').filter(notice => notice.forestId === forest.id);
  const closures = notices
    .filter(notice => notice.severity === 'closed' && !notice.trailId)
    .map(({ title, startsAt, endsAt }) => ({ title, startsAt, endsAt }));
  const trails = readFixture('trails')
    .filter(trail => trail.forestId === forest.id)
    .map(trail => ({ ...trail, fileSizeBytes: findMediaFile(trail.mapFileUrl)?.sizeBytes ?? null }));

  const mediaUrls = new Set([forest.heroImageUrl, forest.thumbnailUrl, ...trails.map(trail => trail.mapFileUrl)]);
  const files = [...mediaUrls]
    .filter(Boolean)
    .map(findMediaFile)
    .map(({ url, sizeBytes, sha256 }) => ({ url, sizeBytes, sha256 }));

  return {
    ...forest,
    contentVersion,
    closures,
    trailCount: trails.length,
    downloadSizeBytes: files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0),
    trails,
    events: listEvents({ forestId: forest.id }),
    notices,
    files
  };
}

export function listForests(contentVersion) {
  return readFixture('forests').map(forest => buildForest(forest, contentVersion));
}

export function summariseForest(forest) {
  return omit(forest, DETAIL_FIELDS);
}
