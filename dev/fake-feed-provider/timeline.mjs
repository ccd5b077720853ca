import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';
import express from 'express';
import sum from 'lodash/sum.js';

import { getPhotoUrl, PHOTO_NAMES } from './photos.mjs';

export const ACCESS_TOKEN = 'fake-feed-provider-token';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 40;

const PAGINATED_HASHTAG = 'whinlatterforest';
const UNUSED_HASHTAGS = ['cogramoss', 'savernakeforest'];

// Each pass through the photos uses the next crop.
const CROP_NAMES = ['square', 'closest', 'closer'];

const HANDLES = [
  'fellwalker_jo',
  'mossandmiles',
  'priya_outdoors',
  'tomtakesphotos',
  'wren@example.net',
  'muddy_boots_club',
  'hannah_rambles',
  'birdsbeforework',
  'two_kids_one_dog',
  'kwame_rides',
  'slowsundaywalks',
  'ellie_in_the_woods',
  'ash@example.com'
];

function getTimelineParameters(hashtag) {
  if (hashtag === PAGINATED_HASHTAG) {
    return { seed: 0, statusCount: 90, intervalHours: 11 };
  }

  const seed = sum([...Buffer.from(hashtag)]);

  return { seed, statusCount: UNUSED_HASHTAGS.includes(hashtag) ? 0 : 7 + (seed % 14), intervalHours: 53 };
}

function buildStatuses(providerUrl, hashtag) {
  const { seed, statusCount, intervalHours } = getTimelineParameters(hashtag);

  return Array.from({ length: statusCount }, (_, index) => {
    const id = String((seed + 1) * 1000 - index);
    const handle = HANDLES[(seed + index) % HANDLES.length];
    const cropName = CROP_NAMES[Math.floor(index / PHOTO_NAMES.length) % CROP_NAMES.length];
    const imageUrl = getPhotoUrl(providerUrl, PHOTO_NAMES[(seed + index) % PHOTO_NAMES.length], cropName);

    return {
      id,
      created_at: subHours(startOfHour(new Date()), 1 + index * intervalHours).toISOString(),
      url: `https://example.org/@${handle}/${id}`,
      visibility: 'public',
      sensitive: index % 15 === 13,
      spoiler_text: index % 25 === 18 ? 'Spiders' : '',
      content: '<p>A good day in the forest.</p>',
      account: { acct: handle, url: `https://example.org/@${handle}` },
      media_attachments: [{ id, type: 'image', url: imageUrl, preview_url: imageUrl }],
      tags: [{ name: hashtag }]
    };
  });
}

export function createTimelineRoutes() {
  return express.Router().get('/api/v1/timelines/tag/:hashtag', (request, response) => {
    if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) {
      return response.status(401).json({ error: 'The access token is invalid' });
    }

    const { max_id: maxId = Infinity, limit = DEFAULT_PAGE_SIZE } = request.query;
    const statuses = buildStatuses(request.app.locals.url, request.params.hashtag.toLowerCase());

    response.json(
      statuses.filter(status => Number(status.id) < Number(maxId)).slice(0, Math.min(limit, MAX_PAGE_SIZE))
    );
  });
}
