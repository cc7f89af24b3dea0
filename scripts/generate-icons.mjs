// Writes the app icons and launch screen assets of both platforms from assets/icon.svg.
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { encode } from 'fast-png';
import { Buffer } from 'node:buffer';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const androidResources = 'android/app/src/main/res';
const iosAssets = 'ios/Triplicate/Images.xcassets';
const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Sizes in density-independent points.
const adaptiveLayerSize = 108;
const adaptiveViewportSize = 72;
const legacyIconSize = 48;
const launchMarkSize = 288;

const svg = readFileSync('assets/icon.svg', 'utf8');
const [backgroundElement, backgroundColor] = /<rect id="background".*?"(#\w{6})"\/>/.exec(svg);
const [red, green, blue] = backgroundColor.match(/\w\w/g).map(hex => `0x${hex}`);
const mark = await loadImage(Buffer.from(svg.replace(backgroundElement, '')));

/** Renders the mark on a transparent background. */
function renderMark(pixelSize) {
  const canvas = createCanvas(pixelSize, pixelSize);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'medium';
  context.drawImage(mark, 0, 0, pixelSize, pixelSize);
  return canvas;
}

/** Android's themed icons use only alpha, so strokes in the background colour become transparent. */
function renderMonochromeMark(pixelSize) {
  const canvas = renderMark(pixelSize);
  const context = canvas.getContext('2d');
  const image = context.getImageData(0, 0, pixelSize, pixelSize);
  for (let offset = 0; offset < image.data.length; offset += 4) {
    const sheetCoverage = (image.data[offset] - Number(red)) / (255 - Number(red));
    image.data.set([0, 0, 0, image.data[offset + 3] * sheetCoverage], offset);
  }
  context.putImageData(image, 0, 0);
  return canvas;
}

/** Renders the area that a launcher shows, over the background colour. */
function renderIcon(pixelSize, cornerRadius) {
  const canvas = createCanvas(pixelSize, pixelSize);
  const context = canvas.getContext('2d');
  context.fillStyle = backgroundColor;
  context.roundRect(0, 0, pixelSize, pixelSize, cornerRadius);
  context.fill();
  const layerSize = (pixelSize * adaptiveLayerSize) / adaptiveViewportSize;
  const offset = (pixelSize - layerSize) / 2;
  context.drawImage(renderMark(layerSize), offset, offset);
  return canvas;
}

function writeFile(path, contents) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}

function writePng(path, canvas) {
  writeFile(path, canvas.encodeSync('png'));
}

/** The App Store rejects an icon that has an alpha channel, which a canvas always encodes. */
function writeRgbPng(path, canvas) {
  const { width, height } = canvas;
  const rgba = canvas.getContext('2d').getImageData(0, 0, width, height).data;
  const rgb = rgba.filter((_value, index) => index % 4 !== 3);
  writeFile(path, encode({ width, height, data: rgb, channels: 3 }));
}

function writeAssetManifest(assetName, contents) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeFile(`${iosAssets}/${assetName}/Contents.json`, `${json}\n`);
}

function writeAndroidAssets() {
  for (const [density, scale] of Object.entries(androidDensities)) {
    const prefix = `${androidResources}/mipmap-${density}/ic_launcher`;
    writePng(`${prefix}.png`, renderIcon(legacyIconSize * scale, 10 * scale));
    writePng(`${prefix}_foreground.png`, renderMark(adaptiveLayerSize * scale));
    writePng(`${prefix}_monochrome.png`, renderMonochromeMark(adaptiveLayerSize * scale));
  }
  writePng(
    `${androidResources}/drawable-xxxhdpi/launch_mark.png`,
    renderMark(launchMarkSize * androidDensities.xxxhdpi),
  );
  writeFile(
    `${androidResources}/values/icon_background.xml`,
    `<resources>\n    <color name="icon_background">${backgroundColor}</color>\n</resources>\n`,
  );
}

function writeIosAssets() {
  writeRgbPng(`${iosAssets}/AppIcon.appiconset/icon.png`, renderIcon(1024, 0));
  writeAssetManifest('AppIcon.appiconset', {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });

  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `mark@${scale}x.png`;
    writePng(`${iosAssets}/LaunchMark.imageset/${filename}`, renderMark(launchMarkSize * scale));
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeAssetManifest('LaunchMark.imageset', { images });

  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  writeAssetManifest('LaunchBackground.colorset', { colors: [{ idiom: 'universal', color }] });
}

writeAndroidAssets();
writeIosAssets();
