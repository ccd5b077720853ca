import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { describe, it } from 'node:test';

import sharp from 'sharp';

import { getAssetPath } from './assets.mjs';
import { drawFitted } from './common/canvas.mjs';
import { ILLUSTRATIONS_BY_KIND } from './illustrations.mjs';
import { renderIllustration } from './render.mjs';

const ILLUSTRATIONS = Object.values(ILLUSTRATIONS_BY_KIND).flat();
const IMAGE_URLS = ILLUSTRATIONS.map(({ imageUrl }) => imageUrl);

function readAssetText(assetUrl) {
  return readFileSync(getAssetPath(assetUrl), 'utf8');
}

describe('tree illustrations', () => {
  it('draws the leaf, bark, fruit and silhouette of every species', () => {
    const expectedUrls = JSON.parse(readAssetText('trees/trees.json')).flatMap(({ id }) =>
      ['leaf', 'bark', 'fruit', 'silhouette'].map(kind => `trees/${id}/${kind}.webp`)
    );

    const missingUrls = expectedUrls.filter(imageUrl => !IMAGE_URLS.includes(imageUrl));

    assert.deepEqual(missingUrls, []);
  });

  it('bundles exactly the pictures that the generator draws', () => {
    const bundledUrls = readAssetText('trees/images.js').match(/trees\/[\w/-]+\.webp/g);

    assert.deepEqual(bundledUrls, IMAGE_URLS.toSorted());
  });

  it('keeps all the pictures within 12 MB', () => {
    const totalBytes = IMAGE_URLS.reduce((sum, imageUrl) => sum + statSync(getAssetPath(imageUrl)).size, 0);

    assert.ok(totalBytes <= 12_000_000, `totalBytes is ${totalBytes}`);
  });

  it('renders the same bytes each time', async () => {
    const illustration = ILLUSTRATIONS.find(({ imageUrl }) => imageUrl === 'trees/juniper/leaf.webp');
    const thumbnail = { ...illustration, sizePx: 100 };

    assert.deepEqual(await renderIllustration(thumbnail), await renderIllustration(thumbnail));
  });

  it('centres an off-centre subject and scales it to the margin', async () => {
    const draw = context => drawFitted(context, subjectContext => subjectContext.fillRect(100, -1000, 460, 920));

    const image = await renderIllustration({ imageUrl: 'rectangle', draw, sizePx: 1000 });
    const { info } = await sharp(image).trim({ threshold: 128 }).toBuffer({ resolveWithObject: true });

    assert.deepEqual(
      { left: -info.trimOffsetLeft, top: -info.trimOffsetTop, width: info.width, height: info.height },
      { left: 270, top: 40, width: 460, height: 920 }
    );
  });
});
