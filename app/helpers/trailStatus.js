import i18next from 'i18next';

import { METRES_PER_KM } from 'config/constants';
import { formatDistance } from 'helpers/format';
import { getDistanceToBoundsKm } from 'helpers/mapProjection';
import { isPositionApproximate, isPositionStale } from 'helpers/positionQuality';
import { formatDisplacement, formatPositionAge, formatShortDistance } from 'helpers/positionText';

function createStatus(key, color, detail) {
  return { label: i18next.t(`trail.status.${key}`), color, detail };
}

function createDirectionStatus(key, color, displacement) {
  return createStatus(key, color, i18next.t(`trail.status.${key}Direction`, { displacement }));
}

function getRouteStatus({ match, nearestPoint, isOffRoute }, position, units) {
  if (!nearestPoint) {
    return { label: i18next.t('location.locating'), color: 'textSecondary' };
  }
  if (!match || isOffRoute) {
    return createDirectionStatus('notOnTrail', 'text', formatDisplacement(position, nearestPoint, units));
  }
  if (match.hasArrived) {
    return createStatus('finished', 'primary');
  }

  const distance = formatDistance(match.remainingMetres / METRES_PER_KM, units);

  return createStatus('onTrail', 'primary', i18next.t('trail.status.distanceToGo', { distance }));
}

/** Returns `{ label, color, detail }`, which say where `position` is in relation to `trail` and its map. */
export function getTrailStatus({ trail, position, progress, isWalking, units, now }) {
  if (isPositionStale(position, now)) {
    return createStatus('stale', 'warning', formatPositionAge(position, now));
  }
  if (isWalking && progress.isOffRoute && !isPositionApproximate(position)) {
    return createDirectionStatus('offTrail', 'error', formatDisplacement(position, progress.nearestPoint, units));
  }

  const outsideMetres = trail.mapBounds ? getDistanceToBoundsKm(position, trail.mapBounds) * METRES_PER_KM : 0;
  if (outsideMetres > position.accuracyMetres) {
    const distance = formatShortDistance(outsideMetres, units);

    return createStatus('outsideMap', 'text', i18next.t('trail.status.distanceAway', { distance }));
  }

  const accuracy = i18next.t('trail.status.accuracy', {
    distance: formatShortDistance(position.accuracyMetres, units)
  });
  if (isPositionApproximate(position)) {
    return createStatus('approximate', 'warning', accuracy);
  }

  return trail.route ? getRouteStatus(progress, position, units) : createStatus('onMap', 'primary', accuracy);
}
