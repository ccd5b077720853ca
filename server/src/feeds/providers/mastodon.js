// Reference: https://docs.joinmastodon.org/methods/timelines/#tag
import { z } from 'zod';

import { HANDLE_PATTERN, parseBlockTarget } from '../blocklist.js';
import { parseHttpUrl } from '../httpUrl.js';
import { ProviderError, sendProviderRequest } from './request.js';

// The API's maximum.
const PAGE_SIZE = 40;
const MAX_PAGE_COUNT = 5;

const pageSchema = z.array(z.looseObject({ id: z.string().regex(/^[\w-]{1,100}$/), account: z.looseObject({}) }));
const unknownHashtagSchema = z.object({ error: z.literal('Record not found') }).transform(() => []);

// Children use the app, so a status is dropped unless it says that it is public and not sensitive.
const displayableStatusSchema = z.object({
  id: z.string(),
  created_at: z.iso.datetime({ offset: true }),
  url: z.string(),
  visibility: z.literal('public'),
  sensitive: z.literal(false),
  spoiler_text: z.literal('').nullish(),
  account: z.object({ acct: z.string().regex(HANDLE_PATTERN), url: z.string().catch('') }),
  media_attachments: z.array(
    z.object({ type: z.string(), url: z.string().nullish(), preview_url: z.string().nullish() })
  )
});

export function buildTimelineUrl({ apiUrl, hashtag, maxId }) {
  const url = new URL(apiUrl);
  url.pathname = `${url.pathname.replace(/\/$/, '')}/api/v1/timelines/tag/${encodeURIComponent(hashtag)}`;

  // Some versions of Pixelfed refuse "true".
  url.searchParams.set('only_media', '1');
  url.searchParams.set('limit', PAGE_SIZE);

  if (maxId) {
    url.searchParams.set('max_id', maxId);
  }

  return url;
}

async function fetchPage(url, { accessToken, signal }) {
  const { status, body } = await sendProviderRequest(url, {
    headers: { Accept: 'application/json', ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    signal,
    expectedStatuses: [200, 404]
  });

  try {
    return (status === 404 ? unknownHashtagSchema : pageSchema).parse(JSON.parse(body));
  } catch {
    throw new ProviderError(`HTTP ${status} response is not a Mastodon timeline`);
  }
}

function getBlockTargets({ url, account }) {
  // The API omits the domain of the provider's own accounts, but their profile pages show it.
  const fullHandle = account.acct.includes('@') ? account.acct : `${account.acct}@${new URL(url).hostname}`;

  return [...new Set([url, account.url, account.acct, fullHandle])].map(parseBlockTarget).filter(Boolean);
}

// Only the first image is used, so that one album does not fill the grid.
function parsePhoto(rawStatus) {
  const { data: status } = displayableStatusSchema.safeParse(rawStatus);
  const image = status?.media_attachments.find(attachment => attachment.type === 'image');

  if (!image) {
    return null;
  }

  const imageUrl = parseHttpUrl(image.preview_url ?? image.url);
  const permalink = parseHttpUrl(status.url);

  if (!imageUrl || !permalink) {
    return null;
  }

  const postedAt = new Date(status.created_at).toISOString();

  return {
    body: { id: status.id, imageUrl, handle: status.account.acct, postedAt, permalink },
    blockTargets: getBlockTargets(status)
  };
}

/**
 * Reads a hashtag's timeline until photoCount photos are not blocked. Blocked ones are returned too, so that they
 * reappear as soon as the block is removed.
 */
export async function fetchHashtagPhotos({ apiUrl, accessToken, hashtag, photoCount, isBlocked, signal }) {
  const photos = [];
  let maxId = null;

  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const statuses = await fetchPage(buildTimelineUrl({ apiUrl, hashtag, maxId }), { accessToken, signal });
    photos.push(...statuses.map(parsePhoto).filter(Boolean));

    if (statuses.length < PAGE_SIZE || photos.filter(photo => !isBlocked(photo)).length >= photoCount) {
      break;
    }

    // Pixelfed sends no Link header here, and following one could send accessToken to another origin.
    maxId = statuses.at(-1).id;
  }

  return photos;
}
