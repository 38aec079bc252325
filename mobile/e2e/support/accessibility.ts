import type { Page } from '@playwright/test';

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

/** Imitates the phone's font size setting, which React Native for Web lacks. */
export function scaleText(page: Page, fontScale: number) {
  return page
    .locator('[style*=Inter]:not([data-scaled]), input:not([data-scaled])')
    .evaluateAll((elements: HTMLElement[], scale) => {
      // Children come first, so that none inherits a size that is already scaled.
      for (const element of elements.reverse()) {
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
        element.dataset.scaled = 'true';
      }
    }, fontScale);
}
