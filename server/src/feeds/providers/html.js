import { compile } from 'html-to-text';
import { DomUtils, parseDocument } from 'htmlparser2';

// A card shows only the start of a post. These limits bound the time and the stack depth of a conversion.
const MAX_HTML_LENGTH = 20_000;
const MAX_ELEMENT_DEPTH = 100;

// Anything narrower is an icon, an avatar or a tracking pixel.
const MIN_IMAGE_WIDTH_PX = 100;
const EMOJI_CLASS_PATTERN = /emoji|smiley/;

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const BLOCK_TAGS = ['blockquote', 'dd', 'dt', 'td', 'th'];
const SKIPPED_TAGS = ['figure', 'hr', 'iframe', 'img', 'script', 'style'];

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_ELEMENT_DEPTH },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...HEADING_TAGS.map(selector => ({ selector, format: 'paragraph' })),
    ...BLOCK_TAGS.map(selector => ({ selector, format: 'block' })),
    ...SKIPPED_TAGS.map(selector => ({ selector, format: 'skip' }))
  ]
});

export function convertHtmlToText(html = '') {
  return convertHtml(html.slice(0, MAX_HTML_LENGTH)).trim();
}

export function isIconSized({ width }) {
  return Number(width) < MIN_IMAGE_WIDTH_PX;
}

function isPhotoElement({ name, attribs }) {
  return name === 'img' && !isIconSized(attribs) && !EMOJI_CLASS_PATTERN.test(attribs.class ?? '');
}

export function findImageUrls(html = '') {
  const { children } = parseDocument(html.slice(0, MAX_HTML_LENGTH));

  return DomUtils.findAll(isPhotoElement, children).map(element => element.attribs.src);
}
