import { after, before } from 'node:test';

import { launchBrowser } from '../../dev/browser/launchBrowser.mjs';
import { startTemporaryStack } from '../../dev/stack/temporaryStack.mjs';

/** Returns an object that has a running `browser` and `stack` during the tests of the calling file. */
export function setUpStack() {
  const environment = {};

  before(async () => {
    environment.browser = await launchBrowser();
    environment.stack = await startTemporaryStack();
  });

  after(async () => {
    await environment.browser?.close();
    await environment.stack?.stop();
  });

  return environment;
}
