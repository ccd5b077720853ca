import { createCanvas } from '@napi-rs/canvas';

import { getHeading, lerp, movePoint, toRadians } from './geometry.mjs';

// Every draw function works in a square of this many units, whatever the size of its output file.
export const FRAME_SIZE = 1000;

const FRAME_MARGIN = 40;
const SCRATCH_SIZE_PX = 2400;

function tracePolyline(context, points) {
  context.beginPath();
  points.forEach(point => context.lineTo(point.x, point.y));
}

export function fillPolygon(context, points, fillStyle) {
  tracePolyline(context, points);
  context.fillStyle = fillStyle;
  context.fill();
}

export function strokePolyline(context, points, { color, width }) {
  tracePolyline(context, points);
  Object.assign(context, { strokeStyle: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' });
  context.stroke();
}

export function fillEllipse(context, { x, y, radiusX, radiusY = radiusX, heading = 0 }, fillStyle) {
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, toRadians(heading), 0, 2 * Math.PI);
  context.fillStyle = fillStyle;
  context.fill();
}

/**
 * Returns the polygon around a polyline whose width is getWidth(fraction), with fraction from 0 to 1.
 */
export function getStrokeOutline(points, getWidth) {
  const getSide = turn =>
    points.map((point, index) => {
      const heading = getHeading(points[index - 1] ?? point, points[index + 1] ?? point);

      return movePoint(point, heading + turn, getWidth(index / (points.length - 1)) / 2);
    });

  return [...getSide(-90), ...getSide(90).reverse()];
}

export function strokeTapered(context, points, { color, startWidth, endWidth }) {
  const outline = getStrokeOutline(points, fraction => lerp(startWidth, endWidth, fraction));

  fillPolygon(context, outline, color);
}

/**
 * Spreads colors evenly along a canvas gradient, and returns the gradient.
 */
export function addColorStops(gradient, colors) {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));

  return gradient;
}

/**
 * Calls draw with the origin moved to x, y and "up" turned to heading, then restores the context.
 */
export function drawTransformed(context, { x = 0, y = 0, heading = 0, scale = 1 }, draw) {
  context.save();
  context.translate(x, y);
  context.rotate(toRadians(heading));
  context.scale(scale, scale);
  draw();
  context.restore();
}

function getPaintedBounds(context) {
  const { data, width, height } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const bounds = { left: width, top: height, right: 0, bottom: 0 };

  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      if (data[(y * width + x) * 4 + 3] > 0) {
        bounds.left = Math.min(bounds.left, x);
        bounds.right = Math.max(bounds.right, x + 1);
        bounds.top = Math.min(bounds.top, y);
        bounds.bottom = y + 1;
      }
    }
  }

  return bounds;
}

/**
 * Centres and scales whatever drawSubject(subjectContext) paints so that it fills the frame.
 * The subject must stay within 1,200 units of the origin, and is sharpest when it spans 900 units or more.
 */
export function drawFitted(context, drawSubject) {
  const subjectContext = createCanvas(SCRATCH_SIZE_PX, SCRATCH_SIZE_PX).getContext('2d');
  subjectContext.translate(SCRATCH_SIZE_PX / 2, SCRATCH_SIZE_PX / 2);
  drawSubject(subjectContext);

  const { left, top, right, bottom } = getPaintedBounds(subjectContext);
  const scale = (FRAME_SIZE - 2 * FRAME_MARGIN) / Math.max(right - left, bottom - top);

  drawTransformed(context, { x: FRAME_SIZE / 2, y: FRAME_SIZE / 2, scale }, () => {
    context.imageSmoothingQuality = 'high';
    context.drawImage(subjectContext.canvas, -(left + right) / 2, -(top + bottom) / 2);
  });
}
