// Renders every app icon, notification icon and launch image from assets/icon.svg.
const fs = require('node:fs');
const path = require('node:path');

const { Resvg } = require('@resvg/resvg-js');
const { PNG } = require('pngjs');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Zonebell/Images.xcassets';
const SOURCE_SVG = fs.readFileSync(
  path.join(ROOT_DIRECTORY, 'assets/icon.svg'),
  'utf8',
);

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_SIZE = 120;
const RGB_COLOR_TYPE = 2;

const FULL_VIEW_BOX = '0 0 1024 1024';
// A launcher shows the central 72 dp of a 108 dp adaptive layer.
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';
const BELL_VIEW_BOX = '144 144 736 736';

const BACKGROUND = '<use href="#background"/>';
const BELL = '<use href="#bell"/>';
const WHITE_BELL = `
  <filter id="white">
    <feFlood flood-color="#fff"/>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter>
  <g filter="url(#white)">${BELL}</g>`;
const ROUND_ICON = `
  <clipPath id="round"><circle cx="512" cy="512" r="512"/></clipPath>
  <g clip-path="url(#round)">${BACKGROUND}${BELL}</g>`;

// Resource type, name, size in dp, view box, content.
const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 48, FULL_VIEW_BOX, ROUND_ICON],
  ['mipmap', 'ic_launcher_background', 108, ADAPTIVE_VIEW_BOX, BACKGROUND],
  ['mipmap', 'ic_launcher_foreground', 108, ADAPTIVE_VIEW_BOX, BELL],
  ['mipmap', 'ic_launcher_monochrome', 108, ADAPTIVE_VIEW_BOX, WHITE_BELL],
  ['drawable', 'ic_notification', 24, BELL_VIEW_BOX, WHITE_BELL],
  ['drawable', 'launch_logo', LAUNCH_LOGO_SIZE, FULL_VIEW_BOX, ROUND_ICON],
];

function renderPng(pixelWidth, viewBox, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><defs>${SOURCE_SVG}</defs>${content}</svg>`;
  const options = {
    fitTo: { mode: 'width', value: pixelWidth },
    font: { loadSystemFonts: false },
  };
  return new Resvg(svg, options).render().asPng();
}

/** App Store Connect rejects an app icon that has an alpha channel. */
function removeAlphaChannel(png) {
  return PNG.sync.write(PNG.sync.read(png), { colorType: RGB_COLOR_TYPE });
}

function writePng(relativePath, png) {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(outputPath, png);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [type, name, size, viewBox, content] of ANDROID_IMAGES) {
    writePng(
      `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
      renderPng(size * scale, viewBox, content),
    );
  }
}

for (const scale of IOS_SCALES) {
  writePng(
    `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    renderPng(LAUNCH_LOGO_SIZE * scale, FULL_VIEW_BOX, ROUND_ICON),
  );
}

writePng(
  `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  removeAlphaChannel(renderPng(1024, FULL_VIEW_BOX, BACKGROUND + BELL)),
);
