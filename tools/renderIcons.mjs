/** Renders the app icons and launch logos of both native projects. Needs ffmpeg. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../mobile');
const ANDROID_DIRECTORY = path.join(
  MOBILE_DIRECTORY,
  'android/app/src/main/res',
);
const IOS_DIRECTORY = path.join(
  MOBILE_DIRECTORY,
  'ios/Mendway/Images.xcassets',
);
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const MARK = `
  <path d="M13 47V38a8 8 0 0 1 16 0v9V31a9.5 9.5 0 0 1 19 0v16" fill="none"
    stroke="#FFFFFF" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="51" cy="14" r="4.5" fill="#FFC24B"/>`;

const buildTile = cornerRadius =>
  `<rect width="64" height="64" rx="${cornerRadius}" fill="#5B34D6"/>${MARK}`;

const renderPng = (body, sizePx, viewBox = '0 0 64 64') =>
  new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`,
    {
      fitTo: {mode: 'width', value: sizePx},
      font: {loadSystemFonts: false},
    },
  )
    .render()
    .asPng();

const writeImage = (directory, relativePath, png) => {
  const imagePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(imagePath), {recursive: true});
  writeFileSync(imagePath, png);
};

// The App Store refuses an icon that has an alpha channel.
const removeAlphaChannel = png =>
  execFileSync(
    'ffmpeg',
    '-v error -i - -pix_fmt rgb24 -c:v png -f image2pipe -'.split(' '),
    {input: png},
  );

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  writeImage(
    ANDROID_DIRECTORY,
    `mipmap-${density}/ic_launcher.png`,
    renderPng(buildTile(16), 48 * scale),
  );
  // The margin keeps the mark inside the safe circle of an adaptive icon.
  writeImage(
    ANDROID_DIRECTORY,
    `mipmap-${density}/ic_launcher_foreground.png`,
    renderPng(MARK, 108 * scale, '-22 -22 108 108'),
  );
}
writeImage(
  ANDROID_DIRECTORY,
  'drawable-xxxhdpi/launch_logo.png',
  renderPng(buildTile(16), 384),
);
writeImage(
  IOS_DIRECTORY,
  'LaunchLogo.imageset/logo.png',
  renderPng(buildTile(16), 288),
);
writeImage(
  IOS_DIRECTORY,
  'AppIcon.appiconset/icon.png',
  removeAlphaChannel(renderPng(buildTile(0), 1024)),
);
