import { hash } from 'node:crypto';

import { fetchHashtagPhotos } from './providers/mastodon.js';
import { fetchNewsPosts } from './providers/newsFeed.js';

const MAX_PHOTO_COUNT = 60;
const MAX_NEWS_POST_COUNT = 30;

/**
 * @typedef {object} Source A list of posts that is fetched and cached as a whole.
 * @property {string} id Derived from the URL and hashtag, so that a change of either starts an empty cache.
 * @property {string} providerId Equal for sources that share a rate limit.
 * @property {string} label The name in logs.
 * @property {number} maxPostCount
 * @property {(options: { signal, isBlocked }) => Promise<{ body: object, blockTargets: string[] }[]>} fetchPosts
 */

/** @returns {Source | null} Null without a provider or a hashtag. */
export function getGallerySource({ galleryApiUrl: apiUrl, galleryAccessToken: accessToken }, hashtag) {
  if (!apiUrl || !hashtag) {
    return null;
  }

  const providerId = hash('sha256', apiUrl);

  return {
    id: `${providerId}#${hashtag.toLowerCase()}`,
    providerId,
    label: `gallery #${hashtag}`,
    maxPostCount: MAX_PHOTO_COUNT,
    fetchPosts: options => fetchHashtagPhotos({ apiUrl, accessToken, hashtag, photoCount: MAX_PHOTO_COUNT, ...options })
  };
}

/** @returns {Source | null} Null when the feed has no URL. */
export function getNewsSource({ newsFeedUrls }, feed) {
  const feedUrl = newsFeedUrls[feed];

  if (!feedUrl) {
    return null;
  }

  const providerId = hash('sha256', feedUrl);

  return {
    id: providerId,
    providerId,
    label: `news ${feed}`,
    maxPostCount: MAX_NEWS_POST_COUNT,
    fetchPosts: ({ signal }) => fetchNewsPosts({ feedUrl, signal })
  };
}
