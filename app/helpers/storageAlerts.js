import i18next from 'i18next';

/** Returns the handler that tells the visitor about a storage failure, with one alert at a time of each type. */
export function createStorageFailureHandler(dialogs) {
  const openAlertTypes = new Set();

  return function handleStorageFailure({ type, error, retry }) {
    console.warn(`Storage failure of type "${type}"`, error);
    if (openAlertTypes.has(type)) {
      return;
    }

    function closeAlert() {
      openAlertTypes.delete(type);
    }

    function closeAlertAndRetry() {
      closeAlert();
      retry();
    }

    const buttons = [{ text: i18next.t('common.ok'), style: 'cancel', onPress: closeAlert }];
    if (retry) {
      buttons.push({ text: i18next.t('common.tryAgain'), onPress: closeAlertAndRetry });
    }

    openAlertTypes.add(type);
    dialogs.showAlert(i18next.t(`storageFailure.${type}.title`), i18next.t(`storageFailure.${type}.message`), buttons);
  };
}
