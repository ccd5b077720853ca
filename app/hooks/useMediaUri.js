import { useManifestIndex } from 'hooks/useManifestIndex';
import { useServices } from 'hooks/useServices';

/** Returns the file:// URI of a downloaded media URL, the server's address of any other, and null for no URL. */
export function useMediaUri(url) {
  const { api } = useServices();
  const fileUri = useManifestIndex(index => index.getFileUri(url));

  return url ? (fileUri ?? api.getMediaUrl(url)) : null;
}
