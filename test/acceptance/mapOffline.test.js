import { buildContent, buildMediaFile } from '../downloads/content';
import { renderWithDownload } from '../downloads/steps';
import { buildAccommodation, buildForest, buildNotice, WHINLATTER_CAR_PARK } from '../factories';
import { createProblemResponse } from '../fakeApi';
import { getCamera, listPinLabels, moveMap, openMap, pressMarker, renderMap } from '../mapSteps';
import { getScreen, pressButton, pressElement, renderApp } from '../renderApp';

const CONTENT = { forests: [buildForest()], accommodation: [buildAccommodation({ lat: 54.33, lng: -3.02 })] };
const CLOSE_UP_CAMERA = { ...WHINLATTER_CAR_PARK, zoom: 13 };

describe('saved sites', () => {
  async function restartMapOffline() {
    const app = await renderMap(CONTENT);
    await app.setIsConnected(false);
    await app.restart();
    await openMap();
  }

  it('shows the pins of forests and stays after a restart offline', async () => {
    await restartMapOffline();

    expect(listPinLabels()).toEqual(['Larch Cabins', 'Whinlatter']);
  });

  it('shows the offline banner', async () => {
    await restartMapOffline();

    expect(getScreen().getByText(/^Offline — showing saved information from 12 Jan/)).toBeOnTheScreen();
  });

  it('shows that sites are loading until the first response', async () => {
    await renderMap({ interceptor: () => new Promise(() => {}) });

    expect(getScreen().getByText('Loading forests and stays…')).toBeOnTheScreen();
  });

  it('says that places are missing when only the forests load', async () => {
    await renderMap({
      ...CONTENT,
      interceptor: url => url.pathname === '/accommodation' && createProblemResponse(503)
    });

    expect(getScreen().getByText(/^Some places are missing/)).toBeOnTheScreen();
  });

  it('loads the pins on "Try again" after a failed first launch', async () => {
    const app = await renderMap({ ...CONTENT, interceptor: () => createProblemResponse(503) });
    app.api.setInterceptor(null);

    await pressButton('Try again');

    expect(listPinLabels()).toEqual(['Larch Cabins', 'Whinlatter']);
  });

  it('says so when the server lists no sites', async () => {
    await renderMap();

    expect(getScreen().getByText('Places will appear here when they are listed.')).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  const getTileProps = () => getScreen().getByTestId('map-tiles').props;

  async function renderWithFullStorage() {
    const app = await renderApp(CONTENT);
    app.platform.fileSystem.setFreeBytes(5);
    await openMap();

    return app;
  }

  it('draws the road map from the copy on the phone', async () => {
    await renderMap({ isConnected: false });

    expect(getTileProps()).toMatchObject({ directory: '/data/documents/tiles/roads', maxNativeZoom: 10 });
  });

  it('changes to the terrain in close-up', async () => {
    await renderMap();

    await moveMap(CLOSE_UP_CAMERA);

    expect(getTileProps().directory).toBe('/data/documents/tiles/terrain');
  });

  it('draws the map on "Try again" once storage is free', async () => {
    const app = await renderWithFullStorage();
    app.platform.fileSystem.setFreeBytes(1000);

    await pressButton('Try again');

    expect(getTileProps().directory).toBe('/data/documents/tiles/roads');
  });

  it('offers the list while storage is full', async () => {
    await renderWithFullStorage();

    await pressButton('See the list instead');

    expect(getScreen().getByText('Larch Cabins')).toBeOnTheScreen();
  });

  it('opens the credits from the attribution', async () => {
    await renderMap();

    await pressElement(getScreen().getByRole('link', { name: /^© OpenStreetMap contributors/ }));

    expect(getScreen().getByText('Natural Earth')).toBeOnTheScreen();
  });
});

describe('trail maps', () => {
  it('draws a downloaded file at its bounds in close-up', async () => {
    const mapFile = buildMediaFile('map');
    await renderWithDownload(buildContent({ maps: [mapFile] }));
    await openMap();

    await moveMap(CLOSE_UP_CAMERA);

    expect(getScreen().getByTestId('map-overlay').props).toMatchObject({
      uri: expect.stringMatching(`^file://.*${mapFile.sha256}`),
      bounds: { n: 54.62, s: 54.6, e: -3.21, w: -3.24 }
    });
  });

  it("zooms to one from its forest's preview", async () => {
    await renderWithDownload(buildContent());
    await openMap();
    await pressMarker('Whinlatter');

    await pressButton('Show trail maps');

    expect(getScreen().getByTestId('map-overlay')).toBeOnTheScreen();
  });

  it('draws the chosen one of two that cover the same ground', async () => {
    const maps = [buildMediaFile('beck'), buildMediaFile('summit')];
    await renderWithDownload(buildContent({ maps }));
    await openMap();
    await moveMap(CLOSE_UP_CAMERA);

    await pressElement(getScreen().getByRole('radio', { name: 'Summit Trail' }));

    expect(getScreen().getByTestId('map-overlay').props.uri).toContain(maps[1].sha256);
  });

  it('fits the chosen one to the screen', async () => {
    await renderWithDownload(buildContent({ maps: [buildMediaFile('beck'), buildMediaFile('summit')] }));
    await openMap();
    await moveMap({ ...WHINLATTER_CAR_PARK, zoom: 16 });

    await pressElement(getScreen().getByRole('radio', { name: 'Summit Trail' }));

    expect(getCamera().zoom).toBe(14.2);
  });

  it('names a closed trail above its map', async () => {
    await renderWithDownload(buildContent({ notices: [buildNotice()] }));
    await openMap();

    await moveMap(CLOSE_UP_CAMERA);

    expect(getScreen().getByText('Closed: Beck Loop')).toBeOnTheScreen();
  });

  it('draws none on the road map', async () => {
    await renderWithDownload(buildContent());

    await openMap();

    expect(getScreen().queryByTestId('map-overlay')).toBeNull();
  });

  it('suggests a download in a close-up of a forest without one', async () => {
    await renderMap(buildContent());

    await moveMap(CLOSE_UP_CAMERA);

    expect(getScreen().getByText('Download a forest to see its trail maps here.')).toBeOnTheScreen();
  });
});
