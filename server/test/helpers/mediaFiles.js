import sharp from 'sharp';

/** Returns a sharp pipeline for a plain image. */
export function createImage(width, height, background = 'green') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns GPX point elements for points given as [lng, lat] or [lng, lat, elevation]. */
export function formatGpxPoints(tagName, points) {
  return points
    .map(([lng, lat, elevation]) => {
      const elevationElement = elevation === undefined ? '' : `<ele>${elevation}</ele>`;

      return `<${tagName} lat="${lat}" lon="${lng}">${elevationElement}</${tagName}>`;
    })
    .join('\n');
}

export function buildGpxTrack(...segments) {
  const segmentElements = segments.map(points => `<trkseg>${formatGpxPoints('trkpt', points)}</trkseg>`);

  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk>${segmentElements.join('')}</trk></gpx>`;
}
