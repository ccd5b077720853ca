import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { writeProjectFile } from './output.mjs';

const LUCIDE_NAME_BY_TAB = {
  nearby: 'compass',
  map: 'map',
  events: 'calendar-days',
  trees: 'leaf',
  favourites: 'star'
};
const FILE_SUFFIX_BY_SCALE = { 1: '', 2: '@2x', 3: '@3x' };
const ICON_SIZE_PT = 24;

/**
 * Writes black icons on transparency. The native tab bars tint them.
 */
export async function writeTabIcons() {
  for (const [tab, lucideName] of Object.entries(LUCIDE_NAME_BY_TAB)) {
    const svgPath = fileURLToPath(import.meta.resolve(`lucide-static/icons/${lucideName}.svg`));

    for (const [scale, suffix] of Object.entries(FILE_SUFFIX_BY_SCALE)) {
      const sizePx = ICON_SIZE_PT * Number(scale);
      const png = await sharp(svgPath).resize(sizePx).png().toBuffer();

      await writeProjectFile(`app/assets/icons/tab-${tab}${suffix}.png`, png);
    }
  }
}
