import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import Button from 'components/common/button';
import Callout from 'components/common/callout';
import OfflineBanner from 'components/common/offline-banner';
import MapMessage from 'components/map/map-message';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

function MissingSites({ siteList }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  switch (siteList.status) {
    case 'ready':
      return null;
    case 'loading':
      return <MapMessage text={t('map.loading')} />;
    case 'needsConnection':
      return (
        <Callout
          icon={CloudOff}
          tone="surface"
          title={t('common.needsConnection')}
          message={t(siteList.sites.length > 0 ? 'map.someSitesMissing' : 'map.allSitesMissing')}
          style={styles.callout}
        >
          <Button
            label={t('common.tryAgain')}
            variant="text"
            isBusy={siteList.isFetching}
            style={styles.retryButton}
            onPress={siteList.refetch}
          />
        </Callout>
      );
    default:
      return <MapMessage icon={MapPinOff} text={t(`map.${siteList.status}.message`)} />;
  }
}

/** Says why the map's pins are old or missing. `siteList` is from useSites. */
export default function MapStatus({ siteList }) {
  return (
    <>
      <OfflineBanner isInset isOffline={siteList.isOffline} savedAt={siteList.savedAt} />
      <MissingSites siteList={siteList} />
    </>
  );
}
