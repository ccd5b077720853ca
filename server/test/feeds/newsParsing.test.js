import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';

import { parseNewsPosts } from '../../src/feeds/providers/newsFeed.js';
import { buildRss, buildRssItem } from '../helpers/feedProvider.js';

const FEED_URL = 'https://editor:s3cret@example.org/s3cret/feed?key=s3cret';

function parseRssItem(elements, extraXml) {
  return parseNewsPosts(buildRss(buildRssItem(elements, extraXml)), FEED_URL)[0]?.body;
}

function parseDescription(html) {
  return parseRssItem({ description: `<![CDATA[${html}]]>` });
}

function parseAtomEntry(xml, attributes = '') {
  const entry = `<entry ${attributes}><id>urn:owls</id><updated>2027-02-03T10:00:00Z</updated>${xml}<link href="owls"/></entry>`;

  return parseNewsPosts(`<feed xmlns="http://www.w3.org/2005/Atom">${entry}</feed>`, FEED_URL)[0]?.body;
}

describe('an RSS item', () => {
  it('becomes a post', () => {
    const { id, ...post } = parseRssItem({ title: 'Owls &amp; bats', description: 'Out at dusk.' });

    assert.deepEqual(post, {
      text: 'Owls & bats\n\nOut at dusk.',
      postedAt: '2027-02-01T09:30:00.000Z',
      imageUrl: null,
      link: 'https://example.org/owls'
    });
  });

  it('is identified by the SHA-256 of its guid', () => {
    assert.equal(parseRssItem({ guid: '7' }).id, 'eQJpm-Qsio5G-7tFAXJlF-hrIsVqGJ92JabaSQgbJFE');
  });

  it('omits a title that repeats the first words', () => {
    assert.equal(parseRssItem({ title: 'Owls are…', description: 'Owls are out' }).text, 'Owls are out');
  });

  it('uses content:encoded when it has no description', () => {
    assert.equal(parseRssItem({ description: null, 'content:encoded': '&lt;p&gt;Bats&lt;/p&gt;' }).text, 'Bats');
  });

  it('uses a guid that is a URL when it has no link', () => {
    assert.equal(parseRssItem({ link: null, guid: 'https://example.org/7' }).link, 'https://example.org/7');
  });

  it("resolves a relative link without the feed URL's credentials", () => {
    assert.equal(parseRssItem({ link: '#owls' }).link, 'https://example.org/#owls');
  });

  it('may be dated in British Summer Time', () => {
    assert.equal(parseRssItem({ pubDate: 'Mon, 01 Jun 2026 10:00:00 BST' }).postedAt, '2026-06-01T09:00:00.000Z');
  });
});

describe('an RSS item is dropped', () => {
  const ARGUMENTS_BY_CASE = {
    'when its link is not http(s)': [{ link: 'javascript:alert(1)' }],
    'when it has no link and its guid is not a URL': [{ link: null, guid: '7' }],
    'when it has no date': [{ pubDate: null }],
    'when it has neither text nor image': [{ description: null }],
    'when it has a content warning': [{ description: '<![CDATA[<p><strong>Content warning:</strong>Deer</p><hr>]]>' }],
    'when its media is rated adult': [
      {},
      '<media:content url="/a.jpg"><media:rating scheme="urn:simple">adult</media:rating></media:content>'
    ]
  };

  for (const [description, itemArguments] of Object.entries(ARGUMENTS_BY_CASE)) {
    it(description, () => {
      const xml = buildRss(buildRssItem(...itemArguments), buildRssItem({ description: 'Bats' }));

      const texts = parseNewsPosts(xml, FEED_URL).map(post => post.body.text);

      assert.deepEqual(texts, ['Bats']);
    });
  }
});

describe('a feed', () => {
  it('is malformed when every item is invalid', () => {
    assert.throws(() => parseRssItem({ pubDate: 'yesterday' }), { message: /^No feed item has/ });
  });

  it('is empty when every item has a content warning', () => {
    assert.deepEqual(parseNewsPosts(buildRss(buildRssItem({ title: 'CW: deer' })), FEED_URL), []);
  });

  it('may be RSS 1.0', () => {
    const xml = `<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"
      xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><channel><title>News</title></channel>
      ${buildRssItem({ pubDate: null, 'dc:date': '2027-02-02T08:00:00Z' })}</rdf:RDF>`;

    assert.equal(parseNewsPosts(xml, FEED_URL)[0].body.postedAt, '2027-02-02T08:00:00.000Z');
  });
});

describe('an Atom entry', () => {
  it('becomes a post', () => {
    const { id, ...post } = parseAtomEntry(`
      <title>Owls</title>
      <published>2027-02-01T10:30:00+01:00</published>
      <link rel="self" href="/owls.atom"/>
      <link rel="enclosure" type="image/jpeg" href="/owl.jpg"/>
      <content type="html">&lt;p&gt;Out at dusk.&lt;/p&gt;</content>`);

    assert.deepEqual(post, {
      text: 'Owls\n\nOut at dusk.',
      postedAt: '2027-02-01T09:30:00.000Z',
      imageUrl: 'https://example.org/owl.jpg',
      link: 'https://example.org/owls'
    });
  });

  it('keeps angle brackets in text with no type', () => {
    assert.equal(parseAtomEntry('<summary>Ages &lt;five&gt; free</summary>').text, 'Ages <five> free');
  });

  it('converts XHTML content', () => {
    const content = '<content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">A <b>barn</b> owl</div></content>';

    assert.equal(parseAtomEntry(content).text, 'A barn owl');
  });

  it('resolves its link against xml:base', () => {
    const { link } = parseAtomEntry('<title>Owls</title>', 'xml:base="https://example.net/news/"');

    assert.equal(link, 'https://example.net/news/owls');
  });
});

describe("a post's text", () => {
  const EXPECTED_BY_HTML = {
    '<p>One<br>two</p><p>Fish &amp; chips</p>': 'One\ntwo\n\nFish & chips',
    '<a href="https://example.org/tags/owls">#<span>owls</span></a>': '#owls',
    'Owls<script>alert(1)</script><style>p {}</style><img src="a.jpg" alt="Owl">': 'Owls',
    '<h2>Bring</h2><ul><li>Boots</li><li>A hat</li></ul>': 'Bring\n\n• Boots\n• A hat'
  };

  for (const [html, expected] of Object.entries(EXPECTED_BY_HTML)) {
    it(`is ${JSON.stringify(expected)} for ${html}`, () => {
      assert.equal(parseDescription(html).text, expected);
    });
  }

  it('is cut between words at 600 characters', () => {
    assert.equal(parseDescription('larches '.repeat(100)).text, `${'larches '.repeat(73)}larches…`);
  });

  it('ends where elements are nested too deeply', () => {
    assert.equal(parseDescription(`Owls${'<b>'.repeat(50_000)}`).text, 'Owls...');
  });

  it('is always short, well-formed and free of control characters', () => {
    const fragments = fc.constantFrom('<p>', '</', '&#0;', '&#xD800;', '\0', '\x1b', '\ud83e', '🦉'.repeat(99), ' a');

    fc.assert(
      fc.property(fc.string({ unit: fragments, size: 'medium' }), html => {
        const { text } = parseDescription(`Owls${html}`);

        assert.ok(text.length <= 600 && text.isWellFormed());
        assert.doesNotMatch(text.replaceAll('\n', ''), /\p{Cc}/u);
      }),
      { seed: 5 }
    );
  });
});

describe("a post's image", () => {
  const XML_BY_SOURCE = {
    'media:content': '<media:content url="/owl.jpg" medium="image"/>',
    'the widest media:content':
      '<media:content url="/small.jpg" width="140"/><media:content url="/owl.jpg" width="460"/>',
    'an enclosure': '<enclosure url="/owl.jpg" type="image/jpeg" length="1"/>',
    "a video's thumbnail": `<media:group><media:content url="/owl.mp4" type="video/mp4" medium="image"/>
      <media:thumbnail url="/owl.jpg"/></media:group>`,
    'the first img that is not an emoji or a tracking pixel': `<content:encoded><![CDATA[
      <img src="/pixel.gif" width="1"><img src="/smile.png" class="wp-smiley"><img src="/owl.jpg">]]></content:encoded>`
  };

  for (const [source, xml] of Object.entries(XML_BY_SOURCE)) {
    it(`comes from ${source}`, () => {
      assert.equal(parseRssItem({}, xml).imageUrl, 'https://example.org/owl.jpg');
    });
  }

  it('is not a thumbnail the size of an avatar', () => {
    assert.equal(parseRssItem({}, '<media:thumbnail url="/author.jpg" width="72"/>').imageUrl, null);
  });

  it('is null when its URL is not http(s)', () => {
    assert.equal(parseDescription('Owls<img src="data:image/png;base64,AAAA">').imageUrl, null);
  });
});
