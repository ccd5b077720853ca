import { useTranslation } from 'react-i18next';

import { getClusterImage, SELECTED_SITE_IMAGES, SITE_IMAGES } from 'components/map/markerImages';
import { MARKER_Z_INDEXES } from 'config/map';
import { usePlatform } from 'hooks/usePlatform';

/** Draws `pins`, and `selectedSite` above them, where it stays visible when its own pin joins a cluster. */
export default function SiteMarkers({ pins, selectedSite, onPinPress }) {
  const { MapMarker } = usePlatform().components;
  const { t } = useTranslation();

  return (
    <>
      {pins.map(pin => (
        <MapMarker
          key={pin.id}
          image={pin.site ? SITE_IMAGES[pin.site.type] : getClusterImage(pin.siteCount)}
          label={pin.site ? pin.site.record.name : t('map.cluster', { siteCount: pin.siteCount })}
          lat={pin.lat}
          lng={pin.lng}
          zIndex={MARKER_Z_INDEXES.site}
          onPress={() => onPinPress(pin)}
        />
      ))}
      {selectedSite && (
        <MapMarker
          key={selectedSite.id}
          image={SELECTED_SITE_IMAGES[selectedSite.type]}
          label={t('map.selectedSite', { name: selectedSite.record.name })}
          lat={selectedSite.record.lat}
          lng={selectedSite.record.lng}
          zIndex={MARKER_Z_INDEXES.selectedSite}
        />
      )}
    </>
  );
}
