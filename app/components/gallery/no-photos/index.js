import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

import EmptyState from 'components/common/empty-state';
import NeedsConnection from 'components/common/needs-connection';
import GallerySkeleton from 'components/gallery/gallery-skeleton';

/** Explains why `gallery`, from useGallery, has no photos. */
export default function NoPhotos({ gallery, hashtag }) {
  const { t } = useTranslation();

  if (gallery.isLoading) {
    return <GallerySkeleton />;
  }
  if (gallery.isOffline) {
    return (
      <NeedsConnection
        icon={ImageOff}
        message={t('gallery.needsConnectionMessage')}
        isRetrying={gallery.isFetching}
        onRetry={gallery.refetch}
      />
    );
  }

  return (
    <EmptyState
      icon={Camera}
      title={t('gallery.emptyTitle')}
      message={hashtag && t('gallery.featureMessage', { hashtag })}
    />
  );
}
