import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import NoPhotos from 'components/gallery/no-photos';
import PhotoGrid from 'components/gallery/photo-grid';
import { useForest } from 'hooks/useForest';
import { useGallery } from 'hooks/useGallery';

export default function GalleryScreen({ forestId }) {
  const hashtag = useForest(forestId).forest?.hashtag;
  const gallery = useGallery(forestId);

  return (
    <Screen>
      {gallery.photos.length > 0 ? (
        <PhotoGrid photos={gallery.photos} hashtag={hashtag} onRefresh={gallery.refetch} />
      ) : (
        <ScrollContent onRefresh={gallery.refetch}>
          <NoPhotos gallery={gallery} hashtag={hashtag} />
        </ScrollContent>
      )}
    </Screen>
  );
}
