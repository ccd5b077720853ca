import { fireEvent } from '@testing-library/react-native';
import range from 'lodash/range';

import { SCREENS } from 'navigation/screenNames';

import { renderWithDownload } from '../downloads/steps';
import { buildEvent, buildForest, buildForestAt } from '../factories';
import { createProblemResponse } from '../fakeApi';
import {
  advanceTime,
  flushUpdates,
  getScreen,
  pressButton,
  pressElement,
  pressFilter,
  renderApp,
  selectTab
} from '../renderApp';

async function renderEvents(options) {
  const app = await renderApp({ forests: [buildForest()], events: [buildEvent()], ...options });
  await selectTab(SCREENS.events);

  return app;
}

function getLastQuery(api) {
  return Object.fromEntries(new URLSearchParams(api.requestedUrls.at(-1).split('?')[1]));
}

describe('the list', () => {
  it('hides an event that has ended', async () => {
    const pastEvent = buildEvent({
      id: 'dawn-walk',
      title: 'Dawn walk',
      startsAt: '2027-01-12T07:00:00Z',
      endsAt: '2027-01-12T09:00:00Z'
    });

    await renderEvents({ events: [pastEvent, buildEvent()], now: '2027-01-12T12:00:00Z' });

    expect(getScreen().getByRole('button', { name: /Whinlatter/ })).toHaveTextContent(/Den building/);
  });

  it('summarises an event with its forest, distance, UK times and price', async () => {
    await renderEvents({ events: [buildEvent({ startsAt: '2027-07-03T09:00:00Z', endsAt: '2027-07-03T11:00:00Z' })] });

    expect(getScreen().getByRole('button', { name: /Den building/ })).toHaveTextContent(
      /Whinlatter · 0\.0 km10:00–12:00 · Free$/
    );
  });

  it('labels a cancelled event', async () => {
    await renderEvents({ events: [buildEvent({ cancelled: true })] });

    expect(getScreen().getByText('Cancelled')).toBeOnTheScreen();
  });

  it('strikes through a cancelled event', async () => {
    await renderEvents({ events: [buildEvent({ cancelled: true })] });

    expect(getScreen().getByText('Den building')).toHaveStyle({ textDecorationLine: 'line-through' });
  });
});

describe('at the end of a full page', () => {
  const events = range(50).map(index => buildEvent({ id: `event-${index}` }));

  function refuseSecondPage(url) {
    return url.searchParams.get('offset') === '50' && createProblemResponse(503);
  }

  async function scrollToEnd() {
    fireEvent(getScreen().getByTestId('event-list'), 'endReached');
    await flushUpdates();
  }

  it('requests the next page', async () => {
    const { api } = await renderEvents({ events });

    await scrollToEnd();

    expect(getLastQuery(api)).toEqual({ limit: '50', offset: '50' });
  });

  it('says that later events need a connection when the next page fails', async () => {
    await renderEvents({ events, interceptor: refuseSecondPage });

    await scrollToEnd();

    expect(getScreen().getByText('Later events will load when you have signal.')).toBeOnTheScreen();
  });

  it('does not repeat a failed request when the list reports its end again', async () => {
    const { api } = await renderEvents({ events, interceptor: refuseSecondPage });
    await scrollToEnd();

    await scrollToEnd();

    expect(api.requestedUrls.filter(url => url.includes('offset=50'))).toHaveLength(1);
  });

  it('requests a failed page again after 30 s', async () => {
    const { api } = await renderEvents({ events, interceptor: refuseSecondPage });
    await scrollToEnd();

    await advanceTime(31_000);
    await scrollToEnd();

    expect(api.requestedUrls.filter(url => url.includes('offset=50'))).toHaveLength(2);
  });
});

describe('filters', () => {
  it('requests Saturday and Sunday for "This weekend"', async () => {
    const { api } = await renderEvents();

    await pressFilter('This weekend');

    expect(getLastQuery(api)).toMatchObject({ from: '2027-01-16T00:00:00.000Z', to: '2027-01-18T00:00:00.000Z' });
  });

  it('sends a position rounded to two decimals for "Near me"', async () => {
    const { api } = await renderEvents();

    await pressFilter('Near me');

    expect(getLastQuery(api)).toMatchObject({ lat: '54.61', lng: '-3.23', radiusKm: '50' });
  });

  it('moves "Near me" with the visitor', async () => {
    const app = await renderEvents();
    await pressFilter('Near me');

    await app.setAppState('background');
    await app.setPosition({ lat: 51.07, lng: 0.45 });
    await app.setAppState('active');

    expect(getLastQuery(app.api)).toMatchObject({ lat: '51.07', lng: '0.45' });
  });

  it('shows that "Near me" is waiting for a position', async () => {
    await renderEvents({ position: null });

    await pressFilter('Near me');

    expect(getScreen().getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('requests the selected category', async () => {
    const { api } = await renderEvents();

    await pressButton('All categories');
    await pressElement(getScreen().getByRole('radio', { name: 'Music' }));

    expect(getLastQuery(api)).toMatchObject({ category: 'music' });
  });

  it('requests the selected forest', async () => {
    const { api } = await renderEvents();

    await pressButton('All forests');
    await pressElement(getScreen().getByRole('radio', { name: 'Whinlatter' }));

    expect(getLastQuery(api)).toMatchObject({ forestId: 'whinlatter' });
  });
});

describe('offline', () => {
  async function restartOffline(app, restartOptions) {
    await app.setIsConnected(false);
    await app.restart(restartOptions);
    await selectTab(SCREENS.events);
  }

  it('shows saved events', async () => {
    await restartOffline(await renderEvents());

    expect(getScreen().getByText('Den building')).toBeOnTheScreen();
  });

  it('shows the banner on Event detail', async () => {
    await restartOffline(await renderEvents());

    await pressButton(/Den building/);

    expect(getScreen().getByText('Offline — showing saved information from 12 Jan')).toBeOnTheScreen();
  });

  it('applies "Near me" to saved events', async () => {
    const forests = [buildForestAt('Bedgebury', { lat: 51.07, lng: 0.45 })];
    await restartOffline(await renderEvents({ forests, events: [buildEvent({ forestId: 'bedgebury' })] }));

    await pressFilter('Near me');

    expect(getScreen().getByText('No events match')).toBeOnTheScreen();
  });

  it('lists the saved events of an opened forest under "All events"', async () => {
    const app = await renderApp({ forests: [buildForest({ events: [buildEvent()] })] });
    await pressButton(/^Whinlatter/);
    await app.setIsConnected(false);

    await pressButton('All events');

    expect(getScreen().getByText('Den building')).toBeOnTheScreen();
  });

  it('lists the events of a downloaded forest', async () => {
    await restartOffline(await renderWithDownload({ forests: [buildForest({ events: [buildEvent()] })] }));

    expect(getScreen().getByText('Den building')).toBeOnTheScreen();
  });

  it('shows "Needs a connection" when every saved event has ended', async () => {
    await restartOffline(await renderEvents(), { now: '2027-04-12T12:00:00Z' });

    expect(getScreen().getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('shows "Needs a connection" when nothing is saved', async () => {
    await renderEvents({ isConnected: false });

    expect(getScreen().getByText('Needs a connection')).toBeOnTheScreen();
  });
});

it('lists the next five events on Forest detail', async () => {
  await renderApp({ forests: [buildForest({ events: range(6).map(index => buildEvent({ id: `event-${index}` })) })] });

  await pressButton(/^Whinlatter/);

  expect(getScreen().getAllByText('Den building')).toHaveLength(5);
});
