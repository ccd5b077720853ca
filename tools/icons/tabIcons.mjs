import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { writeScaledImages } from '../output.mjs';

const LUCIDE_NAME_BY_TAB = {
  nearby: 'compass',
  map: 'map',
  events: 'calendar-days',
  trees: 'leaf',
  favourites: 'star'
};
const ICON_SIZE_PT = 24;

/**
 * Writes black icons on transparency. The native tab bars tint them.
 */
export async function writeTabIcons() {
  for (const [tab, lucideName] of Object.entries(LUCIDE_NAME_BY_TAB)) {
    const svgPath = fileURLToPath(import.meta.resolve(`lucide-static/icons/${lucideName}.svg`));

    await writeScaledImages(`app/assets/icons/tab-${tab}`, scale =>
      sharp(svgPath)
        .resize(ICON_SIZE_PT * scale)
        .png()
        .toBuffer()
    );
  }
}
