import { openForest } from '../steps.mjs';

async function openCredits(app) {
  await app.pressButton('Settings');
  await app.pressButton('Data credits');
  await app.waitForText('OpenStreetMap');
}

export default [
  {
    name: 'settings',
    async run(app) {
      await openForest(app, 'Whinlatter');
      await app.pressButton('Download for offline');
      await app.waitForText('Ready offline');
      await app.pressButton('Back');
      await app.pressButton('Settings');
    }
  },
  { name: 'settings-denied', query: { location: 'denied' }, run: app => app.pressButton('Settings') },
  { name: 'settings-privacy', run: app => app.pressButton('Settings').then(() => app.scrollToText('Other services')) },
  { name: 'settings-credits', run: openCredits },
  { name: 'settings-credits-end', run: app => openCredits(app).then(() => app.scrollToText('Lucide')) }
];
