import type { Locator } from '@playwright/test';
import { accessProblems } from '../../../dev/automation/accessProblems';
import { expect, type Phone } from '../fixtures';

/** Runs in the page: text that sticks out of the box that it is painted on or cut to. */
function spilledTexts() {
  const spills = (element: Element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    // A font's box is higher than its letters.
    const slack = text.height / range.getClientRects().length / 5;
    for (let box = element; box.parentElement; box = box.parentElement) {
      const style = getComputedStyle(box);
      const isMeant =
        /auto|scroll/.test(style.overflow) ||
        style.textOverflow === 'ellipsis' ||
        box.matches('.leaflet-pane');
      if (isMeant) {
        return false;
      }
      const isBounded =
        style.overflow !== 'visible' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const isOutside =
        Math.max(left - text.left, text.right - right) > 1 ||
        Math.max(top - text.top, text.bottom - bottom) > slack;
      if (isBounded && isOutside) {
        return true;
      }
    }
    return false;
  };
  return [...document.querySelectorAll('body :not([aria-hidden=true] *)')]
    .filter(
      element =>
        element.firstChild instanceof Text &&
        element.ariaHidden !== 'true' &&
        element.checkVisibility() &&
        spills(element),
    )
    .map(({ textContent }) => textContent);
}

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
  expect(await page.evaluate(spilledTexts), 'text is cut off').toEqual([]);
  const themes = ['light', 'dark'] as const;
  const ownLast = (await page.evaluate(isDark))
    ? themes
    : [...themes].reverse();
  for (const colorScheme of ownLast) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(twoFrames);
    expect(
      await accessProblems(page, ['color-contrast']),
      `contrast in the ${colorScheme} theme`,
    ).toEqual([]);
  }
}
