const MAXIMUM_BYTE_COUNT = 7_000_000;
const FORBIDDEN_MODULE_PATTERN = /^(dev|test|e2e|scripts)\/|(^|\/)node_modules\/react-native-web\//;

/** `modulePaths` are relative to the project root. */
export function findBundleErrors(byteCount: number, modulePaths: string[]): string[] {
  const errors = modulePaths
    .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `the bundle contains the development module ${modulePath}`);
  // Paths in any other form would match no forbidden pattern, and so pass unchecked.
  if (!modulePaths.includes('index.js')) {
    errors.push('modulePaths does not contain the entry point index.js');
  }
  if (byteCount > MAXIMUM_BYTE_COUNT) {
    errors.push(`the bytecode is ${byteCount} bytes, above the limit of ${MAXIMUM_BYTE_COUNT}`);
  }
  return errors;
}
