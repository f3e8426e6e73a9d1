// Redraws mobile/assets: a countdown ring around a Spark.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { root } from './cached.mjs';
import { findChromium } from './chromium.mjs';

const MARK = `
  <g fill="none" stroke="#fff" stroke-width="6.5" stroke-linecap="round">
    <circle r="30" stroke-opacity="0.3" />
    <circle r="30" pathLength="100" stroke-dasharray="75 100" transform="rotate(-90)" />
  </g>
  <path d="M0-19Q3-3 19 0Q3 3 0 19Q-3 3-19 0Q-3-3 0-19Z" fill="#FFD700" />`;

const ground = radius => `
  <linearGradient id="sky" x2="1" y2="1">
    <stop stop-color="#1DA1F2" /><stop offset="1" stop-color="#0B5FA0" />
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#sky)" />`;

const PICTURES = [
  { name: 'icon', size: 1024, body: ground(0) + MARK, opaque: true },
  { name: 'favicon', size: 64, body: ground(22) + MARK },
  // Android shows only the middle two thirds of an adaptive icon.
  { name: 'mark', size: 1024, body: `<g transform="scale(0.7)">${MARK}</g>` },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, body, opaque } of PICTURES) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="-50 -50 100 100" display="block">${body}</svg>`
  );
  await page.screenshot({
    path: join(root, `mobile/assets/${name}.png`),
    omitBackground: !opaque,
  });
}
await browser.close();
