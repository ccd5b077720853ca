import Download from 'lucide-react-native/icons/download';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FloatingButton from 'components/map/floating-button';
import MapMessage from 'components/map/map-message';
import { getOverviewCamera, isOnBaseMap } from 'helpers/mapCamera';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** Offers a way forward where the map has little to show. `view` is from useMapCamera. */
export default function ViewHint({ view, hasOverlay }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  // react-native-maps cannot limit panning.
  if (!isOnBaseMap(view.camera)) {
    return (
      <View style={styles.button}>
        <FloatingButton
          icon={Undo2}
          label={t('map.backToEngland')}
          onPress={() => view.moveCamera(getOverviewCamera(view.size))}
        />
      </View>
    );
  }

  return view.isCloseUp && !hasOverlay && <MapMessage icon={Download} text={t('map.downloadHint')} />;
}
