import assert from 'node:assert/strict';
import { it } from 'node:test';

import { findViolations } from './checks.mjs';

const BUNDLE = { modulePaths: ['index.js', 'app/main.js'], bytecodeBytes: 6_000_000, assetBytes: 28_000_000 };

it('accepts a bundle at both size limits', () => {
  assert.deepEqual(findViolations(BUNDLE), []);
});

it("accepts a library's own test directory", () => {
  assert.deepEqual(findViolations({ ...BUNDLE, modulePaths: ['node_modules/library/test/index.js'] }), []);
});

for (const modulePath of ['dev/index.js', 'test/factories.js', 'app/helpers/distance.test.js']) {
  it(`rejects a bundle that contains ${modulePath}`, () => {
    assert.deepEqual(findViolations({ ...BUNDLE, modulePaths: [modulePath] }), [
      `the bundle contains the development module ${modulePath}`
    ]);
  });
}

it('rejects bytecode over 6 MB', () => {
  assert.deepEqual(findViolations({ ...BUNDLE, bytecodeBytes: 6_010_000 }), ['bytecode of 6.01 MB exceeds 6.00 MB']);
});

it('rejects assets over 28 MB', () => {
  assert.deepEqual(findViolations({ ...BUNDLE, assetBytes: 28_500_000 }), ['assets of 28.50 MB exceed 28.00 MB']);
});
