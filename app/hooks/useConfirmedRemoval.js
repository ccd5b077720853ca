import { useTranslation } from 'react-i18next';

import { useDialogs } from 'hooks/useDialogs';

/** Returns a function that asks the visitor, then calls `removeFiles`, and reports its failure. */
export function useConfirmedRemoval() {
  const { confirmAction, showMessage } = useDialogs();
  const { t } = useTranslation();

  return async function confirmRemoval(question, removeFiles) {
    if (!(await confirmAction({ confirmLabel: t('downloads.remove'), isDestructive: true, ...question }))) {
      return;
    }

    try {
      await removeFiles();
    } catch {
      showMessage(t('downloads.removalFailed.title'), t('downloads.removalFailed.message'));
    }
  };
}
