import * as Leaflet from 'leaflet';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState
} from 'react';
import { createPortal } from 'react-dom';
import { Image } from 'react-native';

// Stand-ins for app/platform/mapView.js that draw the same tiles and images with Leaflet.

const CONTAINER_STYLE = { inset: 0, position: 'absolute', zIndex: 0 };
const MARKER_STYLE = { position: 'absolute', transform: 'translate(-50%, -50%)' };
const MAP_OPTIONS = { attributionControl: false, fadeAnimation: false, zoomControl: false, zoomSnap: 0 };

const MapContext = createContext(null);

function convertToLeafletBounds({ n, s, e, w }) {
  return Leaflet.latLngBounds([s, w], [n, e]);
}

function useLayer(layer) {
  const map = useContext(MapContext);

  useEffect(() => {
    layer.addTo(map);

    return () => layer.remove();
  }, [layer, map]);
}

function MapView({ ref, initialBounds, minZoom, maxZoom, onBoundsChange, onPress, children }) {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);

  const reportPress = useEffectEvent(() => onPress());
  const reportBounds = useEffectEvent(bounds =>
    onBoundsChange({ n: bounds.getNorth(), s: bounds.getSouth(), e: bounds.getEast(), w: bounds.getWest() })
  );
  const createMap = useEffectEvent(container =>
    Leaflet.map(container, { ...MAP_OPTIONS, minZoom, maxZoom }).fitBounds(convertToLeafletBounds(initialBounds))
  );

  useEffect(() => {
    const newMap = createMap(containerRef.current);
    newMap.on({ click: () => reportPress(), moveend: () => reportBounds(newMap.getBounds()) });
    setMap(newMap);

    return () => newMap.remove();
  }, []);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds, durationMs) =>
      map.flyToBounds(convertToLeafletBounds(bounds), { animate: durationMs > 0, duration: durationMs / 1000 })
  }));

  return (
    <>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {map && <MapContext value={map}>{children}</MapContext>}
    </>
  );
}

function MapTiles({ directory, maxNativeZoom }) {
  useLayer(useMemo(() => Leaflet.tileLayer(`${directory}/{z}/{x}/{y}`, { maxNativeZoom }), [directory, maxNativeZoom]));

  return null;
}

function MapMarker({ lat, lng, image, label, zIndex, onPress }) {
  const [element] = useState(() => document.createElement('div'));

  // Leaflet adds a marker's y offset in pixels to its z-index.
  const marker = useMemo(() => {
    const icon = Leaflet.divIcon({ className: '', html: element, iconSize: [0, 0] });

    return Leaflet.marker([lat, lng], { icon, keyboard: false, zIndexOffset: zIndex * 10_000 });
  }, [element, lat, lng, zIndex]);
  useLayer(marker);

  const reportPress = useEffectEvent(() => onPress?.());
  useEffect(() => {
    marker.on('click', () => reportPress());
  }, [marker]);

  return createPortal(<Image aria-label={label} role="button" source={image} style={MARKER_STYLE} />, element);
}

/** `resolveUri` converts a URI to one that the browser can load. */
export function createFakeMapComponents(resolveUri) {
  function MapOverlay({ uri, bounds }) {
    useLayer(useMemo(() => Leaflet.imageOverlay(resolveUri(uri), convertToLeafletBounds(bounds)), [uri, bounds]));

    return null;
  }

  return { MapView, MapTiles, MapOverlay, MapMarker };
}
