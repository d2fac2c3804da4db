/** Returns the npm package that contains sourcePath, or null for workspace code. */
function getPackageName(sourcePath) {
  const match = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath);
  return match ? match[1] : null;
}

/** sourceMap is Expo CLI's index map, which has one section per module. */
function listModules(bundleText, { sections }) {
  const lines = bundleText.split('\n');
  return sections.map(({ offset, map }, index) => {
    const moduleLines = lines.slice(
      offset.line,
      sections[index + 1]?.offset.line,
    );
    return {
      sourcePath: map.sources[0],
      sizeBytes: Buffer.byteLength(moduleLines.join('')),
    };
  });
}

/** Returns [packageName, sizeBytes] pairs, largest first. */
function sumPackageSizes(modules) {
  const sizes = new Map();
  for (const { sourcePath, sizeBytes } of modules) {
    const packageName = getPackageName(sourcePath) ?? '(workspace)';
    sizes.set(packageName, (sizes.get(packageName) ?? 0) + sizeBytes);
  }
  return [...sizes].sort(
    ([, leftBytes], [, rightBytes]) => rightBytes - leftBytes,
  );
}

module.exports = { getPackageName, listModules, sumPackageSizes };
