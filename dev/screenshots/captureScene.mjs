import axe from 'axe-core';

import { openApp } from '../browser/openApp.mjs';
import { enlargeText } from './largeText.mjs';

const RENDER_DELAY_MS = 400;
const REPORTED_IMPACTS = ['serious', 'critical'];

// A phone scrolls a region by touch or by screen reader gesture, so it needs no keyboard focus.
const AXE_OPTIONS = { resultTypes: ['violations'], rules: { 'scrollable-region-focusable': { enabled: false } } };

async function waitForRendering(page) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete)
  );
}

async function findAccessibilityProblems(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(options => window.axe.run(options), AXE_OPTIONS);

  return violations
    .filter(violation => REPORTED_IMPACTS.includes(violation.impact))
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

/**
 * Saves a screenshot of `scene` and returns the problems found. A scene has a `name`, a `run(app)` that reaches its
 * state from a fresh install, and optionally the `query`, `position` and `prepare` of openApp.
 */
export async function captureScene({ browser, previewUrl, scene, variant, outputPath }) {
  const query = { ...scene.query, fontScale: variant.hasLargeText ? 2 : 1 };
  const app = await openApp(browser, previewUrl, { ...scene, ...variant, query });
  const problems = [];

  try {
    await scene.run(app);
    await waitForRendering(app.page);
  } catch (error) {
    problems.push(error.message);
  }

  if (variant.hasLargeText) {
    await app.page.evaluate(enlargeText);
    await waitForRendering(app.page);
  }
  await app.page.screenshot({ path: outputPath });
  if (variant.shouldScanAccessibility) {
    problems.push(...(await findAccessibilityProblems(app.page)));
  }
  await app.close();

  return [...problems, ...app.errors];
}
