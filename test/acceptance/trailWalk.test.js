import { MINUTE_MS } from 'config/constants';

import { buildNotice } from '../factories';
import { advanceTime, getScreen, pressButton } from '../renderApp';
import { LOOP_FIELDS, renderTrail } from '../renderTrail';
import { buildPosition } from '../simulateWalk';

async function startWalk(options) {
  const app = await renderTrail({ trail: LOOP_FIELDS, position: buildPosition([0, 200]), ...options });
  await pressButton('Start walk');

  return app;
}

/** Reports one fix for each distance west of the loop's first leg. */
async function reportOffsets(app, offsetsMetres) {
  for (const offsetMetres of offsetsMetres) {
    await app.setPosition(buildPosition([-offsetMetres, 200]));
  }
}

describe('Trail detail', () => {
  it('shows the facts of a trail that has no map or route', async () => {
    await renderTrail({
      trail: { climbMetres: 210, description: 'Follow the beck.', surface: 'Gravel', stepFree: true }
    });

    for (const text of ['5.4 km', '1 h 45 min', '210 m', 'Moderate', 'Follow the beck.', 'Gravel', 'Step-free']) {
      expect(getScreen().getByText(text)).toBeOnTheScreen();
    }
  });

  it("shows the trail's own notice", async () => {
    await renderTrail({ forest: { notices: [buildNotice({ trailId: 'beck-loop' })] } });

    expect(getScreen().getByText('Storm damage')).toBeOnTheScreen();
  });

  it("omits another trail's notice", async () => {
    await renderTrail({ forest: { notices: [buildNotice({ trailId: 'summit-path' })] } });

    expect(getScreen().queryByText('Storm damage')).toBeNull();
  });

  it('does not start a walk on a closed trail', async () => {
    await renderTrail({ trail: LOOP_FIELDS, forest: { notices: [buildNotice({ trailId: 'beck-loop' })] } });

    expect(getScreen().getByRole('button', { name: 'Start walk' })).toBeDisabled();
  });

  it('gives the way to the route before the visitor reaches it', async () => {
    await renderTrail({ trail: LOOP_FIELDS, position: buildPosition([0, -300]) });

    expect(getScreen().getByText('Not on the trail · join it 300 m north')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('updates the distance to go', async () => {
    const app = await startWalk();

    await app.setPosition(buildPosition([200, 500]));

    expect(getScreen().getByText('On the trail · 1.3 km to go')).toBeOnTheScreen();
  });

  it('estimates the time back from the distance to go', async () => {
    await startWalk({ now: '2027-01-12T14:58:00Z', position: buildPosition([500, 500]) });

    expect(getScreen().getByText('Back by about 15:20')).toBeOnTheScreen();
  });

  it('adds the way back to the route to the time back', async () => {
    const app = await startWalk({ now: '2027-01-12T12:00:00Z' });

    await reportOffsets(app, [1000, 1000, 1000]);

    expect(getScreen().getByText('Back by about 13:00')).toBeOnTheScreen();
  });

  it('writes no position to storage', async () => {
    const app = await startWalk();
    const writeSpies = [app.platform.userStorage, app.platform.cacheStorage].map(storage =>
      jest.spyOn(storage, 'setItem')
    );

    await reportOffsets(app, [0, 30, 60]);

    expect(writeSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  it('sends no request for a position', async () => {
    const app = await startWalk();
    fetch.mockClear();

    await reportOffsets(app, [0, 30, 60]);

    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('leaving the route', () => {
  it.each([
    ['does not vibrate 10 m from the line', [10, 10, 10, 10], 0],
    ['does not vibrate for one outlier of 80 m', [0, 80, 0, 0], 0],
    ['vibrates once for accurate fixes 60 m away', [60, 60, 60, 60, 60, 60], 1]
  ])('%s', async (_, offsetsMetres, expectedCount) => {
    const app = await startWalk();

    await reportOffsets(app, offsetsMetres);

    expect(app.platform.vibration.vibrate).toHaveBeenCalledTimes(expectedCount);
  });

  it('says that the warning needs the screen open', async () => {
    await startWalk();

    expect(getScreen().getByText('Keep this screen open for off-trail warnings.')).toBeOnTheScreen();
  });

  it('gives the way back', async () => {
    const app = await startWalk();

    await reportOffsets(app, [60, 60, 60]);

    expect(getScreen().getByText('The trail is 60 m east of you.')).toBeOnTheScreen();
  });

  it('warns on the full-screen map', async () => {
    const app = await startWalk();
    await pressButton('Full-screen map');

    await reportOffsets(app, [60, 60, 60]);

    expect(getScreen().getByText("You've left the trail")).toBeOnTheScreen();
  });

  it('does not vibrate because of an old fix from an earlier visit', async () => {
    const app = await startWalk();
    await pressButton('Back');
    await app.setPosition(null);
    await advanceTime(5 * MINUTE_MS);
    await pressButton(/^Beck Loop/);
    await pressButton('Start walk');

    await reportOffsets(app, [900, 900, 900]);

    expect(app.platform.vibration.vibrate).not.toHaveBeenCalled();
  });

  it('does not vibrate after Stop', async () => {
    const app = await startWalk();
    await pressButton('Stop');

    await reportOffsets(app, [60, 60, 60]);

    expect(app.platform.vibration.vibrate).not.toHaveBeenCalled();
  });
});

describe('keeping the screen awake', () => {
  it('begins with Start walk', async () => {
    const { platform } = await startWalk();

    expect(platform.keepAwake.activate).toHaveBeenCalledTimes(1);
  });

  it('does not begin while location is denied', async () => {
    const { platform } = await startWalk({ permission: 'denied' });

    expect(platform.keepAwake.activate).not.toHaveBeenCalled();
  });

  it.each([
    ['ends with', 'Stop', 1],
    ['ends with', 'Back', 1],
    ['continues under', 'Full-screen map', 0]
  ])('%s %s', async (_, buttonName, expectedCount) => {
    const { platform } = await startWalk();

    await pressButton(buttonName);

    expect(platform.keepAwake.deactivate).toHaveBeenCalledTimes(expectedCount);
  });
});
