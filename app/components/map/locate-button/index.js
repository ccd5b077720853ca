import maxBy from 'lodash/maxBy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'react-redux';

import IconButton from 'components/common/icon-button';
import { useDialogs } from 'hooks/useDialogs';
import { usePosition } from 'hooks/usePosition';
import { selectLivePosition } from 'store/tracking';

function Spinner({ color }) {
  return <ActivityIndicator aria-hidden color={color} />;
}

/** Refreshes the shared position and passes it to `onLocate`, or tells the visitor why there is none. */
export default function LocateButton({ variant = 'floating', onLocate }) {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const { requestPosition } = usePosition();
  const store = useStore();
  const [isLocating, setIsLocating] = useState(false);

  async function locateVisitor() {
    if (isLocating) {
      return;
    }

    setIsLocating(true);
    const result = await requestPosition().finally(() => setIsLocating(false));
    if (result.status === 'denied') {
      return;
    }

    // Without a signal, the map's own watch can hold a later fix than the shared one.
    const position = maxBy([result.position, selectLivePosition(store.getState())], 'timestampMs');

    if (position) {
      onLocate?.(position);
    } else {
      showMessage(t('location.unavailable'), t('map.noPositionMessage'));
    }
  }

  return (
    <IconButton
      aria-busy={isLocating}
      icon={isLocating ? Spinner : LocateFixed}
      label={t('map.locate')}
      variant={variant}
      onPress={locateVisitor}
    />
  );
}
