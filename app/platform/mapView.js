import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker, Overlay, UrlTile } from 'react-native-maps';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

// MapKit limits the camera's distance instead of the zoom. This is the approximate distance at zoom 0 for a map
// 760 pt high at England's latitude, where a point covers 94 km, seen through a 30° field of view.
const ZOOM_0_CAMERA_DISTANCE_METRES = 133_000_000;

function convertToRegion({ n, s, e, w }) {
  return { latitude: (n + s) / 2, longitude: (e + w) / 2, latitudeDelta: n - s, longitudeDelta: e - w };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return {
    n: latitude + latitudeDelta / 2,
    s: latitude - latitudeDelta / 2,
    e: longitude + longitudeDelta / 2,
    w: longitude - longitudeDelta / 2
  };
}

function getProviderProps(minZoom, maxZoom) {
  if (Platform.OS === 'android') {
    // Google's toolbar offers its own directions.
    return {
      mapType: 'none',
      minZoomLevel: minZoom,
      maxZoomLevel: maxZoom,
      moveOnMarkerPress: false,
      toolbarEnabled: false
    };
  }

  return {
    cameraZoomRange: {
      minCenterCoordinateDistance: ZOOM_0_CAMERA_DISTANCE_METRES / 2 ** maxZoom,
      maxCenterCoordinateDistance: ZOOM_0_CAMERA_DISTANCE_METRES / 2 ** minZoom
    }
  };
}

/**
 * A north-up map that fills its parent. Bounds are `{ n, s, e, w }`, and `onBoundsChange` is called when a movement
 * ends. `ref` has `fitBounds(bounds, durationMs)`. The children are MapTiles, then any MapOverlay and MapMarker.
 */
export function MapView({ ref, initialBounds, minZoom, maxZoom, onBoundsChange, onPress, children }) {
  const nativeRef = useRef(null);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds, durationMs) => nativeRef.current.animateToRegion(convertToRegion(bounds), durationMs)
  }));

  return (
    <NativeMapView
      ref={nativeRef}
      initialRegion={convertToRegion(initialBounds)}
      pitchEnabled={false}
      rotateEnabled={false}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="light"
      onPress={onPress}
      onRegionChangeComplete={region => onBoundsChange(convertToBounds(region))}
      {...getProviderProps(minZoom, maxZoom)}
    >
      {children}
    </NativeMapView>
  );
}

/** Replaces the provider's base map with the files `directory/{z}/{x}/{y}`, enlarged above `maxNativeZoom`. */
export function MapTiles({ directory, maxNativeZoom, tileSizePx }) {
  // iOS creates no layer without a urlTemplate, although offlineMode never requests it.
  // Overlay does not forward a zIndex, so on Android the tiles must be below its default of 0.
  return (
    <UrlTile
      key={directory}
      offlineMode
      shouldReplaceMapContent
      maximumNativeZ={maxNativeZoom}
      tileCachePath={directory}
      tileSize={tileSizePx}
      urlTemplate={`file://${directory}/{z}/{x}/{y}`}
      zIndex={-1}
    />
  );
}

export function MapOverlay({ uri, bounds: { n, s, e, w } }) {
  // Both platforms read the north-east corner first, and Android throws when the corners are swapped.
  const northEast = [n, e];
  const southWest = [s, w];

  return <Overlay bounds={[northEast, southWest]} image={{ uri }} />;
}

/** `image` is a bundled PNG, drawn with its centre on the point. On iOS it needs the patch in PATCHES.md. */
export function MapMarker({ lat, lng, image, label, zIndex, onPress }) {
  // Without stopPropagation, a press also reaches MapView's onPress.
  return (
    <Marker
      stopPropagation
      accessibilityLabel={label}
      anchor={CENTRE_ANCHOR}
      coordinate={{ latitude: lat, longitude: lng }}
      image={image}
      tracksViewChanges={false}
      zIndex={zIndex}
      onPress={onPress}
    />
  );
}
