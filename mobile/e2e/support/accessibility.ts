import type { Page } from '@playwright/test';

import { getContrast, MIN_TEXT_CONTRAST, type Rgb } from '@/testing/contrast';

import { TEXT_SELECTOR } from './textLayout';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link], [role=switch]';

/** Describes each control on the top screen that has no label or too small a touch target. */
export function listInaccessibleControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap((control) => {
        const { offsetWidth: width, offsetHeight: height } = control as HTMLElement;
        // A compartment's number only marks its polygon, which is the touch target.
        if (!width || control.closest('[aria-hidden=true], [data-testid=map]')) return [];
        const label = control.ariaLabel ?? control.textContent;
        return label && Math.min(width, height) >= minSize ? [] : `"${label}" ${width}×${height}`;
      }),
    MIN_TARGET_SIZE,
  );
}

/** Runs in the page. Blends translucent backgrounds, and leaves out disabled controls. */
function readTextColors(elements: HTMLElement[]) {
  function blendColors(cssColor: string, background: Rgb): Rgb {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    return [red, green, blue].map(
      (value, index) => alpha * value + (1 - alpha) * background[index],
    );
  }

  function getBackground(element: HTMLElement | null): Rgb {
    if (!element) return [255, 255, 255];
    return blendColors(
      getComputedStyle(element).backgroundColor,
      getBackground(element.parentElement),
    );
  }

  return elements
    .filter((element) => element.offsetWidth && !element.closest('[aria-disabled=true]'))
    .map((element) => {
      const background = getBackground(element);
      const foreground = blendColors(getComputedStyle(element).color, background);
      return { text: element.textContent, colorPair: [foreground, background] };
    });
}

/** Lists each text on the top screen whose contrast with its background colour is too low. */
export async function listLowContrastTexts(page: Page) {
  const texts = await page.locator(TEXT_SELECTOR).evaluateAll(readTextColors);
  return texts
    .filter(({ colorPair }) => getContrast(colorPair) < MIN_TEXT_CONTRAST)
    .map(({ text }) => `low contrast: "${text}"`);
}
