import { KESWICK, openForest, stallRequests } from '../steps.mjs';

const NOT_FOUND_RESPONSE = { status: 404, contentType: 'application/problem+json', json: { status: 404 } };

async function scrollToSection(app, title) {
  await openForest(app, 'Whinlatter');
  await app.waitForText('Beck and Larch Loop');
  await app.scrollToText(title);
}

export default [
  { name: 'forest', position: KESWICK, run: app => openForest(app, 'Whinlatter') },
  { name: 'forest-trails', run: app => scrollToSection(app, 'Beck and Larch Loop') },
  { name: 'forest-events', run: app => scrollToSection(app, 'Visitor photos') },
  { name: 'forest-location', run: app => scrollToSection(app, 'Stay nearby') },
  { name: 'forest-hours', run: app => openForest(app, 'Thames Chase').then(() => app.pressButton(/Today/)) },
  { name: 'forest-closed', run: app => openForest(app, 'Hardknott') },
  { name: 'forest-minimal', run: app => openForest(app, 'Savernake') },
  {
    name: 'forest-loading',
    prepare: page => stallRequests(page, '**/forests/*'),
    run: app => openForest(app, 'Kielder')
  },
  {
    name: 'forest-offline',
    async run(app) {
      await app.waitForText('More nearby');
      await app.goOffline();
      await openForest(app, 'Kielder');
    }
  },
  {
    name: 'forest-withdrawn',
    prepare: page => page.route('**/forests/*', route => route.fulfill(NOT_FOUND_RESPONSE)),
    run: app => openForest(app, 'Kielder')
  }
];
