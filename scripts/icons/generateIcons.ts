// Renders every app icon and launch image. Run from the project root.
import { writeFileSync } from 'node:fs';
import { chromium, type Page } from '@playwright/test';
import { findChromium } from '../findChromium';
import { buildIconSvg, type IconStyle } from './iconArtwork';

const IOS_ASSETS = 'ios/Chiaro/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const IOS_ICON_STYLE: IconStyle = { faceScale: 1.06, backgroundRadius: 0 };
const IOS_ICONS = [
  { idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizes: [20, 29, 40], scales: [1, 2] },
  { idiom: 'ipad', sizes: [76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizes: [1024], scales: [1] },
];

/** Android's splash screen masks a 288 dp image to the central 192 dp circle. */
const LAUNCH_LOGO = { size: 288, style: { faceScale: 0.72 } };

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', size: 48, style: { faceScale: 1, backgroundRadius: 0.5 } },
  { type: 'mipmap', name: 'ic_launcher_foreground', size: 108, style: { faceScale: 0.68 } },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    size: 108,
    style: { faceScale: 0.62, isMonochrome: true },
  },
  { type: 'drawable', name: 'launch_logo', ...LAUNCH_LOGO },
];

async function renderImage(
  page: Page,
  path: string,
  size: number,
  style: IconStyle,
): Promise<void> {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>svg { position: fixed; inset: 0 }</style>${buildIconSvg(style)}`);
  await page.screenshot({ path, omitBackground: true });
}

function writeCatalogue(directory: string, images: object[]): void {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  writeFileSync(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

async function renderIosIcons(page: Page): Promise<void> {
  const directory = `${IOS_ASSETS}/AppIcon.appiconset`;
  const images = [];
  for (const { idiom, sizes, scales } of IOS_ICONS) {
    for (const size of sizes) {
      for (const scale of scales) {
        const filename = `icon-${size * scale}.png`;
        await renderImage(page, `${directory}/${filename}`, size * scale, IOS_ICON_STYLE);
        images.push({ filename, idiom, scale: `${scale}x`, size: `${size}x${size}` });
      }
    }
  }
  writeCatalogue(directory, images);
}

async function renderIosLaunchLogo(page: Page): Promise<void> {
  const directory = `${IOS_ASSETS}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    await renderImage(
      page,
      `${directory}/${filename}`,
      LAUNCH_LOGO.size * scale,
      LAUNCH_LOGO.style,
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeCatalogue(directory, images);
}

async function renderAndroidImages(page: Page): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    for (const { type, name, size, style } of ANDROID_IMAGES) {
      const path = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
      await renderImage(page, path, size * scale, style);
    }
  }
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await renderIosIcons(page);
    await renderIosLaunchLogo(page);
    await renderAndroidImages(page);
  } finally {
    await browser.close();
  }
}

generateIcons();
