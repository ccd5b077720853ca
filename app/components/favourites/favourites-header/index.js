import { useTranslation } from 'react-i18next';

import ScreenHeader from 'components/common/screen-header';
import { formatMegabytes, joinDetails } from 'helpers/format';
import { useDownloadStorage } from 'hooks/useDownloadStorage';

export default function FavouritesHeader({ favouriteCount }) {
  const { t } = useTranslation();
  const { forestCount, usedBytes } = useDownloadStorage();
  const summary = joinDetails([
    t('favourites.summary', { count: favouriteCount, offlineCount: forestCount }),
    usedBytes > 0 && formatMegabytes(usedBytes)
  ]);

  return <ScreenHeader title={t('tabs.favourites')} subtitle={favouriteCount > 0 && summary} />;
}
