// `npx tsx dev/drawIcons.ts` redraws the icons and the splash image in app/assets and app/public/icons.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../test/support/chromium';

const ACCENT = '#2447B8';
const PAGE = '#FAF8F4';
const AMBER = '#F2BE62';
const GREEN = '#7FD6A0';

// All shapes are centred on the origin of a 200-unit square.
const CARD = 'x="-60" y="-46" width="120" height="92" rx="14"';
/** The centre of a card's bottom left corner. */
const FAN_PIVOT = '-46 32';
const SQUARE = 'x="-100" y="-100" width="200" height="200"';

function drawLetters(color: string) {
  return `<g fill="none" stroke="${color}" stroke-width="8.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-39 23 L-21 -24 L-3 23 M-32 8 H-10 M39 -5 V23" /><circle cx="25" cy="9" r="14" />
  </g>`;
}

function drawCards(scale: number) {
  return `<g transform="scale(${scale}) translate(7 13)">
    <rect ${CARD} transform="rotate(-17 ${FAN_PIVOT})" fill="${AMBER}" />
    <rect ${CARD} transform="rotate(-8.5 ${FAN_PIVOT})" fill="${GREEN}" />
    <rect ${CARD} fill="${PAGE}" />${drawLetters(ACCENT)}
  </g>`;
}

/** Android uses only the alpha channel of a themed icon or a notification icon. */
function drawSilhouette(scale: number) {
  return `<mask id="silhouette"><g transform="scale(${scale}) translate(7 13)" fill="white">
    <rect ${CARD} transform="rotate(-17 ${FAN_PIVOT})" />
    <rect ${CARD} stroke="black" stroke-width="9" paint-order="stroke" />${drawLetters('black')}
  </g></mask><rect ${SQUARE} fill="white" mask="url(#silhouette)" />`;
}

function drawTile({ cornerRadius = 0, scale = 1 } = {}) {
  return `<rect ${SQUARE} rx="${cornerRadius}" fill="${ACCENT}" />${drawCards(scale)}`;
}

const roundedTile = drawTile({ cornerRadius: 44 });

// Launchers may crop an adaptive icon to a circle of 61% of its width, and a maskable one to 80%.
const images = [
  { path: 'assets/icon.png', size: 1024, shapes: drawTile() },
  { path: 'assets/adaptiveIcon.png', size: 1024, shapes: drawCards(0.66) },
  { path: 'assets/monochromeIcon.png', size: 1024, shapes: drawSilhouette(0.66) },
  { path: 'assets/notificationIcon.png', size: 96, shapes: drawSilhouette(1.28) },
  { path: 'assets/splash.png', size: 1024, shapes: roundedTile },
  { path: 'public/icons/icon192.png', size: 192, shapes: roundedTile },
  { path: 'public/icons/icon512.png', size: 512, shapes: roundedTile },
  { path: 'public/icons/maskable512.png', size: 512, shapes: drawTile({ scale: 0.88 }) },
  { path: 'public/icons/appleTouchIcon.png', size: 180, shapes: drawTile() },
];

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { path, size, shapes } of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<svg viewBox="-100 -100 200 200" style="position: fixed; inset: 0">${shapes}</svg>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`../app/${path}`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
