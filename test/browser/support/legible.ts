import type { Locator } from '@playwright/test';
import { illegibleTexts } from '../../../dev/automation/illegibleTexts';
import { expect, type Phone } from '../fixtures';

/** Runs in the page: is anything else on top, in the middle or at an edge? */
function isCovered(element: Element) {
  const { left, top, width, height } = element.getBoundingClientRect();
  const shares = [
    [0.5, 0.5],
    [0.5, 0.05],
    [0.5, 0.95],
    [0.05, 0.5],
    [0.95, 0.5],
  ] as const;
  return shares.some(([x, y]) => {
    const onTop = document.elementFromPoint(left + x * width, top + y * height);
    return !element.contains(onTop) && !onTop?.contains(element);
  });
}

const isDark = () => matchMedia('(prefers-color-scheme: dark)').matches;

const twoFrames = () =>
  new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));

/**
 * In both themes, all text has enough contrast and fits its box, and each of
 * the `essentials` is wholly in view, without scrolling and with nothing on top.
 */
export async function expectLegible({ page }: Phone, ...essentials: Locator[]) {
  for (const essential of essentials) {
    await expect(essential).toBeInViewport({ ratio: 0.99 });
    await expect
      .poll(() => essential.evaluate(isCovered), `${essential} is covered`)
      .toBe(false);
  }
  const themes = ['light', 'dark'] as const;
  const ownLast = (await page.evaluate(isDark))
    ? themes
    : [...themes].reverse();
  for (const colorScheme of ownLast) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(twoFrames);
    expect(
      await illegibleTexts(page),
      `text in the ${colorScheme} theme`,
    ).toEqual([]);
  }
}
