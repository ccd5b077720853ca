const MAX_URL_LENGTH = 2000;

/**
 * Returns text as an absolute http(s) URL, or null when it is anything else or contains a user name or password.
 */
export function parseHttpUrl(text, baseUrl) {
  const url = text ? URL.parse(text, baseUrl) : null;

  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || url.password) {
    return null;
  }

  return url.href.length <= MAX_URL_LENGTH ? url.href : null;
}
