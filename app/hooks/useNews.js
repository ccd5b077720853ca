import { getNewsQuery } from 'api/queries';
import { useLiveQuery } from 'hooks/useLiveQuery';
import { useServices } from 'hooks/useServices';

/** Returns `posts`, which is empty offline because their images and links are at the provider. */
export function useNews(feed) {
  const { api } = useServices();
  const { data = [], ...status } = useLiveQuery(getNewsQuery(api, feed));

  return { posts: status.isOffline ? [] : data, ...status };
}
