import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';

import { buildTimelineUrl } from './mastodon.js';

describe('buildTimelineUrl', () => {
  it('keeps the path of apiUrl', () => {
    assert.equal(
      buildTimelineUrl({ apiUrl: 'https://example.org/social/', hashtag: 'Forêt' }).href,
      'https://example.org/social/api/v1/timelines/tag/For%C3%AAt?only_media=1&limit=40'
    );
  });

  it('keeps any hashtag within one path segment', () => {
    const suffixes = fc.string({ unit: fc.constantFrom('/../', '?', '#', '&', '%2F', '\\', '@', ' ', '\n', '森') });

    fc.assert(
      fc.property(suffixes, suffix => {
        const { pathname, search } = buildTimelineUrl({ apiUrl: 'https://example.org', hashtag: `oak${suffix}` });
        const segments = pathname.split('/').map(decodeURIComponent);

        assert.deepEqual(segments, ['', 'api', 'v1', 'timelines', 'tag', `oak${suffix}`]);
        assert.equal(search, '?only_media=1&limit=40');
      }),
      { seed: 5 }
    );
  });
});
