import path from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';
import memoize from 'lodash/memoize.js';

const FONT_DIRECTORY = path.resolve(import.meta.dirname, '../app/assets/fonts');

const registerFont = memoize(name => GlobalFonts.registerFromPath(path.join(FONT_DIRECTORY, `${name}.ttf`), name));

/** Returns the canvas `font` value for one of the app's fonts, such as 'FiraSans-Medium'. */
export function loadFont(name, sizePx) {
  registerFont(name);

  return `${sizePx}px "${name}"`;
}
