import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';
import express from 'express';
import { XMLBuilder } from 'fast-xml-parser';
import escape from 'lodash/escape.js';
import kebabCase from 'lodash/kebabCase.js';

import { getPhotoUrl } from './photos.mjs';

const POST_ROWS = parse(readFileSync(new URL('news.csv', import.meta.url)), { columns: true });
const XML_DECLARATION = { '?xml': { '@version': '1.0', '@encoding': 'UTF-8' } };

const xmlBuilder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', format: true });

function listPosts(providerUrl, feedName) {
  return POST_ROWS.filter(row => row.feed === feedName).map(row => ({
    title: row.title,
    html: `<p>${escape(row.text)}</p>`,
    date: subHours(startOfHour(new Date()), Number(row.age_hours)),
    link: `https://example.org/${feedName}/${kebabCase(row.title)}`,
    imageUrls: row.photo ? [getPhotoUrl(providerUrl, row.photo, 'wide')] : []
  }));
}

function buildRss(posts) {
  const channel = {
    title: 'Forest news',
    link: 'https://example.org/forest-news',
    description: 'Invented posts for development',
    item: posts.map(post => ({
      title: post.title,
      link: post.link,
      guid: post.link,
      pubDate: post.date.toUTCString(),
      description: post.html,
      'media:content': post.imageUrls.map(url => ({ '@url': url, '@type': 'image/jpeg' }))
    }))
  };

  return xmlBuilder.build({
    ...XML_DECLARATION,
    rss: { '@version': '2.0', '@xmlns:media': 'http://search.yahoo.com/mrss/', channel }
  });
}

function buildAtom(posts) {
  const feed = {
    '@xmlns': 'http://www.w3.org/2005/Atom',
    id: 'https://example.org/wildlife',
    title: 'Wildlife',
    updated: posts[0].date.toISOString(),
    author: { name: 'Sample rangers' },
    entry: posts.map(post => ({
      id: post.link,
      title: post.title,
      updated: post.date.toISOString(),
      content: { '@type': 'html', '#text': post.html },
      link: [
        { '@href': post.link },
        ...post.imageUrls.map(url => ({ '@rel': 'enclosure', '@type': 'image/jpeg', '@href': url }))
      ]
    }))
  };

  return xmlBuilder.build({ ...XML_DECLARATION, feed });
}

export function createNewsRoutes() {
  const router = express.Router();

  router.get('/forest-news.rss', ({ app }, response) => {
    response.type('application/rss+xml').send(buildRss(listPosts(app.locals.url, 'forest-news')));
  });

  router.get('/wildlife.atom', ({ app }, response) => {
    response.type('application/atom+xml').send(buildAtom(listPosts(app.locals.url, 'wildlife')));
  });

  return router;
}
