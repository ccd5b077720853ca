import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomTray from 'components/common/bottom-tray';
import Button from 'components/common/button';
import HeroLayout from 'components/common/hero-layout';
import IconButton from 'components/common/icon-button';
import DownloadButton from 'components/downloads/download-button';
import FavouriteButton from 'components/forest/favourite-button';
import ForestImage from 'components/forest/forest-image';
import { useForestActions } from 'hooks/useForestActions';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** The photo and the actions of Forest detail, around its sections. */
export default function ForestLayout({ forest, onRefresh, children }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { openDirections, shareForest } = useForestActions(forest);

  return (
    <HeroLayout
      isPhoto
      title={forest.name}
      hero={<ForestImage forest={forest} isHero style={StyleSheet.absoluteFill} />}
      actions={
        <>
          <IconButton icon={Share} label={t('forest.share')} variant="floating" onPress={shareForest} />
          <FavouriteButton forest={forest} />
        </>
      }
      footer={
        <BottomTray>
          <DownloadButton forest={forest} />
          <Button
            icon={Navigation}
            label={t('forest.directions')}
            style={styles.directionsButton}
            onPress={openDirections}
          />
        </BottomTray>
      }
      onRefresh={onRefresh}
    >
      {children}
    </HeroLayout>
  );
}
