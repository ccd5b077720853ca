import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CLOSE_UP_ZOOM } from 'config/map';
import { fitCamera, getCameraBounds, getInitialCamera } from 'helpers/mapCamera';
import { usePosition } from 'hooks/usePosition';

const MOVE_DURATION_MS = 400;

/**
 * Tracks the `camera` of a MapView of `size` that receives `mapViewProps`. The map opens at `savedCamera`, or around
 * the visitor when that is null, and `onCameraChange` must store each camera as the next `savedCamera`.
 */
export function useMapCamera({ size, savedCamera, onCameraChange }) {
  const mapRef = useRef(null);
  const { position } = usePosition();
  const [initialCamera] = useState(() => savedCamera ?? getInitialCamera(position, size));
  const camera = savedCamera ?? initialCamera;

  async function moveCamera(targetCamera) {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();

    mapRef.current?.fitBounds(getCameraBounds(targetCamera, size), isMotionReduced ? 0 : MOVE_DURATION_MS);
  }

  const mapViewProps = {
    ref: mapRef,
    initialBounds: getCameraBounds(initialCamera, size),
    onBoundsChange: bounds => onCameraChange(fitCamera(bounds, size))
  };

  return {
    camera,
    bounds: getCameraBounds(camera, size),
    size,
    isCloseUp: camera.zoom >= CLOSE_UP_ZOOM,
    moveCamera,
    mapViewProps
  };
}
