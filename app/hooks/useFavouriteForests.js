import { useSelector } from 'react-redux';

import { useManifestIndex } from 'hooks/useManifestIndex';
import { selectFavourites } from 'store/favourites';

/**
 * Returns `{ forestId, forest, isWithdrawn }` for each favourite, newest first. `forest` is the downloaded record, the
 * summary in `forests`, or undefined.
 */
export function useFavouriteForests(forests) {
  const storedForestsById = useManifestIndex(index => index.getStoredForestsById());

  return useSelector(selectFavourites).map(({ forestId }) => {
    const storedForest = storedForestsById.get(forestId);
    const forest = storedForest?.forest ?? forests.find(({ id }) => id === forestId);

    return { forestId, forest, isWithdrawn: storedForest?.isWithdrawn ?? false };
  });
}
