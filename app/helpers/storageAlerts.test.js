import { createStorageFailureHandler } from 'helpers/storageAlerts';

const WRITE_FAILURE = { type: 'write', error: new Error('Disk full') };

function countAlertsForTwoFailures(intervalMs) {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const showAlert = jest.fn();
  const handleStorageFailure = createStorageFailureHandler({ showAlert });

  handleStorageFailure(WRITE_FAILURE);
  jest.advanceTimersByTime(intervalMs);
  handleStorageFailure(WRITE_FAILURE);

  return showAlert.mock.calls.length;
}

it('shows one alert for two failures within a minute', () => {
  expect(countAlertsForTwoFailures(59_000)).toBe(1);
});

it('shows another alert a minute after an unanswered one', () => {
  expect(countAlertsForTwoFailures(60_000)).toBe(2);
});
