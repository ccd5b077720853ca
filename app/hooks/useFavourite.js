import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirmedRemoval } from 'hooks/useConfirmedRemoval';
import { useServices } from 'hooks/useServices';
import { selectForestDownloads } from 'store/downloads';
import { addFavourite, removeFavourite, selectIsFavourite } from 'store/favourites';

/** Unfavouriting a forest also removes its downloads, so toggleFavourite asks first when it has any. */
export function useFavourite(forest) {
  const { downloadManager } = useServices();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirmRemoval = useConfirmedRemoval();
  const isFavourite = useSelector(state => selectIsFavourite(state, forest.id));
  const hasDownloads = useSelector(state => selectForestDownloads(state, forest.id).length > 0);

  async function removeWithDownloads() {
    await downloadManager.removeForestDownloads(forest.id);
    dispatch(removeFavourite(forest.id));
  }

  function toggleFavourite() {
    if (!isFavourite) {
      dispatch(addFavourite(forest.id));
    } else if (!hasDownloads) {
      dispatch(removeFavourite(forest.id));
    } else {
      const title = t('favourites.confirmRemoval.title', { name: forest.name });

      confirmRemoval({ title, message: t('favourites.confirmRemoval.message') }, removeWithDownloads);
    }
  }

  return { isFavourite, toggleFavourite };
}
