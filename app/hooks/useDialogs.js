import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from 'hooks/usePlatform';

export function useDialogs() {
  const { dialogs, links } = usePlatform();
  const { t } = useTranslation();

  return useMemo(() => {
    function showMessage(title, message) {
      dialogs.showAlert(title, message, [{ text: t('common.ok') }]);
    }

    /** Resolves to true when the visitor presses `confirmLabel`. */
    function confirmAction({ title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive = false }) {
      return new Promise(resolve => {
        dialogs.showAlert(title, message, [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) }
        ]);
      });
    }

    /** Offers to open the phone's settings after a refused permission. */
    function showSettingsPrompt(title, message) {
      dialogs.showAlert(title, message, [
        { text: t('common.notNow'), style: 'cancel' },
        { text: t('common.openSettings'), onPress: () => links.openSettings() }
      ]);
    }

    return { showMessage, confirmAction, showSettingsPrompt };
  }, [dialogs, links, t]);
}
