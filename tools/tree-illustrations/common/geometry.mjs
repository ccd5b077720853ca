import clamp from 'lodash/clamp.js';

// Points are { x, y } with y increasing downwards. A heading is in degrees, clockwise from straight up.

export const ORIGIN = { x: 0, y: 0 };

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

export function lerp(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function smoothstep(start, end, value) {
  const fraction = clamp((value - start) / (end - start), 0, 1);

  return fraction * fraction * (3 - 2 * fraction);
}

/**
 * Returns count evenly spaced numbers from 0 to 1 inclusive.
 */
export function getFractions(count) {
  return Array.from({ length: count }, (_, index) => index / Math.max(1, count - 1));
}

export function lerpPoint(start, end, fraction) {
  return { x: lerp(start.x, end.x, fraction), y: lerp(start.y, end.y, fraction) };
}

export function getDistance(start, end) {
  return Math.sqrt((end.x - start.x) ** 2 + (end.y - start.y) ** 2);
}

export function getHeading(start, end) {
  return (Math.atan2(end.x - start.x, start.y - end.y) * 180) / Math.PI;
}

export function movePoint(point, heading, distance) {
  const radians = toRadians(heading);

  return { x: point.x + Math.sin(radians) * distance, y: point.y - Math.cos(radians) * distance };
}

export function getBounds(points) {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);

  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues)
  };
}
