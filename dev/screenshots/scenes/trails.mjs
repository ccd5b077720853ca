import { KESWICK, openForest } from '../steps.mjs';

const LOOP = { forestName: 'Whinlatter', trailName: 'Beck and Larch Loop' };
const ONE_HUNDRED_METRES_OF_LATITUDE = 0.0009;
const FIVE_MINUTES_MS = 300_000;

/** Returns a `prepare` function that starts the page's clock at `time` (UTC) today. */
function startClockAt(time) {
  return page => page.clock.setSystemTime(`${new Date().toISOString().slice(0, 10)}T${time}:00Z`);
}

/** Moves the visitor at once, or with a `position` of null removes the signal. */
function reportPosition(app, position) {
  return app.page.evaluate(value => window.spinney.platform.location.setPosition(value), position);
}

/** Opens Trail detail and returns the trail's record. */
async function openTrail(app, { forestName, trailName }) {
  const [response] = await Promise.all([app.page.waitForResponse('**/forests/*'), openForest(app, forestName)]);
  const { trails } = await response.json();

  await app.pressButton(trailName);
  await app.waitForText('Where am I?');

  return trails.find(trail => trail.name === trailName);
}

/** Starts a walk half way round the loop, and returns the position there. */
async function joinLoop(app) {
  const { route } = await openTrail(app, LOOP);
  const [lng, lat] = route[Math.floor(route.length / 2)];

  await reportPosition(app, { lat, lng });
  await app.pressButton('Start walk');

  return { lat, lng };
}

async function loseSignal(app) {
  await joinLoop(app);
  await reportPosition(app, null);
  await app.page.clock.fastForward(FIVE_MINUTES_MS);
}

async function leaveLoop(app) {
  const { lat, lng } = await joinLoop(app);

  await reportPosition(app, { lat: lat + 2 * ONE_HUNDRED_METRES_OF_LATITUDE, lng });
  await app.waitForText("You've left the trail");
}

/** Returns a `run` function that calls `reachState`, then presses each button in turn. */
function pressAfter(reachState, ...buttonNames) {
  return async app => {
    await reachState(app);
    for (const buttonName of buttonNames) {
      await app.pressButton(buttonName);
    }
  };
}

const openLoop = app => openTrail(app, LOOP);

const TRAIL_KINDS = {
  'trail-figure-of-eight': { forestName: 'Whinlatter', trailName: 'Two Gills Figure of Eight' },
  'trail-diverted': { forestName: 'Whinlatter', trailName: 'Summit Path' },
  'trail-closed': { forestName: 'Grizedale', trailName: 'Crag Top Circuit' },
  'trail-route-only': { forestName: 'Setmurthy', trailName: 'Ridge Round' },
  'trail-without-bounds': { forestName: 'Dodd Wood', trailName: 'Tall Firs Round' }
};

const APPROXIMATE_POSITION = { lat: 54.615, lng: -3.235, accuracyMetres: 900 };

const SCENES = [
  ...Object.entries(TRAIL_KINDS).map(([name, trail]) => ({ name, run: app => openTrail(app, trail) })),
  { name: 'trail', run: joinLoop },
  { name: 'trail-planning', position: KESWICK, run: openLoop },
  { name: 'trail-description', run: app => openLoop(app).then(() => app.scrollToText('Not step-free')) },
  { name: 'trail-after-sunset', prepare: startClockAt('21:30'), run: openLoop },
  { name: 'trail-off-route', run: leaveLoop },
  { name: 'trail-stale', run: loseSignal },
  { name: 'trail-approximate', position: APPROXIMATE_POSITION, run: openLoop },
  { name: 'trail-denied', query: { location: 'denied' }, run: openLoop },
  {
    name: 'trail-map-failed',
    prepare: page => page.route('**/media/*', route => route.abort()),
    run: app => openLoop(app).then(app.goOffline)
  },
  { name: 'trail-zoomed', run: pressAfter(joinLoop, 'Centre on my position') },
  { name: 'trail-full-screen', run: pressAfter(joinLoop, 'Full-screen map') },
  { name: 'where-am-i', run: pressAfter(joinLoop, 'Where am I?') },
  { name: 'where-am-i-stale', run: pressAfter(loseSignal, 'Where am I?') },
  { name: 'where-am-i-approximate', position: APPROXIMATE_POSITION, run: pressAfter(openLoop, 'Where am I?') },
  { name: 'where-am-i-locating', query: { location: 'unavailable' }, run: pressAfter(openLoop, 'Where am I?') },
  { name: 'where-am-i-denied', query: { location: 'denied' }, run: pressAfter(openLoop, 'Where am I?') }
];

export default SCENES.map(scene => ({ prepare: startClockAt('11:00'), ...scene }));
