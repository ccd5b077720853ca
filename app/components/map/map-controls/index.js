import List from 'lucide-react-native/icons/list';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FloatingButton from 'components/map/floating-button';
import LocateButton from 'components/map/locate-button';
import { LOCAL_ZOOM } from 'config/map';
import { isOnBaseMap } from 'helpers/mapCamera';
import { useDialogs } from 'hooks/useDialogs';
import { useNavigation } from 'hooks/useNavigation';
import { useStyles } from 'hooks/useStyles';
import { SCREENS } from 'navigation/screenNames';

import createStyles from './styles';

/** `view` is from useMapCamera. */
export default function MapControls({ view, onShowList }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();
  const { showMessage } = useDialogs();

  function showPosition({ lat, lng }) {
    if (isOnBaseMap({ lat, lng })) {
      view.moveCamera({ lat, lng, zoom: Math.max(view.camera.zoom, LOCAL_ZOOM) });
    } else {
      showMessage(t('map.outsideTitle'), t('map.outsideMessage'));
    }
  }

  return (
    <View style={styles.controls}>
      <View style={styles.leadingControl}>
        <FloatingButton icon={List} label={t('map.showList')} onPress={onShowList} />
      </View>
      <FloatingButton
        icon={MapPin}
        label={t('screenTitles.currentLocation')}
        onPress={() => pushScreen(SCREENS.currentLocation)}
      />
      <LocateButton onLocate={showPosition} />
    </View>
  );
}
