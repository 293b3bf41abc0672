/** Renders every app icon from frontend/assets/mark.svg. The output is committed. */
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { FRONTEND_DIRECTORY } from './expoCli.js';

const { gradients, palette } = createRequire(import.meta.url)('../frontend/styles/palette.js');

/**
 * `markSize` and `cornerRadius` are percentages of `size`. Without `cornerRadius` the background is transparent.
 * Android masks adaptive icons to the central 61%, and browsers mask maskable icons to the central 80%.
 */
const ICONS = {
  'assets/icon.png': { size: 1024, markSize: 66, cornerRadius: 0 },
  'assets/adaptive-icon-background.png': { size: 432, markSize: 0, cornerRadius: 0 },
  'assets/adaptive-icon-foreground.png': { size: 1024, markSize: 44 },
  'assets/adaptive-icon-monochrome.png': { size: 1024, markSize: 44, isMonochrome: true },
  'assets/splash-icon.png': { size: 1024, markSize: 100 },
  'assets/notification-icon.png': { size: 96, markSize: 88, isMonochrome: true },
  'public/icons/favicon.png': { size: 64, markSize: 78, cornerRadius: 22 },
  'public/icons/apple-touch-icon.png': { size: 180, markSize: 66, cornerRadius: 0 },
  'public/icons/icon-192.png': { size: 192, markSize: 66, cornerRadius: 22 },
  'public/icons/icon-512.png': { size: 512, markSize: 66, cornerRadius: 22 },
  'public/icons/maskable-512.png': { size: 512, markSize: 56, cornerRadius: 0 },
  'public/icons/badge.png': { size: 96, markSize: 88, isMonochrome: true },
};

function buildIconSvg(markSvg, { markSize, cornerRadius, isMonochrome }) {
  const [topColor, bottomColor] = gradients.hero;
  const inset = (100 - markSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    ${isMonochrome ? `<style>#ring { stroke: ${palette.white} } #sun { fill: ${palette.white} }</style>` : ''}
    ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`}
    <g transform="translate(${inset} ${inset}) scale(${markSize / 100})">${markSize > 0 ? markSvg : ''}</g>
  </svg>`;
}

const markSvg = await readFile(path.join(FRONTEND_DIRECTORY, 'assets/mark.svg'), 'utf8');
for (const [filePath, icon] of Object.entries(ICONS)) {
  const renderer = new Resvg(buildIconSvg(markSvg, icon), {
    fitTo: { mode: 'width', value: icon.size },
    font: { loadSystemFonts: false },
  });
  await writeFile(path.join(FRONTEND_DIRECTORY, filePath), renderer.render().asPng());
}
