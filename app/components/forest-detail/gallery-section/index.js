import { useTranslation } from 'react-i18next';

import NeedsConnectionCallout from 'components/common/needs-connection-callout';
import Pressable from 'components/common/pressable';
import RemoteImage from 'components/common/remote-image';
import Section from 'components/common/section';
import Skeleton from 'components/common/skeleton';
import SkeletonGroup from 'components/common/skeleton-group';
import Text from 'components/common/text';
import { useGallery } from 'hooks/useGallery';
import { useNavigation } from 'hooks/useNavigation';
import { useStyles } from 'hooks/useStyles';
import { SCREENS } from 'navigation/screenNames';

import createStyles from './styles';

const PREVIEW_PHOTO_COUNT = 3;

function GalleryPreview({ forest, onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { photos, isLoading, isOffline } = useGallery(forest.id);

  if (isOffline) {
    return <NeedsConnectionCallout />;
  }
  if (isLoading) {
    return (
      <SkeletonGroup>
        <Skeleton style={styles.strip} />
      </SkeletonGroup>
    );
  }
  if (photos.length === 0) {
    return <Text variant="secondary">{t('gallery.previewEmpty', { hashtag: forest.hashtag })}</Text>;
  }

  return (
    <Pressable aria-label={t('gallery.previewLabel')} style={styles.strip} onPress={onPress}>
      {photos.slice(0, PREVIEW_PHOTO_COUNT).map(photo => (
        <RemoteImage key={photo.id} uri={photo.imageUrl} style={styles.photo} />
      ))}
    </Pressable>
  );
}

export default function GallerySection({ forest }) {
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();

  function openGallery() {
    pushScreen(SCREENS.gallery, { forestId: forest.id }, { title: t('gallery.screenTitle', { name: forest.name }) });
  }

  return (
    <Section title={t('gallery.previewTitle')} actionLabel={t('common.seeAll')} onActionPress={openGallery}>
      <GalleryPreview forest={forest} onPress={openGallery} />
    </Section>
  );
}
