const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_BYTES = 6 * BYTES_PER_MB;
const MAX_ASSET_BYTES = 28 * BYTES_PER_MB;

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|tools)\/|^app\/.*\.test\.js$/;

export function formatMegabytes(sizeBytes) {
  return `${(sizeBytes / BYTES_PER_MB).toFixed(2)} MB`;
}

/**
 * Returns one message for each release rule that the bundle breaks. modulePaths are relative to the project.
 */
export function findViolations({ modulePaths, bytecodeBytes, assetBytes }) {
  const violations = modulePaths
    .filter(modulePath => DEVELOPMENT_PATH_PATTERN.test(modulePath))
    .map(modulePath => `the bundle contains the development module ${modulePath}`);

  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecode of ${formatMegabytes(bytecodeBytes)} exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
  }

  if (assetBytes > MAX_ASSET_BYTES) {
    violations.push(`assets of ${formatMegabytes(assetBytes)} exceed ${formatMegabytes(MAX_ASSET_BYTES)}`);
  }

  return violations;
}
