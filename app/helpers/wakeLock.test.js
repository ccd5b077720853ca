import { createWakeLock } from 'helpers/wakeLock';

function acquireTwice() {
  const keepAwake = { activate: jest.fn(), deactivate: jest.fn() };
  const wakeLock = createWakeLock(keepAwake);

  return { keepAwake, releaseFirst: wakeLock.acquire(), releaseSecond: wakeLock.acquire() };
}

it('stays active while one of two holders remains', () => {
  const { keepAwake, releaseFirst } = acquireTwice();

  releaseFirst();

  expect(keepAwake.deactivate).not.toHaveBeenCalled();
});

it('deactivates after the last release', () => {
  const { keepAwake, releaseFirst, releaseSecond } = acquireTwice();

  releaseFirst();
  releaseSecond();

  expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
});
