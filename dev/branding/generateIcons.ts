// Writes the app icons and splash logos from artwork.ts: npx tsx dev/branding/generateIcons.ts
import { writeFileSync } from 'node:fs';

import { type Browser, chromium } from '@playwright/test';
import { PNG } from 'pngjs';

import playwrightConfig from '../../playwright.config';
import { runScript } from '../scripts/runScript';
import { CANVAS_SIZE, MARK, SQUARE, TILE, VISIBLE_SIZE } from './artwork';
import { renderSvg, renderVectorDrawable } from './renderArtwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sprueline/Images.xcassets';

const ANDROID_LEGACY_ICON_SIZE_DP = 48;
/** Android draws the splash logo in a square of this size, and clips it to a 192 dp circle. */
const ANDROID_SPLASH_SIZE_DP = 288;
const IOS_ICON_SIZE_PX = 1024;
/** BootSplash.storyboard shows the image at its own size. */
const SPLASH_LOGO_SIZE_PT = 120;
const RGB_COLOR_TYPE = 2;

const LOGO = [TILE, ...MARK];

function writeAndroidDrawables(): void {
  const splashViewportSize = (VISIBLE_SIZE * ANDROID_SPLASH_SIZE_DP) / SPLASH_LOGO_SIZE_PT;
  const drawables = {
    'drawable/ic_launcher_background': renderVectorDrawable([SQUARE], CANVAS_SIZE, CANVAS_SIZE),
    'drawable/ic_launcher_foreground': renderVectorDrawable(MARK, CANVAS_SIZE, CANVAS_SIZE),
    'drawable/bootsplash_logo': renderVectorDrawable(
      LOGO,
      splashViewportSize,
      ANDROID_SPLASH_SIZE_DP,
    ),
    'mipmap-anydpi/ic_launcher': renderVectorDrawable(
      LOGO,
      VISIBLE_SIZE,
      ANDROID_LEGACY_ICON_SIZE_DP,
    ),
  };
  for (const [name, xml] of Object.entries(drawables)) {
    writeFileSync(`${ANDROID_RESOURCES}/${name}.xml`, xml);
  }
}

async function rasterizeSvg(browser: Browser, svg: string, sizePx: number): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
  await page.goto(`data:image/svg+xml,${encodeURIComponent(svg)}`);
  return page.screenshot({ omitBackground: true });
}

async function writeIosImages(browser: Browser): Promise<void> {
  const iconSvg = renderSvg([SQUARE, ...MARK], VISIBLE_SIZE);
  const icon = PNG.sync.read(await rasterizeSvg(browser, iconSvg, IOS_ICON_SIZE_PX));
  // The App Store refuses an icon with an alpha channel.
  const opaqueIcon = PNG.sync.write(icon, { colorType: RGB_COLOR_TYPE });
  writeFileSync(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, opaqueIcon);

  const logoSvg = renderSvg(LOGO, VISIBLE_SIZE);
  for (const scale of [2, 3]) {
    const logo = await rasterizeSvg(browser, logoSvg, SPLASH_LOGO_SIZE_PT * scale);
    writeFileSync(`${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`, logo);
  }
}

async function generateIcons(): Promise<void> {
  writeAndroidDrawables();
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    await writeIosImages(browser);
  } finally {
    await browser.close();
  }
}

runScript(generateIcons);
