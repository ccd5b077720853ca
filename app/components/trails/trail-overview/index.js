import MapPin from 'lucide-react-native/icons/map-pin';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomTray from 'components/common/bottom-tray';
import Button from 'components/common/button';
import HeroLayout from 'components/common/hero-layout';
import IconButton from 'components/common/icon-button';
import TrailMapButton from 'components/downloads/trail-map-button';
import ForestImage from 'components/forest/forest-image';
import NoticeList from 'components/forest/notice-list';
import ElevationProfile from 'components/trails/elevation-profile';
import ReturnTime from 'components/trails/return-time';
import TrailDescription from 'components/trails/trail-description';
import TrailFacts from 'components/trails/trail-facts';
import TrailHeading from 'components/trails/trail-heading';
import TrailMap from 'components/trails/trail-map';
import WalkButton from 'components/trails/walk-button';
import WalkTracker from 'components/trails/walk-tracker';
import { hasMap, isGeoreferenced } from 'helpers/mapProjection';
import { getTrailNotices, isTrailClosed } from 'helpers/notices';
import { prepareRoute } from 'helpers/routeProgress';
import { useNow } from 'hooks/useNow';
import { usePositionWatch } from 'hooks/usePositionWatch';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

const MAP_HEIGHT_RATIO = 0.485;

export default function TrailOverview({ forest, trail, banner, onOpenMap, onOpenLocation }) {
  const styles = useStyles(createStyles);
  const { statusBarStyle } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const route = useMemo(() => trail.route && prepareRoute(trail), [trail]);
  usePositionWatch(isGeoreferenced(trail));

  const mapHeroProps = {
    hero: (
      <>
        <TrailMap trail={trail} />
        <IconButton
          icon={Maximize2}
          label={t('trail.map.fullScreen')}
          variant="floating"
          style={[styles.fullScreenButton, { top: insets.top }]}
          onPress={onOpenMap}
        />
      </>
    ),
    heroHeightRatio: MAP_HEIGHT_RATIO,
    // A map image is pale in both colour schemes, so a light status bar needs the scrim of a photograph.
    isPhoto: trail.mapFileUrl !== null && statusBarStyle === 'light'
  };
  const photoHeroProps = {
    hero: <ForestImage forest={forest} isHero style={styles.photo} />,
    isPhoto: true
  };

  const footer = (
    <BottomTray>
      <Button
        icon={MapPin}
        label={t('trail.whereAmI')}
        variant="secondary"
        style={styles.locationButton}
        onPress={onOpenLocation}
      />
      {route && <WalkButton isTrailClosed={isTrailClosed(forest.notices, trail.id, now)} />}
    </BottomTray>
  );

  return (
    <HeroLayout
      {...(hasMap(trail) ? mapHeroProps : photoHeroProps)}
      title={trail.name}
      footer={footer}
      sheetStyle={styles.sheet}
    >
      <TrailHeading trail={trail} />
      {banner}
      <NoticeList notices={getTrailNotices(forest.notices, trail.id)} now={now} />
      <TrailFacts trail={trail} />
      <ReturnTime forest={forest} trail={trail} />
      {route && <ElevationProfile route={route} />}
      {hasMap(trail) && <TrailMapButton forest={forest} trail={trail} isPrimary={false} />}
      <TrailDescription trail={trail} />
      {route && <WalkTracker route={route} />}
    </HeroLayout>
  );
}
