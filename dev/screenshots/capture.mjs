import { readdir } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pMap from 'p-map';

import { launchBrowser } from '../browser/launchBrowser.mjs';
import { startTemporaryStack } from '../stack/temporaryStack.mjs';
import { captureScene } from './captureScene.mjs';
import { VARIANTS } from './variants.mjs';

const SCENES_URL = new URL('scenes/', import.meta.url);
const OUTPUT_DIRECTORY = 'reports/screenshots';

// One core is left for the server and Metro.
const PAGE_COUNT = Math.max(os.availableParallelism() - 1, 1);

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    'preview-url': { type: 'string' }
  }
});

async function loadScenes(namePrefixes) {
  const fileNames = await readdir(SCENES_URL);
  const modules = await Promise.all(fileNames.map(fileName => import(new URL(fileName, SCENES_URL))));

  return modules
    .flatMap(module => module.default)
    .filter(scene => namePrefixes.some(prefix => scene.name.startsWith(prefix)));
}

async function captureScenes(browser, previewUrl) {
  async function captureVariants(scene) {
    for (const variantName of options.variants.split(',')) {
      const outputPath = path.join(OUTPUT_DIRECTORY, variantName, `${scene.name}.png`);
      const problems = await captureScene({ browser, previewUrl, scene, variant: VARIANTS[variantName], outputPath });

      console.log([outputPath, ...problems].join('\n  '));
      if (problems.length > 0) {
        process.exitCode = 1;
      }
    }
  }

  await pMap(await loadScenes(options.only.split(',')), captureVariants, { concurrency: PAGE_COUNT });
}

const browser = await launchBrowser();
const stack = options['preview-url'] ? null : await startTemporaryStack();

try {
  await captureScenes(browser, options['preview-url'] ?? stack.previewUrl);
} finally {
  await browser.close();
  await stack?.stop();
}
