import path from 'node:path';
import sharp from 'sharp';

const MARK = path.join(__dirname, 'mark.svg');
const NAVY = '#1E3A8A';

/** The mark, centred on a clear square of which it spans `share`. */
async function markOnClear(sidePx: number, share: number) {
  const margin = Math.round((sidePx * (1 - share)) / 2);
  return sharp(MARK)
    .resize(sidePx - 2 * margin)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: 'transparent',
    })
    .png()
    .toBuffer();
}

/** The stores round the corners themselves, and Apple refuses transparency. */
export const squareIcon = async (sidePx: number) =>
  sharp(await markOnClear(sidePx, 0.82))
    .flatten({ background: NAVY })
    .toBuffer();

export async function roundIcon(sidePx: number) {
  const disc = `<svg width="${sidePx}" height="${sidePx}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return sharp(await squareIcon(sidePx))
    .composite([{ input: Buffer.from(disc), blend: 'dest-in' }])
    .toBuffer();
}

/** Launchers may crop all but the middle 66 of its 108 units. */
export const adaptiveLayer = (sidePx: number) => markOnClear(sidePx, 58 / 108);

export const bareMark = (sidePx: number) => markOnClear(sidePx, 1);

export const whiteSilhouette = async (sidePx: number) =>
  sharp(await bareMark(sidePx))
    .linear(0, 255)
    .toBuffer();
