// Writes every icon and launch picture, for both phones and the browser.
import { chromium } from '@playwright/test';
import { launchOptions } from '../browser/launchOptions.js';
import { ICON_ART } from './iconArt.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Kotoba/Images.xcassets';

/** @type {[path: string, art: keyof typeof ICON_ART, pixels: number][]} */
const PICTURES = [
  [`${ANDROID}/mipmap-mdpi/ic_launcher.png`, 'rounded', 48],
  [`${ANDROID}/mipmap-hdpi/ic_launcher.png`, 'rounded', 72],
  [`${ANDROID}/mipmap-xhdpi/ic_launcher.png`, 'rounded', 96],
  [`${ANDROID}/mipmap-xxhdpi/ic_launcher.png`, 'rounded', 144],
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`, 'rounded', 192],
  [`${ANDROID}/drawable-xxxhdpi/icon_foreground.png`, 'foreground', 432],
  [`${ANDROID}/drawable-xxxhdpi/icon_monochrome.png`, 'monochrome', 432],
  [`${ANDROID}/drawable-xxxhdpi/launch_mark.png`, 'rounded', 384],
  [`${ANDROID}/drawable-xxxhdpi/ic_reminder.png`, 'notification', 96],
  [`${IOS}/AppIcon.appiconset/icon.png`, 'fullBleed', 1024],
  [`${IOS}/LaunchMark.imageset/mark@2x.png`, 'rounded', 192],
  [`${IOS}/LaunchMark.imageset/mark@3x.png`, 'rounded', 288],
  ['web/public/icon-192.png', 'maskable', 192],
  ['web/public/icon-512.png', 'maskable', 512],
];

const browser = await chromium.launch(launchOptions);
try {
  const page = await browser.newPage();
  for (const [path, art, pixels] of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<style>body{margin:0}svg{display:block}</style>${ICON_ART[art]}`);
    await page.screenshot({ path, omitBackground: true });
    console.log(path);
  }
} finally {
  await browser.close();
}
