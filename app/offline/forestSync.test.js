import { buildContent, buildMediaFile } from '../../test/downloads/content';
import { startEngine } from '../../test/downloads/startEngine';
import { buildEvent, buildNotice } from '../../test/factories';

const BECK_LOOP = { forestId: 'whinlatter', trailId: 'beck-loop' };

async function startWithDownload(target) {
  const engine = await startEngine(buildContent());
  await engine.requestDownload(target);

  return engine;
}

async function publishAndCheck(engine, content) {
  engine.publishContent(content);
  await engine.relaunch();
}

describe('a downloaded forest', () => {
  it('becomes stale when contentVersion differs', async () => {
    const engine = await startWithDownload();

    await publishAndCheck(engine, buildContent({ contentVersion: 'version-2' }));

    expect(engine.getDownload().status).toBe('stale');
  });

  it('needs only a version request while it is unchanged', async () => {
    const engine = await startWithDownload();
    engine.api.requestedUrls.length = 0;

    await engine.relaunch();

    expect(engine.api.requestedUrls).toEqual(['/version/whinlatter']);
  });

  it('gains an event that entered the 60-day window under the same contentVersion', async () => {
    const engine = await startWithDownload();
    jest.setSystemTime(new Date('2027-01-13T12:00:00Z'));

    await publishAndCheck(engine, buildContent({ events: [buildEvent({ title: 'Spring walk' })] }));

    expect(engine.getStoredForest().forest.events).toMatchObject([{ title: 'Spring walk' }]);
  });

  it('shows a new closure when the disk is too full to store it', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const engine = await startWithDownload();
    engine.fileSystem.setFreeBytes(0);

    await publishAndCheck(engine, buildContent({ contentVersion: 'version-2', notices: [buildNotice()] }));

    expect(engine.getStoredForest().forest.notices).toMatchObject([{ title: 'Storm damage' }]);
  });

  it('is no longer withdrawn when the server lists it again', async () => {
    const engine = await startWithDownload();
    await publishAndCheck(engine, { forests: [] });

    await publishAndCheck(engine, buildContent());

    expect(engine.getStoredForest().isWithdrawn).toBe(false);
  });

  it("is not withdrawn by a captive portal's 404 page", async () => {
    const engine = await startWithDownload();
    engine.api.setInterceptor(() => new Response('<html>', { status: 404, headers: { 'Content-Type': 'text/html' } }));

    await engine.relaunch();

    expect(engine.getStoredForest().isWithdrawn).toBe(false);
  });
});

describe('a trail map that was downloaded alone', () => {
  it('becomes stale when its map changes', async () => {
    const engine = await startWithDownload(BECK_LOOP);

    await publishAndCheck(engine, buildContent({ contentVersion: 'version-2', maps: [buildMediaFile('new map')] }));

    expect(engine.getDownload(BECK_LOOP).status).toBe('stale');
  });

  it('stays ready when another part of the forest changes', async () => {
    const engine = await startWithDownload(BECK_LOOP);

    await publishAndCheck(engine, buildContent({ contentVersion: 'version-2', summary: 'A new summary.' }));

    expect(engine.getDownload(BECK_LOOP).status).toBe('ready');
  });

  it('stays readable when the server removes the trail', async () => {
    const engine = await startWithDownload(BECK_LOOP);

    await publishAndCheck(engine, buildContent({ contentVersion: 'version-2', maps: [] }));

    expect(engine.getStoredForest().forest.trails).toMatchObject([{ name: 'Beck Loop' }]);
  });
});
