import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID } from 'react-native-navigation/Mock';

import { getTabId } from 'navigation/tabs';

import { startApp } from '../app/main';
import { createObservable } from '../dev/platform/observable';
import { createFakeApi } from './fakeApi';
import { createFakePlatform } from './fakePlatform';

// A Tuesday, when UK time equals UTC.
const DEFAULT_NOW = '2027-01-12T12:00:00Z';

/** Returns queries within the visible screen. The navigation mock keeps covered screens mounted. */
export function getScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

/** Advances the fake clock and renders what follows from it. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the results of work that needs no time, such as a screen's appearance, then its request, then its data. */
export async function flushUpdates() {
  for (let stepCount = 0; stepCount < 4; stepCount++) {
    await advanceTime(1);
  }
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressButton(name) {
  await pressElement(await getScreen().findByRole('button', { name }));
}

export function pressFilter(name) {
  return pressElement(getScreen().getByRole('checkbox', { name }));
}

/** Presses the tab whose first screen is `screenName`. */
export async function selectTab(screenName) {
  await pressElement(getScreen().getByTestId(getTabId(screenName)));
}

async function runAndFlush(action) {
  await act(async () => action());
  await flushUpdates();
}

async function launchApp(platform) {
  const appState = createObservable('active');
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => ({ remove: appState.subscribe(listener) }));

  mockNativeComponents();
  const services = startApp(platform);
  render(<ApplicationMock entryPoint={() => {}} />);
  await flushUpdates();

  return { services, setAppState: state => runAndFlush(() => appState.setValue(state)) };
}

/**
 * Starts the whole app on a fake platform, an in-memory API and a fake clock. `content` is that of createFakeApi, and
 * `platform` replaces members of the fake platform.
 */
export async function renderApp({
  now = DEFAULT_NOW,
  position,
  permission,
  isConnected,
  platform: overrides,
  interceptor,
  ...content
} = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask'] });

  const platform = createFakePlatform({ position, permission, isConnected, overrides });
  const api = createFakeApi(content, platform.network);
  api.setInterceptor(interceptor);
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);

  const app = {
    platform,
    api,
    setIsConnected: value => runAndFlush(() => platform.network.setIsConnected(value)),
    setPosition: value => runAndFlush(() => platform.location.setPosition(value)),
    pressAlertButton: text => runAndFlush(() => platform.dialogs.pressButton(text)),
    /** Kills the app and launches it again with the same storage and files. */
    async restart({ now: launchTime = Date.now() } = {}) {
      screen.unmount();
      jest.clearAllTimers();
      jest.setSystemTime(new Date(launchTime));
      Object.assign(app, await launchApp(platform));
    },
    ...(await launchApp(platform))
  };

  return app;
}
