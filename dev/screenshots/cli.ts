import { mkdir } from 'node:fs/promises';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions } from '../automation/chromium';
import { openPhone } from '../automation/openPhone';
import { startPreview } from '../preview/server/startPreview';
import { madeUpRoads } from '../seed/madeUpRoads';
import { scenesOf, type Scene } from './scenes';

const FOLDER = 'docs/screenshots';
/** What the Dashboard says once the checks are in. */
const JUST_UPDATED = /^\d\d:\d\d(Updated|Bijgewerkt)$/;
const BEZEL = { widthPx: 16, radiusPx: 96, colour: '#020617', rim: '#64748B' };

/** Puts a screen in a phone's bezel, on a clear ground. */
async function framed(screen: Buffer) {
  const { widthPx, radiusPx, colour, rim } = BEZEL;
  const { width, height } = await sharp(screen).metadata();
  const [outerWidth, outerHeight] = [width + 2 * widthPx, height + 2 * widthPx];
  const glass = `x="${widthPx}" y="${widthPx}" width="${width}" height="${height}"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${outerWidth}" height="${outerHeight}">
      <rect x="1" y="1" width="${outerWidth - 2}" height="${outerHeight - 2}" rx="${radiusPx}" fill="${colour}" stroke="${rim}" stroke-width="2"/>
      <clipPath id="glass"><rect ${glass} rx="${radiusPx - widthPx}"/></clipPath>
      <image ${glass} clip-path="url(#glass)" href="data:image/png;base64,${screen.toString('base64')}"/>
    </svg>`),
  );
}

async function shoot(
  browser: Browser,
  url: string,
  { name, options, arrange }: Scene,
) {
  const phone = await openPhone(browser, url, { pixelRatio: 2, ...options });
  await phone.text(JUST_UPDATED).waitFor();
  await arrange(phone);
  const picture = await framed(await phone.screenshot());
  await picture.png({ palette: true }).toFile(`${FOLDER}/${name}.png`);
  await phone.close();
  console.log(`${FOLDER}/${name}.png`);
}

async function shootAll() {
  const { url, stop } = await startPreview();
  const { seedDemo } = await import('../seed/seedDemo');
  const { checks, logins } = await seedDemo(madeUpRoads());
  const browser = await chromium.launch(launchOptions());
  await mkdir(FOLDER, { recursive: true });
  for (const scene of scenesOf(checks, logins)) {
    await shoot(browser, url, scene);
  }
  await Promise.all([browser.close(), stop()]);
}

void shootAll();
