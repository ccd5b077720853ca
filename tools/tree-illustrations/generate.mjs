// Usage: node tools/tree-illustrations/generate.mjs [--kind leaf,bark] [--id oak,key/] [--sheets]
// --id keeps the pictures whose imageUrl contains one of its values. --sheets writes contact sheets into reports/.
import { parseArgs } from 'node:util';

import { writeImage, writeImageMap } from './assets.mjs';
import { writeContactSheets } from './contactSheet.mjs';
import { ILLUSTRATIONS_BY_KIND } from './illustrations.mjs';
import { renderIllustration } from './render.mjs';

const KINDS = Object.keys(ILLUSTRATIONS_BY_KIND);

function selectIllustrations(kind, ids) {
  if (!KINDS.includes(kind)) {
    throw new Error(`--kind "${kind}" is not one of ${KINDS.join(', ')}`);
  }

  return ILLUSTRATIONS_BY_KIND[kind].filter(({ imageUrl }) => ids.some(id => imageUrl.includes(id)));
}

const { values: options } = parseArgs({
  options: {
    kind: { type: 'string', default: KINDS.join(',') },
    id: { type: 'string', default: '' },
    sheets: { type: 'boolean', default: false }
  }
});

const selections = options.kind
  .split(',')
  .map(kind => ({ kind, illustrations: selectIllustrations(kind, options.id.split(',')) }))
  .filter(({ illustrations }) => illustrations.length > 0);

if (selections.length === 0) {
  throw new Error(`--id "${options.id}" matches no imageUrl of --kind "${options.kind}"`);
}

for (const { kind, illustrations } of selections) {
  let totalBytes = 0;

  for (const illustration of illustrations) {
    const image = await renderIllustration(illustration);

    await writeImage(illustration.imageUrl, image);
    totalBytes += image.length;
  }

  console.log(`${kind}: ${illustrations.length} images, ${totalBytes} bytes`);

  if (options.sheets) {
    const imageUrls = illustrations.map(({ imageUrl }) => imageUrl);

    console.log((await writeContactSheets(kind, imageUrls)).join('\n'));
  }
}

await writeImageMap();
