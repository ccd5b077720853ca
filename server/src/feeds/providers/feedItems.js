import { parseFeed } from 'feedsmith';

import { convertHtmlToText, findImageUrls, isIconSized } from './html.js';
import { ProviderError } from './request.js';

const ROOT_END_TAG_PATTERN = /<\/(\w+:)?(rss|RDF|feed)\s*>/;
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|webp)(\?|$)/i;

// The type decides where there is one, because Mastodon gives looping videos the medium "image".
function isImage({ type, medium, url = '' }) {
  return type ? type.startsWith('image/') : medium === 'image' || IMAGE_EXTENSION_PATTERN.test(url);
}

// Media RSS allows thumbnails and ratings on the item, on a group, and on each content element.
function readMedia(media = {}) {
  const containers = [media, ...(media.groups ?? [])];
  const contents = containers.flatMap(container => container.contents ?? []);
  const elements = [...containers, ...contents];
  const thumbnails = elements.flatMap(element => element.thumbnails ?? []);

  // A feed may list one image in several sizes.
  const widestImages = contents.filter(isImage).sort((first, second) => (second.width ?? 0) - (first.width ?? 0));

  return {
    imageUrls: [...widestImages, ...thumbnails].filter(image => !isIconSized(image)).map(image => image.url),
    isSensitive: elements.some(element => element.ratings?.some(rating => rating.value === 'adult'))
  };
}

function readRssItem(item, feed) {
  const { imageUrls, isSensitive } = readMedia(item.media);
  const enclosureUrls = (item.enclosures ?? []).filter(isImage).map(enclosure => enclosure.url);
  const inlineImageUrls = [item.description, item.content?.encoded].flatMap(html => findImageUrls(html));

  // isPermaLink defaults to true, but many feeds omit it from a guid that is not a URL.
  const isGuidLink = item.guid?.isPermaLink !== false && URL.canParse(item.guid?.value);

  return {
    id: item.guid?.value,
    title: convertHtmlToText(item.title),
    summary: convertHtmlToText(item.description) || convertHtmlToText(item.content?.encoded),
    date: item.pubDate ?? item.dc?.dates?.[0],
    link: item.link ?? (isGuidLink ? item.guid.value : null),
    baseUrl: item.xml?.base ?? feed.xml?.base,
    imageUrls: [...imageUrls, ...enclosureUrls, ...inlineImageUrls],
    isSensitive
  };
}

// An Atom text construct is plain text unless its type is "html" or "xhtml" (RFC 4287, section 3.1).
function isAtomHtml(construct) {
  return Boolean(construct?.type?.includes('html'));
}

function readAtomText(construct) {
  return isAtomHtml(construct) ? convertHtmlToText(construct.value) : (construct?.value ?? '');
}

function readAtomEntry(entry, feed) {
  const { links = [] } = entry;
  const { imageUrls, isSensitive } = readMedia(entry.media);
  const enclosureUrls = links.filter(link => link.rel === 'enclosure' && isImage(link)).map(link => link.href);
  const inlineImageUrls = [entry.summary, entry.content].filter(isAtomHtml).flatMap(html => findImageUrls(html.value));

  return {
    id: entry.id,
    title: readAtomText(entry.title),
    summary: readAtomText(entry.summary) || readAtomText(entry.content),
    date: entry.published ?? entry.updated,
    link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    baseUrl: entry.xml?.base ?? feed.xml?.base,
    imageUrls: [...imageUrls, ...enclosureUrls, ...inlineImageUrls],
    isSensitive
  };
}

function parseDocument(xml) {
  try {
    // The parser accepts a truncated document, which would replace the cache with fewer posts or none.
    return ROOT_END_TAG_PATTERN.test(xml) ? parseFeed(xml) : {};
  } catch {
    return {};
  }
}

/**
 * Returns the items of an RSS or Atom document in one shape, with plain text. Their dates and URLs are not validated.
 */
export function readFeedItems(xml) {
  const { format, feed } = parseDocument(xml);

  // "rdf" is RSS 1.0.
  if (format === 'rss' || format === 'rdf') {
    return (feed.items ?? []).map(item => readRssItem(item, feed));
  }

  if (format === 'atom') {
    return (feed.entries ?? []).map(entry => readAtomEntry(entry, feed));
  }

  throw new ProviderError('Response is not a complete RSS or Atom document');
}
