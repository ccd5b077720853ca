import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useComponentId } from 'hooks/useComponentId';
import { useDialogs } from 'hooks/useDialogs';
import { useNavigation } from 'hooks/useNavigation';
import { usePlatform } from 'hooks/usePlatform';
import { useTheme } from 'hooks/useTheme';

const BACK_BUTTON_IDS = ['RNN.back', 'RNN.hardwareBackButton'];

/** While `hasChanges`, the back buttons ask before popping the screen, and the iOS back gesture is disabled. */
export function useDiscardConfirmation(hasChanges) {
  const componentId = useComponentId();
  const { navigation } = usePlatform();
  const { mergeOptions, popScreen } = useNavigation();
  const { confirmAction } = useDialogs();
  const { colors } = useTheme();
  const { t } = useTranslation();

  const confirmAndPop = useEffectEvent(async () => {
    const isConfirmed = await confirmAction({
      title: t('sightingForm.discardTitle'),
      message: t('sightingForm.discardMessage'),
      confirmLabel: t('sightingForm.discard'),
      cancelLabel: t('sightingForm.keepEditing'),
      isDestructive: true
    });

    if (isConfirmed) {
      popScreen();
    }
  });

  useEffect(() => {
    mergeOptions({
      popGesture: !hasChanges,
      hardwareBackButton: { popStackOnPress: !hasChanges },
      // Android rebuilds the button from the merged options alone, so the default colour must be repeated.
      topBar: { backButton: { color: colors.text, popStackOnPress: !hasChanges } }
    });
  }, [colors.text, hasChanges, mergeOptions]);

  useEffect(() => {
    const subscription = navigation.events().registerNavigationButtonPressedListener(event => {
      if (event.componentId === componentId && BACK_BUTTON_IDS.includes(event.buttonId)) {
        confirmAndPop();
      }
    });

    return () => subscription.remove();
  }, [componentId, navigation]);
}
