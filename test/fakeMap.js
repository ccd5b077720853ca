import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

// Each component renders its props onto a View, where tests read them. test/mapSteps.js drives the map.

function MapView({ ref, initialBounds, onBoundsChange, onPress, children }) {
  const [bounds, setBounds] = useState(initialBounds);

  function moveMap(newBounds) {
    setBounds(newBounds);
    onBoundsChange(newBounds);
  }

  useImperativeHandle(ref, () => ({ fitBounds: moveMap }));

  return (
    <View testID="map-view" bounds={bounds} onMove={moveMap} onPress={onPress}>
      {children}
    </View>
  );
}

export const FAKE_MAP_COMPONENTS = {
  MapView,
  MapTiles: props => <View testID="map-tiles" {...props} />,
  MapOverlay: props => <View testID="map-overlay" {...props} />,
  MapMarker: props => <View testID={`marker:${props.label}`} {...props} />
};
