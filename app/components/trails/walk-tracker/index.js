import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { isPositionStale } from 'helpers/positionQuality';
import { usePlatform } from 'hooks/usePlatform';
import { useServices } from 'hooks/useServices';
import { matchPosition, selectIsWalking, selectLivePosition, selectShouldWarnOffRoute, stopWalk } from 'store/tracking';

/**
 * Follows the visitor along `route` and runs a walk's effects, also while another screen covers its own.
 * It is a component that renders nothing, so that a fix does not re-render the screen.
 */
export default function WalkTracker({ route }) {
  const { vibration } = usePlatform();
  const { wakeLock } = useServices();
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const position = useSelector(selectLivePosition);
  const isWalking = useSelector(selectIsWalking);
  const shouldWarn = useSelector(selectShouldWarnOffRoute);

  // Starting or stopping a walk clears the progress, so the last fix is matched again.
  useEffect(() => {
    if (position && !isPositionStale(position, new Date())) {
      dispatch(matchPosition(route, position));
    }
  }, [dispatch, route, position, isWalking]);

  useEffect(() => {
    if (shouldWarn) {
      vibration.vibrate();
      AccessibilityInfo.announceForAccessibility(t('trail.status.offTrail'));
    }
  }, [shouldWarn, t, vibration]);

  useEffect(() => (isWalking ? wakeLock.acquire() : undefined), [isWalking, wakeLock]);

  // Closing the screen ends the walk.
  useEffect(() => () => dispatch(stopWalk()), [dispatch]);

  return null;
}
