import { hash } from 'node:crypto';
import { decodeBuffer } from 'encoding-sniffer';

import { parseBlockTarget } from '../blocklist.js';
import { parseHttpUrl } from '../httpUrl.js';
import { readFeedItems } from './feedItems.js';
import { ProviderError, sendProviderRequest } from './request.js';

const ACCEPTED_TYPES = 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8';
const MAX_TEXT_LENGTH = 600;

// Neither format has a field for a content warning. Mastodon's RSS writes it at the start of the text.
const CONTENT_WARNING_PATTERN = /^(content warning|cw)\s*:/i;

// RFC 822 has no BST, so Date does not parse it, but a British feed may use it.
function parseInstant(text = '') {
  return new Date(text.replace(/BST$/, '+0100')).toJSON();
}

function joinTitleAndSummary({ title, summary }) {
  // A social post has no title of its own, so its feed repeats the first words.
  const removeSeparators = text => text.replace(/[\s.…]/g, '');

  return removeSeparators(summary).startsWith(removeSeparators(title)) ? summary : `${title}\n\n${summary}`;
}

function formatText(item) {
  // PostgreSQL refuses NUL and unpaired surrogates in JSON.
  const text = joinTitleAndSummary(item)
    .replace(/[^\P{Cc}\t\n]/gu, '')
    .replace(/\n\s*\n/g, '\n\n')
    .trim();

  if (text.length <= MAX_TEXT_LENGTH) {
    return text.toWellFormed();
  }

  return `${text.slice(0, MAX_TEXT_LENGTH - 1).replace(/\s+\S*$/, '')}…`.toWellFormed();
}

function hasContentWarning({ title, summary }) {
  return CONTENT_WARNING_PATTERN.test(title) || CONTENT_WARNING_PATTERN.test(summary);
}

function parsePost(item, feedOrigin) {
  const baseUrl = parseHttpUrl(item.baseUrl, feedOrigin) ?? feedOrigin;
  const link = parseHttpUrl(item.link, baseUrl);
  const imageUrl = item.imageUrls.map(url => parseHttpUrl(url, baseUrl)).find(Boolean) ?? null;
  const postedAt = parseInstant(item.date);
  const text = formatText(item);

  if (!link || !postedAt || (!text && !imageUrl)) {
    return null;
  }

  return {
    body: { id: hash('sha256', item.id ?? link, 'base64url'), text, postedAt, imageUrl, link },
    blockTargets: [parseBlockTarget(link)]
  };
}

export function parseNewsPosts(xml, feedUrl) {
  // Relative links resolve against the origin alone, because the rest of feedUrl can contain a credential.
  const { origin } = new URL(feedUrl);

  const items = readFeedItems(xml).filter(item => !item.isSensitive && !hasContentWarning(item));
  const posts = items.map(item => parsePost(item, origin)).filter(Boolean);

  if (items.length > 0 && posts.length === 0) {
    throw new ProviderError('No feed item has content, a valid date and an http(s) link');
  }

  return posts;
}

export async function fetchNewsPosts({ feedUrl, signal }) {
  const { headers, body } = await sendProviderRequest(feedUrl, { headers: { Accept: ACCEPTED_TYPES }, signal });
  const charset = headers.get('Content-Type')?.match(/charset="?([\w-]+)/i)?.[1];
  const xml = decodeBuffer(body, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' });

  return parseNewsPosts(xml, feedUrl);
}
