import min from 'lodash/min';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Callout from 'components/common/callout';
import OfflineBanner from 'components/common/offline-banner';
import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import FavouriteList from 'components/favourites/favourite-list';
import FavouritesHeader from 'components/favourites/favourites-header';
import { useFavouriteForests } from 'hooks/useFavouriteForests';
import { useForests } from 'hooks/useForests';
import { useManifestIndex } from 'hooks/useManifestIndex';
import { useUpdateCheck } from 'hooks/useUpdateCheck';
import { selectDownloads } from 'store/downloads';

export default function FavouritesScreen() {
  const { t } = useTranslation();
  const hasDownloads = useSelector(state => selectDownloads(state).length > 0);
  const storedForestsById = useManifestIndex(index => index.getStoredForestsById());
  const forestList = useForests();
  const favourites = useFavouriteForests(forestList.forests);
  const updateCheck = useUpdateCheck();

  const isOffline = forestList.isOffline || updateCheck.isOffline;
  const savedAt = min([...storedForestsById.values()].map(({ fetchedAt }) => fetchedAt)) ?? forestList.savedAt;

  return (
    <Screen>
      <OfflineBanner isOffline={isOffline} savedAt={savedAt} />
      <ScrollContent onRefresh={() => Promise.all([forestList.refetch(), updateCheck.refetch()])}>
        <FavouritesHeader favouriteCount={favourites.length} />
        <FavouriteList favourites={favourites} forestList={forestList} />
        {favourites.length > 0 && !hasDownloads && !isOffline && (
          <Callout icon={CloudOff} message={t('favourites.hint')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
