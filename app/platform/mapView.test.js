import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import NativeMapView from 'react-native-maps';

import { describeOn, describeOnBoth } from '../../test/native/operatingSystems';
import { MapMarker, MapOverlay, MapTiles, MapView } from './mapView';

// The library's JavaScript runs unchanged, so these tests see the props that reach each native view.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const BOUNDS = { n: 55, s: 54, e: -2, w: -4 };
const REGION = { latitude: 54.5, longitude: -3, latitudeDelta: 1, longitudeDelta: 2 };

function getNativeProps(element) {
  render(element);

  return screen.root.props;
}

const getMapProps = props => getNativeProps(<MapView initialBounds={BOUNDS} minZoom={5} maxZoom={16} {...props} />);
const getTileProps = () => getNativeProps(<MapTiles directory="/tiles/roads" maxNativeZoom={10} tileSizePx={512} />);
const getOverlayProps = () => getNativeProps(<MapOverlay uri="file:///map.jpg" bounds={BOUNDS} />);
const createMarker = props => <MapMarker lat={54.6} lng={-3.2} image="forest" {...props} />;

describeOnBoth('MapView', () => {
  it('opens at initialBounds', () => {
    expect(getMapProps().initialRegion).toEqual(REGION);
  });

  it('stays flat and north-up, so that its region gives its zoom', () => {
    expect(getMapProps()).toMatchObject({ pitchEnabled: false, rotateEnabled: false });
  });

  it('reports its bounds when a movement ends', () => {
    const onBoundsChange = jest.fn();

    getMapProps({ onBoundsChange }).onRegionChangeComplete({ nativeEvent: { region: REGION } });

    expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
  });

  it('animates to the bounds given to fitBounds', () => {
    const animateToRegion = jest.spyOn(NativeMapView.prototype, 'animateToRegion').mockReturnValue();
    const ref = createRef();
    getMapProps({ ref });

    ref.current.fitBounds(BOUNDS, 400);

    expect(animateToRegion).toHaveBeenCalledWith(REGION, 400);
  });
});

describeOnBoth('MapTiles', () => {
  it('reads local files and never the network', () => {
    expect(getTileProps()).toMatchObject({ offlineMode: true, tileCachePath: '/tiles/roads' });
  });

  it('gives the zoom and pixel size that enlargement needs', () => {
    expect(getTileProps()).toMatchObject({ maximumNativeZ: 10, tileSize: 512 });
  });
});

describeOnBoth('MapMarker', () => {
  it('centres its image on the point', () => {
    expect(getNativeProps(createMarker())).toMatchObject({
      anchor: { x: 0.5, y: 0.5 },
      coordinate: { latitude: 54.6, longitude: -3.2 },
      image: { uri: 'forest' }
    });
  });

  it('keeps a press from reaching the map', () => {
    const stopPropagation = jest.fn();
    render(createMarker());

    fireEvent.press(screen.root, { stopPropagation });

    expect(stopPropagation).toHaveBeenCalled();
  });
});

describeOn('android', 'The map', () => {
  it("turns off Google's base map and directions", () => {
    expect(getMapProps()).toMatchObject({ mapType: 'none', toolbarEnabled: false });
  });

  it('limits the zoom', () => {
    expect(getMapProps()).toMatchObject({ minZoom: 5, maxZoom: 16 });
  });

  it('draws the tiles below overlays', () => {
    expect(getTileProps().zIndex).toBe(-1);
  });

  it('gives an overlay its file and named corners', () => {
    expect(getOverlayProps()).toMatchObject({
      image: { uri: 'file:///map.jpg' },
      bounds: { northEast: { latitude: 55, longitude: -2 }, southWest: { latitude: 54, longitude: -4 } }
    });
  });
});

describeOn('ios', 'The map', () => {
  it("replaces Apple's base map", () => {
    expect(getTileProps().shouldReplaceMapContent).toBe(true);
  });

  it("limits the camera's distance", () => {
    expect(getMapProps().cameraZoomRange).toEqual({
      minCenterCoordinateDistance: expect.closeTo(2029, 0),
      maxCenterCoordinateDistance: 4_156_250
    });
  });

  it('gives an overlay its file and the north-east corner first', () => {
    expect(getOverlayProps()).toMatchObject({
      image: 'file:///map.jpg',
      bounds: [
        [55, -2],
        [54, -4]
      ]
    });
  });
});
