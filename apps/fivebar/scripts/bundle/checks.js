// Each check returns a list of error messages, which is empty when the check passes.
const { getPackageName } = require('./modules');

const MAX_BYTECODE_BYTES = 4_500_000;
const PREVIEW_PACKAGES = ['html2canvas-pro', 'react-native-web', 'sql.js'];

function isForbiddenSource(sourcePath) {
  const packageName = getPackageName(sourcePath);
  return packageName === null
    ? /^\/(dev|test)\/|\.spec\.tsx?$/.test(sourcePath)
    : PREVIEW_PACKAGES.includes(packageName);
}

/** sourcePaths are relative to the repository root and start with a slash. */
function checkSources(sourcePaths) {
  return sourcePaths
    .filter(isForbiddenSource)
    .map(
      (sourcePath) => `Preview or test code is bundled: source=${sourcePath}`,
    );
}

// react-native-paper/babel rewrites imports to lib/module/ but skips re-exports. A re-export loads
// src/ too, which has its own theme and portal contexts, and only in release builds.
function checkPaperCopies(sourcePaths) {
  const hasSecondCopy = sourcePaths.some((sourcePath) =>
    sourcePath.includes('node_modules/react-native-paper/src/'),
  );
  return hasSecondCopy
    ? [
        "react-native-paper/src is bundled. Replace `export ... from 'react-native-paper'` with an import.",
      ]
    : [];
}

function checkAutolinking(nativePackageNames, linkedPackageNames) {
  return nativePackageNames
    .filter((packageName) => !linkedPackageNames.includes(packageName))
    .map(
      (packageName) =>
        `Native package is not autolinked: packageName=${packageName}`,
    );
}

function checkBytecodeSize(sizeBytes) {
  return sizeBytes > MAX_BYTECODE_BYTES
    ? [
        `Bytecode exceeds the budget: sizeBytes=${sizeBytes}, maxBytes=${MAX_BYTECODE_BYTES}`,
      ]
    : [];
}

module.exports = {
  checkAutolinking,
  checkBytecodeSize,
  checkPaperCopies,
  checkSources,
};
