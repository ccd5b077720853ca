import path from 'node:path';
import express from 'express';
import clamp from 'lodash/clamp.js';
import memoize from 'lodash/memoize.js';
import sharp from 'sharp';

const PHOTO_DIRECTORY = path.join(import.meta.dirname, '../sample-content/photos');

// Each photo's subject, as fractions of its width and height. Neighbours in this order differ in colour.
const FOCAL_POINTS = {
  'woodland-stream-over-rocks': [0.5, 0.6],
  'fallen-autumn-leaves': [0.62, 0.55],
  'tall-conifer-canopy': [0.5, 0.4],
  'rowing-boats-on-lake-at-sunset': [0.45, 0.4],
  'ladybird-on-forget-me-not': [0.68, 0.52],
  'conifer-forest-path': [0.33, 0.6],
  'dandelion-clocks-at-dusk': [0.32, 0.38],
  'nuthatch-on-tree-trunk': [0.42, 0.52],
  'wildflower-meadow': [0.55, 0.4],
  'sunset-over-wooded-hills': [0.5, 0.45],
  'mossy-log': [0.5, 0.5],
  'still-lake-at-twilight': [0.7, 0.6],
  'sunlight-through-leaves': [0.4, 0.6],
  'autumn-wood-edge': [0.45, 0.25],
  'haircap-moss': [0.62, 0.5],
  'apple-blossom-twig': [0.6, 0.45],
  'misty-hillside': [0.7, 0.5],
  'raindrops-on-leaves': [0.45, 0.5],
  'spider-web-in-woodland': [0.5, 0.45],
  'dragonfly-on-branches': [0.62, 0.45],
  'misty-lake-at-night': [0.45, 0.62],
  'dewdrop-on-grass': [0.32, 0.45]
};

const CROPS = {
  square: { width: 480, height: 480, zoom: 1 },
  closer: { width: 480, height: 480, zoom: 1.4 },
  closest: { width: 480, height: 480, zoom: 1.9 },
  wide: { width: 960, height: 540, zoom: 1 }
};

export const PHOTO_NAMES = Object.keys(FOCAL_POINTS);

export function getPhotoUrl(providerUrl, photoName, cropName) {
  return `${providerUrl}/photos/${cropName}/${photoName}.jpg`;
}

function getCropRegion(photo, [focusX, focusY], crop) {
  const scale = Math.min(photo.width / crop.width, photo.height / crop.height) / crop.zoom;
  const width = Math.floor(crop.width * scale);
  const height = Math.floor(crop.height * scale);

  return {
    left: clamp(Math.round(focusX * photo.width - width / 2), 0, photo.width - width),
    top: clamp(Math.round(focusY * photo.height - height / 2), 0, photo.height - height),
    width,
    height
  };
}

async function renderPhoto({ photoName, cropName }) {
  const crop = CROPS[cropName];
  const image = sharp(path.join(PHOTO_DIRECTORY, `${photoName}.jpg`));
  const region = getCropRegion(await image.metadata(), FOCAL_POINTS[photoName], crop);

  return image.extract(region).resize(crop.width, crop.height).jpeg().toBuffer();
}

export function createPhotoRoutes() {
  const getPhoto = memoize(renderPhoto, JSON.stringify);

  return express.Router().get('/photos/:cropName/:photoName.jpg', async ({ params }, response) => {
    if (!Object.hasOwn(CROPS, params.cropName) || !PHOTO_NAMES.includes(params.photoName)) {
      return response.sendStatus(404);
    }

    response.type('jpeg').send(await getPhoto(params));
  });
}
