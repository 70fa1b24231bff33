// Draws the app's icons: the sun and the moon over an open book. Run with `npm run icons`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { launchBrowser } from '../e2e/support/browser';

const GREEN = '#00704e';
const COLOURED = { book: '#fbfbf9', sun: '#ffc857', moon: '#cdeee0' };
const PLAIN = { book: '#fff', sun: '#fff', moon: '#fff' };
const SIZE = 1024;
// Android shows only the middle of an adaptive icon, in a shape of the launcher's choice.
const ADAPTIVE_SCALE = 0.62;

const PAGE = 'M498 700C410 622 290 604 170 626V730C290 710 410 728 498 804Z';
const SUN = { x: 356, y: 548, radius: 128 };

function emblem({ book, sun, moon }: typeof COLOURED, scale = 1) {
  const rays = [-72, -36, 0, 36, 72].map(
    (angle) => `<path d="M0 -182V-232" transform="rotate(${angle})"/>`
  );
  return `
    <mask id="sky"><path fill="#fff" d="M0 0H512V666C416 580 290 562 160 584H0Z"/></mask>
    <mask id="crescent">
      <circle cx="730" cy="396" r="128" fill="#fff"/><circle cx="796" cy="346" r="108"/>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -542)">
      <circle cx="${SUN.x}" cy="${SUN.y}" r="${SUN.radius}" fill="${sun}" mask="url(#sky)"/>
      <g transform="translate(${SUN.x} ${SUN.y})" stroke="${sun}" stroke-width="34" stroke-linecap="round">
        ${rays.join('')}
      </g>
      <circle cx="730" cy="396" r="128" fill="${moon}" mask="url(#crescent)"/>
      <g fill="${book}" stroke="${book}" stroke-width="12" stroke-linejoin="round">
        <path d="${PAGE}"/><path d="${PAGE}" transform="matrix(-1 0 0 1 ${SIZE} 0)"/>
      </g>
    </g>`;
}

const ground = (corner = 0) =>
  `<rect width="${SIZE}" height="${SIZE}" rx="${corner}" fill="${GREEN}"/>`;
const svg = (content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}">${content}</svg>`;
const inApp = (file: string) => path.join(__dirname, '..', file);

async function main() {
  const favicon = svg(ground(228) + emblem(COLOURED, 1.15));
  writeFileSync(inApp('public/icon.svg'), `${favicon.replace(/\n\s*/g, '')}\n`);

  const browser = await launchBrowser('', { viewport: { width: SIZE, height: SIZE } });
  const [page] = browser.pages();
  const pictures = {
    icon: ground() + emblem(COLOURED),
    'icon-foreground': emblem(COLOURED, ADAPTIVE_SCALE),
    'icon-monochrome': emblem(PLAIN, ADAPTIVE_SCALE),
  };
  for (const [name, content] of Object.entries(pictures)) {
    await page.setContent(`<body style="margin: 0">${svg(content)}</body>`);
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({ path: inApp(`assets/${name}.png`), omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void main();
