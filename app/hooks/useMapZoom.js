import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTransformationState } from 'react-native-zoom-toolkit';

const CENTRED = { translateX: 0, translateY: 0 };
const RECENTRE_SCALE = 2.5;
const SCALE_TOLERANCE = 0.05;

/** Controls a ResumableZoom that rests at `initialScale`. Spread `zoomProps` on it. `scale` is a shared value. */
export function useMapZoom(initialScale) {
  const zoomRef = useRef(null);
  const { onUpdate, state } = useTransformationState('common');
  const [isZoomedIn, setIsZoomedIn] = useState(false);

  // initialScale changes with the view's size, which must not undo the visitor's own zoom.
  const applyScale = useEffectEvent(scale => {
    if (!isZoomedIn) {
      zoomRef.current.setTransformState({ scale, ...CENTRED }, false);
    }
  });
  useEffect(() => applyScale(initialScale), [initialScale]);

  function onGestureEnd() {
    // A fling can end after the screen has closed.
    setIsZoomedIn(zoomRef.current?.getState().scale > initialScale + SCALE_TOLERANCE);
  }

  function centreOnPoint([x, y]) {
    zoomRef.current.zoom(Math.max(zoomRef.current.getState().scale, RECENTRE_SCALE), { x, y });
    setIsZoomedIn(true);
  }

  function zoomOut() {
    zoomRef.current.setTransformState({ scale: initialScale, ...CENTRED });
    setIsZoomedIn(false);
  }

  return {
    zoomProps: { ref: zoomRef, onUpdate, onGestureEnd },
    scale: state.scale,
    isZoomedIn,
    centreOnPoint,
    zoomOut
  };
}
