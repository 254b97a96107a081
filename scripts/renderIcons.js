// Renders every icon PNG from assets/logo.svg. Run it after changing the logo: node scripts/renderIcons.js
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { CHROMIUM_LAUNCH_OPTIONS } = require('../e2e/browser');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const NOTIFICATION_ICON_DP = 24;

/** logoScale is the width of the logo as a fraction of size. */
const ICONS = [
  { filePath: 'assets/icon.png', size: 1024, logoScale: 0.68, background: '#2E7D32' },
  { filePath: 'assets/icon-dark.png', size: 1024, logoScale: 0.68, color: '#6FCF78' },
  { filePath: 'assets/watch-icon.png', size: 1024, logoScale: 0.72, background: '#2E7D32' },
  // Android shows the central two thirds of an adaptive icon. A themed icon uses only the alpha channel.
  { filePath: 'assets/adaptive-icon.png', size: 1024, logoScale: 0.46 },
  { filePath: 'targets/wear/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.png', size: 432, logoScale: 0.48 },
  { filePath: 'assets/splash-light.png', size: 512, logoScale: 1, color: '#2E7D32' },
  { filePath: 'assets/splash-dark.png', size: 512, logoScale: 1, color: '#6FCF78' },
  ...Object.entries(ANDROID_DENSITY_SCALES).map(([density, scale]) => ({
    filePath: `modules/sincedose/android/src/main/res/drawable-${density}/notification_icon.png`,
    size: NOTIFICATION_ICON_DP * scale,
    logoScale: 0.92,
  })),
];

async function renderIcon(page, logo, { filePath, size, logoScale, color = '#FFFFFF', background = 'transparent' }) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
      svg { width: ${size * logoScale}px; color: ${color}; }
    </style>
    ${logo}`);
  await page.screenshot({ path: path.join(PROJECT_DIRECTORY, filePath), omitBackground: true });
}

async function renderIcons() {
  const logo = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/logo.svg'), 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await renderIcon(page, logo, icon);
  }
  await browser.close();
}

renderIcons();
