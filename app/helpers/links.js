import { getArrivalPoint } from 'helpers/distance';

export function isWebUrl(url) {
  return /^https?:\/\/\S+$/i.test(url);
}

/** Returns the URL that opens the maps app of `operatingSystem` at the arrival point of `forest`. */
export function getDirectionsUrl(forest, operatingSystem) {
  const { lat, lng } = getArrivalPoint(forest);

  if (operatingSystem === 'ios') {
    return `https://maps.apple.com/?daddr=${lat},${lng}`;
  }

  // Parentheses delimit the label in a geo: URI, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(forest.name.replace(/[()]/g, ''));

  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
