import { gpx } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';

import { MAX_GPX_POINT_COUNT } from '../limits.js';
import { InputError, quoteText } from '../problems.js';

const MAX_DEGREES_BY_ATTRIBUTE = { lat: 90, lon: 180 };

function parseXml(bytes) {
  try {
    // Only coordinates are read, so a name in another encoding does no harm.
    const text = new TextDecoder().decode(bytes).trim();

    return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
  } catch {
    throw new InputError('is not well-formed UTF-8 XML; export it again as GPX');
  }
}

// togeojson silently skips a point without a number, and reads "54,3" as 54.
function checkPoints(document) {
  const points = ['trkpt', 'rtept'].flatMap(tagName => [...document.getElementsByTagName(tagName)]);
  if (points.length > MAX_GPX_POINT_COUNT) {
    throw new InputError(`has ${points.length} points; the limit is ${MAX_GPX_POINT_COUNT}`);
  }

  for (const point of points) {
    for (const [attribute, maxDegrees] of Object.entries(MAX_DEGREES_BY_ATTRIBUTE)) {
      const text = point.getAttribute(attribute)?.trim() ?? '';
      const isValid = text !== '' && Math.abs(Number(text)) <= maxDegrees;
      if (!isValid) {
        throw new InputError(`has the invalid coordinate ${attribute}=${quoteText(text)} in line ${point.lineNumber}`);
      }
    }
  }
}

function getSegments(features, gpxType) {
  return features
    .filter(({ properties }) => properties._gpxType === gpxType)
    .flatMap(({ geometry }) => (geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates));
}

/** Returns a GPX file's line segments in file order, each an array of [lng, lat] or [lng, lat, elevation]. */
export function parseGpxSegments(bytes) {
  const document = parseXml(bytes);
  checkPoints(document);

  // Route planners write the same walk as both a track and a route, and the track has more detail.
  const { features } = gpx(document);
  const trackSegments = getSegments(features, 'trk');
  const segments = trackSegments.length > 0 ? trackSegments : getSegments(features, 'rte');

  if (segments.length === 0) {
    throw new InputError('has no track or route of two or more points; export the line as GPX, not only its waypoints');
  }

  return segments;
}
