/** Renders assets/icon.svg to every icon that the app and its native projects use. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { launchOptions } from './chromium';

interface Rendering {
  path: string;
  size: number;
  /** How much of the drawing's space is shown. The drawing itself is 1024 wide. */
  span?: number;
  css?: string;
}

const BARE = '.ground { display: none }';
const WHITE = `${BARE} .mark { fill: #fff }`;
const RES = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const renderings: Rendering[] = [
  { path: 'assets/mark.png', size: 336 },
  { path: 'ios/Nightjar/Images.xcassets/AppIcon.appiconset/AppIcon.png', size: 1024 },
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    { path: `${RES}/mipmap-${density}/ic_launcher.png`, size: 48 * scale, css: 'svg { border-radius: 50% }' },
    { path: `${RES}/mipmap-${density}/ic_launcher_foreground.png`, size: 108 * scale, span: 1440, css: BARE },
    { path: `${RES}/mipmap-${density}/ic_launcher_monochrome.png`, size: 108 * scale, span: 1440, css: WHITE },
    { path: `${RES}/drawable-${density}/ic_notification.png`, size: 24 * scale, span: 760, css: WHITE },
  ]),
];

const render = async (): Promise<void> => {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { path, size, span = 1024, css } of renderings) {
    const corner = (1024 - span) / 2;
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css ?? ''}</style>` +
        svg.replace(/viewBox="[^"]*"/, `viewBox="${corner} ${corner} ${span} ${span}"`),
    );
    await page.screenshot({ path, omitBackground: css !== undefined });
  }
  await browser.close();
};

render();
