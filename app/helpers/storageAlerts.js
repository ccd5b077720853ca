import i18next from 'i18next';

import { MINUTE_MS } from 'config/constants';

// On Android a later alert replaces the open one without a button press, so an alert counts as open only this long.
const OPEN_ALERT_TIMEOUT_MS = MINUTE_MS;

/** Returns the handler that tells the visitor about a storage failure, with one alert at a time of each type. */
export function createStorageFailureHandler(dialogs) {
  const expiryTimesByType = new Map();

  return function handleStorageFailure({ type, error, retry }) {
    console.warn(`Storage failure of type "${type}"`, error);
    if (Date.now() < (expiryTimesByType.get(type) ?? 0)) {
      return;
    }

    function closeAlert() {
      expiryTimesByType.delete(type);
    }

    function closeAlertAndRetry() {
      closeAlert();
      retry();
    }

    const buttons = [{ text: i18next.t('common.ok'), style: 'cancel', onPress: closeAlert }];
    if (retry) {
      buttons.push({ text: i18next.t('common.tryAgain'), onPress: closeAlertAndRetry });
    }

    expiryTimesByType.set(type, Date.now() + OPEN_ALERT_TIMEOUT_MS);
    dialogs.showAlert(i18next.t(`storageFailure.${type}.title`), i18next.t(`storageFailure.${type}.message`), buttons);
  };
}
