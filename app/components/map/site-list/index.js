import MapIcon from 'lucide-react-native/icons/map';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CardList from 'components/common/card-list';
import NeedsConnectionCallout from 'components/common/needs-connection-callout';
import OfflineBanner from 'components/common/offline-banner';
import Screen from 'components/common/screen';
import ScreenHeader from 'components/common/screen-header';
import ScrollContent from 'components/common/scroll-content';
import FloatingButton from 'components/map/floating-button';
import LocateButton from 'components/map/locate-button';
import NoSites from 'components/map/no-sites';
import SiteFilters from 'components/map/site-filters';
import SiteRow from 'components/map/site-row';
import { sortSites } from 'helpers/mapSites';
import { useNow } from 'hooks/useNow';
import { usePosition } from 'hooks/usePosition';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

function getOrderName({ position, isPositionCurrent, mapCentre }) {
  if (position) {
    return isPositionCurrent ? 'position' : 'lastKnownPosition';
  }

  return mapCentre ? 'mapCentre' : 'name';
}

/** The sites by distance from the visitor, or else from `mapCentre`. `onShowMap` is absent when there is no map. */
export default function SiteList({ siteList, types, mapCentre, onTypesChange, onShowMap }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { position, status: positionStatus, refreshPosition } = usePosition();
  const now = useNow();
  const sites = useMemo(() => sortSites(siteList.sites, position ?? mapCentre), [siteList.sites, position, mapCentre]);

  const isPositionCurrent = positionStatus === 'found';
  const orderName = getOrderName({ position, isPositionCurrent, mapCentre });

  return (
    <Screen>
      <OfflineBanner isOffline={siteList.isOffline} savedAt={siteList.savedAt} />
      <View style={styles.header}>
        <ScreenHeader title={t('map.listTitle')} subtitle={sites.length > 0 && t(`map.order.${orderName}`)}>
          {!isPositionCurrent && <LocateButton variant="surface" />}
        </ScreenHeader>
        <SiteFilters types={types} onChange={onTypesChange} />
      </View>
      {sites.length > 0 ? (
        <CardList
          contentContainerStyle={[styles.content, onShowMap && styles.contentAboveButton]}
          data={sites}
          getItemType={site => site.type}
          ListHeaderComponent={
            siteList.status === 'needsConnection' && (
              <View style={styles.callout}>
                <NeedsConnectionCallout message={t('map.someSitesMissing')} />
              </View>
            )
          }
          renderItem={({ item }) => <SiteRow site={item} now={now} />}
          onRefresh={() => Promise.all([siteList.refetch(), refreshPosition()])}
        />
      ) : (
        <ScrollContent contentContainerStyle={styles.emptyContent}>
          <NoSites siteList={siteList} />
        </ScrollContent>
      )}
      {onShowMap && (
        <View style={[styles.mapButton, sites.length > 0 && styles.aboveList]}>
          <FloatingButton isPrimary icon={MapIcon} label={t('map.showMap')} onPress={onShowMap} />
        </View>
      )}
    </Screen>
  );
}
