// Builds and checks the release JavaScript of both platforms. Needs no native SDK and no network.
const fs = require('node:fs');
const path = require('node:path');
const {
  checkAutolinking,
  checkBytecodeSize,
  checkPaperCopies,
  checkSources,
} = require('./checks');
const { listModules, sumPackageSizes } = require('./modules');
const {
  buildBundle,
  compileBytecode,
  getLinkedPackageNames,
  runCodegen,
} = require('./tools');

const MODULES_DIRECTORY = path.join(__dirname, '../../../../node_modules');
const NATIVE_DIRECTORY_NAMES = { android: ['android'], ios: ['ios', 'apple'] };
const REPORTED_PACKAGE_COUNT = 5;

function hasNativeCode(packageName, platform) {
  return NATIVE_DIRECTORY_NAMES[platform].some((directoryName) =>
    fs.existsSync(path.join(MODULES_DIRECTORY, packageName, directoryName)),
  );
}

function formatMegabytes(sizeBytes) {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function printSizes(bytecodeBytes, packageSizes) {
  console.log(`  Hermes bytecode: ${formatMegabytes(bytecodeBytes)}`);
  console.log('  Largest packages, as unminified JavaScript:');
  for (const [packageName, sizeBytes] of packageSizes.slice(
    0,
    REPORTED_PACKAGE_COUNT,
  )) {
    console.log(`    ${formatMegabytes(sizeBytes)}  ${packageName}`);
  }
}

function verifyPlatform(platform) {
  console.log(`${platform}: codegen, bundle, bytecode, autolinking`);
  runCodegen(platform);
  const { bundlePath, sourceMapPath } = buildBundle(platform);
  const bytecodeBytes = fs.statSync(compileBytecode(bundlePath)).size;
  const sourceMap = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const modules = listModules(fs.readFileSync(bundlePath, 'utf8'), sourceMap);
  const packageSizes = sumPackageSizes(modules);
  printSizes(bytecodeBytes, packageSizes);

  const sourcePaths = modules.map(({ sourcePath }) => sourcePath);
  const nativePackageNames = packageSizes
    .map(([packageName]) => packageName)
    .filter((packageName) => hasNativeCode(packageName, platform));
  return [
    ...checkSources(sourcePaths),
    ...checkPaperCopies(sourcePaths),
    ...checkAutolinking(nativePackageNames, getLinkedPackageNames(platform)),
    ...checkBytecodeSize(bytecodeBytes),
  ];
}

for (const platform of ['android', 'ios']) {
  for (const errorMessage of verifyPlatform(platform)) {
    console.error(`  Error: ${errorMessage}`);
    process.exitCode = 1;
  }
}
