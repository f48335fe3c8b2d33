import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { LIGHT_COLORS } from '../../apps/mobile/src/ui/tokens';
import { findChromium } from './find-chromium';

const APP_DIRECTORY = new URL('../../apps/mobile/', import.meta.url);

/** A paw with a medical cross cut out of its pad, centered on the origin of a 100-unit square. */
const PAW_SVG = `
  <ellipse rx="9" ry="12.5" transform="translate(-36 -7) rotate(-26)" />
  <ellipse rx="10" ry="14" transform="translate(-14 -30) rotate(-9)" />
  <ellipse rx="10" ry="14" transform="translate(14 -30) rotate(9)" />
  <ellipse rx="9" ry="12.5" transform="translate(36 -7) rotate(26)" />
  <path fill-rule="evenodd" d="M0-9C12-9 16 1 22 8S33 18 33 28 25 43 17 43 7 40 0 40-9 43-17 43
    -33 38-33 28-28 15-22 8-12-9 0-9Z
    M-4 8a4 4 0 0 1 8 0v6h6a4 4 0 0 1 0 8H4v6a4 4 0 0 1-8 0v-6h-6a4 4 0 0 1 0-8h6Z" />`;

/** An icon without `cornerRadius` has a transparent background. */
const ICONS = [
  { name: 'assets/icon', size: 1024, scale: 0.66, cornerRadius: 0 },
  { name: 'assets/adaptive-icon', size: 1024, scale: 0.46 },
  { name: 'assets/splash-icon', size: 512, scale: 0.62, cornerRadius: 50 },
  { name: 'assets/notification-icon', size: 96, scale: 0.95 },
  { name: 'assets/favicon', size: 96, scale: 0.78, cornerRadius: 22 },
  { name: 'public/icons/icon-192', size: 192, scale: 0.66, cornerRadius: 22 },
  { name: 'public/icons/icon-512', size: 512, scale: 0.66, cornerRadius: 22 },
  { name: 'public/icons/maskable', size: 512, scale: 0.56, cornerRadius: 0 },
  { name: 'public/icons/apple-touch-icon', size: 180, scale: 0.66, cornerRadius: 0 },
  { name: 'public/icons/badge', size: 96, scale: 0.95 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, scale, cornerRadius } of ICONS) {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${LIGHT_COLORS.primary}" />`;
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${background}<g fill="white" transform="translate(50 50) scale(${scale})">${PAW_SVG}</g></svg>`);
  const path = fileURLToPath(new URL(`${name}.png`, APP_DIRECTORY));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
