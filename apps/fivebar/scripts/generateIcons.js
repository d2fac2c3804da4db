// Renders every icon and splash image from assets/logo.svg.
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const APP_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Fivebar/Images.xcassets';

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const SPLASH_LOGO_SIZE = 200;

const TRANSPARENT_CSS = '#background { display: none }';
const MONOCHROME_CSS = `${TRANSPARENT_CSS} #bars path { stroke: #FFFFFF }`;
const ROUNDED_CSS = '#background { rx: 22px }';

// canvasSize and logoSize are in dp. A launcher shows the central 72 dp of an adaptive layer.
const ANDROID_IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    canvasSize: 48,
    logoSize: 44,
    stylesheet: ROUNDED_CSS,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    canvasSize: 108,
    logoSize: 72,
    stylesheet: TRANSPARENT_CSS,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    canvasSize: 108,
    logoSize: 72,
    stylesheet: MONOCHROME_CSS,
  },
  {
    type: 'drawable',
    name: 'splash_logo',
    canvasSize: 288,
    logoSize: SPLASH_LOGO_SIZE,
    stylesheet: TRANSPARENT_CSS,
  },
];

function renderLogo(sizePx, stylesheet) {
  const logoPath = path.join(APP_DIRECTORY, 'assets/logo.svg');
  return sharp(logoPath, { svg: { stylesheet } }).resize(sizePx);
}

async function writePng(image, relativePath) {
  const outputPath = path.join(APP_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function generateAndroidImages() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const {
      type,
      name,
      canvasSize,
      logoSize,
      stylesheet,
    } of ANDROID_IMAGES) {
      const margin = ((canvasSize - logoSize) / 2) * scale;
      const image = renderLogo(logoSize * scale, stylesheet).extend({
        top: margin,
        right: margin,
        bottom: margin,
        left: margin,
        background: 'transparent',
      });
      await writePng(
        image,
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      );
    }
  }
}

async function generateIosImages() {
  // App Store Connect rejects an icon that has an alpha channel.
  await writePng(
    renderLogo(1024).removeAlpha(),
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  );
  for (const scale of IOS_SCALES) {
    await writePng(
      renderLogo(SPLASH_LOGO_SIZE * scale, TRANSPARENT_CSS),
      `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
    );
  }
}

async function generateIcons() {
  await generateAndroidImages();
  await generateIosImages();
  await writePng(renderLogo(256, ROUNDED_CSS), '../../docs/images/icon.png');
}

generateIcons();
