// Runs the command-line tools that Gradle and Xcode run during a release build.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');
const TEMPORARY_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'tmp');

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getPackageDirectory(packageName) {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

function runCommand(executablePath, args) {
  fs.mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });
  const { error, status, stderr, stdout } = spawnSync(executablePath, args, {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      TMPDIR: TEMPORARY_DIRECTORY,
    },
  });
  if (status !== 0) {
    const command = [executablePath, ...args].join(' ');
    throw new Error(
      `Command failed: command=${command}\n${error ?? stdout + stderr}`,
    );
  }
  return stdout;
}

function runPackageScript(packageName, scriptPath, args) {
  const absolutePath = path.join(getPackageDirectory(packageName), scriptPath);
  return runCommand(process.execPath, [absolutePath, ...args]);
}

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runPackageScript('expo', 'bin/autolinking', args));
}

function getLinkedPackageNames(platform) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(dependencies),
    ...modules.map(({ packageName }) => packageName),
  ];
}

function runCodegen(platform) {
  runPackageScript('react-native', 'scripts/generate-codegen-artifacts.js', [
    `--path=${APP_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, platform, 'codegen')}`,
    // Without this flag, React Native's own artifacts are written into node_modules.
    '--forceOutputPath',
  ]);
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'main.js');
  const sourceMapPath = `${bundlePath}.map`;
  runPackageScript('expo', 'bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform, 'assets')}`,
  ]);
  return { bundlePath, sourceMapPath };
}

function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const hermescPath = path.join(
    getPackageDirectory('hermes-compiler'),
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
}

module.exports = {
  buildBundle,
  compileBytecode,
  getLinkedPackageNames,
  runCodegen,
};
