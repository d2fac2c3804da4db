import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import packageLock from '../../package-lock.json';
import appPackage from './package.json';

function readAppFile(relativePath) {
  return readFileSync(path.join(__dirname, relativePath), 'utf8');
}

function readLibraryManifests() {
  return Object.keys(packageLock.packages)
    .map(
      (packagePath) =>
        `../../${packagePath}/android/src/main/AndroidManifest.xml`,
    )
    .filter((manifestPath) => existsSync(path.join(__dirname, manifestPath)))
    .map(readAppFile);
}

/** Returns the first capture group of each match. */
function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

const fontFileNames = readdirSync(path.join(__dirname, 'assets/fonts')).filter(
  (fileName) => fileName.endsWith('.ttf'),
);

describe('Android project', () => {
  const buildScript = readAppFile('android/app/build.gradle');
  const mainManifest = readAppFile('android/app/src/main/AndroidManifest.xml');
  const releaseManifest = readAppFile(
    'android/app/src/release/AndroidManifest.xml',
  );

  test('applicationId is app.fivebar', () => {
    expect(buildScript).toContain('applicationId "app.fivebar"');
  });

  test('versionName is read from package.json', () => {
    expect(buildScript).toContain('versionName appPackage.version');
  });

  test('a release keeps only VIBRATE of the permissions that the app and its libraries declare', () => {
    const declaredPermissions = findCaptures(
      [mainManifest, ...readLibraryManifests()].join('\n'),
      /<uses-permission[^>]*android:name="([^"]+)"/g,
    );
    const removedPermissions = findCaptures(
      releaseManifest,
      /android:name="([^"]+)" tools:node="remove"/g,
    );

    const keptPermissions = declaredPermissions.filter(
      (permission) => !removedPermissions.includes(permission),
    );

    expect(new Set(keptPermissions)).toEqual(
      new Set(['android.permission.VIBRATE']),
    );
  });

  test('no build type is assigned a signing config other than release', () => {
    expect(findCaptures(buildScript, /signingConfig (\S+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('packaging a release throws when signing properties are missing', () => {
    expect(buildScript).toMatch(
      /isPackagingRelease && !missingSigningProperties\.isEmpty\(\)\) \{\s+throw new GradleException/,
    );
  });

  test('the manifest enables backups with both rule files', () => {
    expect(mainManifest).toContain('android:allowBackup="true"');
    expect(findCaptures(mainManifest, /"@xml\/(\w+)"/g)).toEqual([
      'data_extraction_rules',
      'full_backup_content',
    ]);
  });

  test.each([
    ['full_backup_content', 'full-backup-content'],
    ['data_extraction_rules', 'cloud-backup'],
    ['data_extraction_rules', 'device-transfer'],
  ])(
    '%s.xml lists the database and its WAL file in <%s>',
    (fileName, tagName) => {
      const [databaseName] = findCaptures(
        readAppFile('src/adapters/database.ts'),
        /DATABASE_NAME = '(.+)'/g,
      );
      const [rules] = findCaptures(
        readAppFile(`android/app/src/main/res/xml/${fileName}.xml`),
        new RegExp(`<${tagName}>(.+)</${tagName}>`, 'gs'),
      );

      expect(
        findCaptures(rules, /<include domain="file" path="(.+?)"/g),
      ).toEqual([databaseName, `${databaseName}-wal`]);
    },
  );

  test('MainActivity installs the fragment factory and the splash before super.onCreate', () => {
    expect(
      readAppFile('android/app/src/main/java/app/fivebar/MainActivity.kt'),
    ).toMatch(
      /RNScreensFragmentFactory\(\)\s+RNBootSplash\.init\(.+\)\s+super\.onCreate/,
    );
  });
});

describe('iOS project', () => {
  const infoPlist = readAppFile('ios/Fivebar/Info.plist');
  const xcodeProject = readAppFile('ios/Fivebar.xcodeproj/project.pbxproj');

  test.each([
    ['MARKETING_VERSION', appPackage.version],
    ['PRODUCT_BUNDLE_IDENTIFIER', 'app.fivebar'],
    ['TARGETED_DEVICE_FAMILY', '1,2'],
  ])('%s is %s in Debug and Release', (settingName, expectedValue) => {
    const values = findCaptures(
      xcodeProject,
      new RegExp(`${settingName} = "?(.+?)"?;`, 'g'),
    );

    expect(values).toEqual([expectedValue, expectedValue]);
  });

  test('Info.plist has only the two photo library usage descriptions', () => {
    expect(findCaptures(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('Info.plist allows all four orientations', () => {
    expect(
      findCaptures(infoPlist, /<string>UIInterfaceOrientation(\w+)/g),
    ).toEqual([
      'Portrait',
      'PortraitUpsideDown',
      'LandscapeLeft',
      'LandscapeRight',
    ]);
  });

  test('Info.plist registers the text fonts and the icon font', () => {
    expect(findCaptures(infoPlist, /<string>(.+\.ttf)</g)).toEqual([
      ...fontFileNames,
      'MaterialDesignIcons.ttf',
    ]);
  });

  test.each([
    ...fontFileNames,
    'BootSplash.storyboard',
    'PrivacyInfo.xcprivacy',
  ])('the Resources phase copies %s', (fileName) => {
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
  });

  test('the privacy manifest declares the required-reason APIs that the libraries link', () => {
    expect(
      findCaptures(
        readAppFile('ios/Fivebar/PrivacyInfo.xcprivacy'),
        /NSPrivacyAccessedAPICategory(\w+)/g,
      ),
    ).toEqual(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']);
  });
});
