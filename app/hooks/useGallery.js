import { getGalleryQuery } from 'api/queries';
import { useLiveQuery } from 'hooks/useLiveQuery';
import { useServices } from 'hooks/useServices';

/** Returns `photos`, which is empty offline because the images are at the provider. */
export function useGallery(forestId) {
  const { api } = useServices();
  const { data = [], ...status } = useLiveQuery(getGalleryQuery(api, forestId));

  return { photos: status.isOffline ? [] : data, ...status };
}
