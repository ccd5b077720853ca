import BaseLayers from 'components/map/base-layers';
import MapAttribution from 'components/map/map-attribution';
import MapControls from 'components/map/map-controls';
import MapFrame from 'components/map/map-frame';
import MapStatus from 'components/map/map-status';
import OverlayClosure from 'components/map/overlay-closure';
import OverlayPicker from 'components/map/overlay-picker';
import PositionAge from 'components/map/position-age';
import PositionMarker from 'components/map/position-marker';
import SiteMarkers from 'components/map/site-markers';
import SitePreview from 'components/map/site-preview';
import ViewHint from 'components/map/view-hint';
import { MAX_ZOOM, MIN_ZOOM } from 'config/map';
import { useMapCamera } from 'hooks/useMapCamera';
import { usePlatform } from 'hooks/usePlatform';
import { useSitePins } from 'hooks/useSitePins';
import { useTrailOverlays } from 'hooks/useTrailOverlays';

export default function InteractiveMap({
  tileDirectory,
  size,
  siteList,
  types,
  savedCamera,
  onTypesChange,
  onCameraChange,
  onShowList
}) {
  const { MapView } = usePlatform().components;
  const { mapViewProps, ...view } = useMapCamera({ size, savedCamera, onCameraChange });
  const { pins, selectedSites, pressPin, pressPinBelow, clearSelection } = useSitePins(siteList.sites, view);
  const trailOverlays = useTrailOverlays(view);

  function showOverlay(overlay) {
    clearSelection();
    trailOverlays.zoomToOverlay(overlay);
  }

  const messages = (
    <>
      <MapStatus siteList={siteList} />
      {trailOverlays.drawnOverlays.map(overlay => (
        <OverlayClosure key={overlay.uri} overlay={overlay} />
      ))}
      <PositionAge />
      <ViewHint view={view} hasOverlay={trailOverlays.drawnOverlays.length > 0} />
    </>
  );

  return (
    <>
      <MapView {...mapViewProps} minZoom={MIN_ZOOM} maxZoom={MAX_ZOOM} onPress={clearSelection}>
        <BaseLayers tileDirectory={tileDirectory} isCloseUp={view.isCloseUp} overlays={trailOverlays.drawnOverlays} />
        <SiteMarkers pins={pins} selectedSite={selectedSites[0]} onPinPress={pressPin} />
        <PositionMarker onPress={pressPinBelow} />
      </MapView>
      <MapFrame types={types} messages={messages} onTypesChange={onTypesChange}>
        <MapControls view={view} onShowList={() => onShowList(view.camera)} />
        {selectedSites.length > 0 ? (
          <SitePreview sites={selectedSites} overlays={trailOverlays.overlays} onShowOverlay={showOverlay} />
        ) : (
          <OverlayPicker trailOverlays={trailOverlays} />
        )}
        <MapAttribution />
      </MapFrame>
    </>
  );
}
