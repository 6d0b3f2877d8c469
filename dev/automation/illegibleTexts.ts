import type { Page } from '@playwright/test';

type Colour = [red: number, green: number, blue: number];

/** WCAG AA, where large means 24 px, or 18.66 px in bold. */
const LEAST_CONTRAST = { small: 4.5, large: 3 };
const IN_USE =
  'body :not([aria-hidden=true], [aria-hidden=true] *, [aria-disabled=true] *, .leaflet-container *)';

/** Runs in the page: each text, and the boxes around it from the inside out. */
const readTexts = (elements: Element[]) =>
  elements
    .filter(
      element =>
        element.firstChild instanceof Text && element.checkVisibility(),
    )
    .map(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const boxes = [];
      for (let box = element; box.parentElement; box = box.parentElement) {
        const { backgroundColor, overflow, textOverflow } =
          getComputedStyle(box);
        const rect: DOMRect = box.getBoundingClientRect().toJSON();
        boxes.push({ backgroundColor, overflow, textOverflow, rect });
      }
      const { color, fontSize, fontWeight } = getComputedStyle(element);
      return {
        words: element.textContent,
        rect: range.getBoundingClientRect().toJSON() as DOMRect,
        color,
        sizePx: parseFloat(fontSize),
        isBold: Number(fontWeight) >= 700,
        boxes,
      };
    });

type ShownText = ReturnType<typeof readTexts>[number];

function paintOver(beneath: Colour, css: string): Colour {
  const [red = 0, green = 0, blue = 0, alpha = 1] =
    css.match(/[\d.]+/g)?.map(Number) ?? [];
  const mix = (top: number, under: number) => alpha * top + (1 - alpha) * under;
  return [mix(red, beneath[0]), mix(green, beneath[1]), mix(blue, beneath[2])];
}

function luminance([red, green, blue]: Colour): number {
  const linear = (byte: number) =>
    byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
}

function isFaint({ color, sizePx, isBold, boxes }: ShownText): boolean {
  const ground = boxes
    .map(({ backgroundColor }) => backgroundColor)
    .reduceRight(paintOver, [255, 255, 255]);
  const levels = [ground, paintOver(ground, color)].map(luminance);
  const isLarge = sizePx >= (isBold ? 18.66 : 24);
  return (
    (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05) <
    LEAST_CONTRAST[isLarge ? 'large' : 'small']
  );
}

/** Scrolling and an ellipsis are meant; sticking out of a painted or cutting box is not. */
function spills({ rect: text, sizePx, boxes }: ShownText): boolean {
  // A font's box is higher than its letters.
  const slackPx = sizePx / 4;
  for (const { backgroundColor, overflow, textOverflow, rect } of boxes) {
    if (/auto|scroll/.test(overflow) || textOverflow === 'ellipsis') {
      return false;
    }
    const isOutside =
      Math.max(rect.left - text.left, text.right - rect.right) > 1 ||
      Math.max(rect.top - text.top, text.bottom - rect.bottom) > slackPx;
    if (
      isOutside &&
      (overflow !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)')
    ) {
      return true;
    }
  }
  return false;
}

/**
 * Text that is too faint or cut off. Axe judges neither white on white, nor any
 * text that lies over another screen, as every warning does.
 */
export async function illegibleTexts(page: Page): Promise<string[]> {
  const texts = await page.locator(IN_USE).evaluateAll(readTexts);
  return [
    ...texts.filter(isFaint).map(({ words }) => `too faint: ${words}`),
    ...texts.filter(spills).map(({ words }) => `cut off: ${words}`),
  ];
}
