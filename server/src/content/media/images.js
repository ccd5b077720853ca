import sharp from 'sharp';

import { MAX_IMAGE_MEGAPIXELS } from '../limits.js';
import { InputError } from '../problems.js';

const EXTENSIONS_BY_FORMAT = { jpeg: 'jpg', png: 'png' };
const PDF_SIGNATURE = '%PDF';

const HERO_RESIZE = { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true };
const MAP_RESIZE = { width: 4096, height: 4096, fit: 'inside', withoutEnlargement: true };
const THUMBNAIL_RESIZE = { width: 384, height: 288, fit: 'cover' };

const HERO_JPEG_OPTIONS = { quality: 78, progressive: true };
const THUMBNAIL_QUALITIES = [75, 60, 45, 30, 15, 5];
const MAX_THUMBNAIL_BYTES = 25_000;

// Chroma subsampling would blur a map's thin coloured lines.
const MAP_OPTIONS_BY_EXTENSION = {
  jpg: { quality: 85, chromaSubsampling: '4:4:4' },
  png: { palette: true, effort: 3 }
};

/** Checks the image's format and pixel count from its header alone, and returns its file extension. */
export async function inspectImage(bytes) {
  if (bytes.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE) {
    throw new InputError('is a PDF; export the page as a PNG at 300 dpi (File > Export in Preview or Acrobat)');
  }

  const { format, width, height } = await readMetadata(bytes);
  if (!EXTENSIONS_BY_FORMAT[format]) {
    throw new InputError(`is in ${format.toUpperCase()} format; export it as a PNG or JPEG`);
  }
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new InputError(`is ${width} × ${height} pixels; the limit is ${MAX_IMAGE_MEGAPIXELS} megapixels`);
  }

  return EXTENSIONS_BY_FORMAT[format];
}

async function readMetadata(bytes) {
  try {
    return await sharp(bytes, { limitInputPixels: false }).metadata();
  } catch {
    throw new InputError('is not a PNG or JPEG image');
  }
}

// sharp converts to sRGB and writes no metadata, so a photographer's position and name are not published.
async function renderImage(bytes, resizeOptions, extension, formatOptions) {
  try {
    const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
      .resize(resizeOptions)
      .flatten({ background: 'white' })
      .toFormat(extension, formatOptions)
      .toBuffer({ resolveWithObject: true });

    return { bytes: data, extension, widthPx: info.width, heightPx: info.height };
  } catch (error) {
    throw new InputError(`is damaged (${error.message.split('\n')[0]}); export it again`);
  }
}

export function renderHero(bytes) {
  return renderImage(bytes, HERO_RESIZE, 'jpg', HERO_JPEG_OPTIONS);
}

export function renderMap(bytes, extension) {
  return renderImage(bytes, MAP_RESIZE, extension, MAP_OPTIONS_BY_EXTENSION[extension]);
}

/** Returns the best quality that fits in MAX_THUMBNAIL_BYTES. */
export async function renderThumbnail(bytes) {
  for (const quality of THUMBNAIL_QUALITIES) {
    const thumbnail = await renderImage(bytes, THUMBNAIL_RESIZE, 'jpg', { quality, mozjpeg: true });
    if (thumbnail.bytes.length <= MAX_THUMBNAIL_BYTES) {
      return thumbnail;
    }
  }

  throw new InputError(`is too detailed for a thumbnail of ${MAX_THUMBNAIL_BYTES} bytes; choose another photo`);
}
