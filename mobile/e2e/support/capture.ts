import { expect, test, type Locator } from '@playwright/test';
import path from 'node:path';

import { SCREENSHOT_DIRECTORY, type AppDriver } from './AppDriver';
import { getPhone } from './phone';
import { openReport } from './stands';

/** Captures the screen once the text of `key` is in view. */
export async function captureWithText(app: AppDriver, name: string, key: string) {
  await app.getText(key).last().scrollIntoViewIfNeeded();
  await app.capture(name);
}

/** Captures the top screen from its start to its end, as `name`, `name-2`, `name-3` … */
export async function captureScrolled(app: AppDriver, name: string) {
  await app.capture(name);
  for (let pageNumber = 2; ; pageNumber++) {
    const hasMoved = await app.page.getByRole('main').evaluate((main) => {
      const list = [...main.querySelectorAll('div')].find(
        (element) => getComputedStyle(element).overflowY === 'auto',
      );
      const previousOffset = list.scrollTop;
      list.scrollTop += list.clientHeight - 40;
      return list.scrollTop > previousOffset;
    });
    if (!hasMoved) return;
    await app.capture(`${name}-${pageNumber}`);
  }
}

/** Captures the area that the keyboard leaves, and checks that `field` fits in it. */
export async function captureAboveKeyboard(app: AppDriver, name: string, field: Locator) {
  const { insets, keyboardHeight } = getPhone();
  const { width, height } = app.page.viewportSize();
  await field.focus();
  // The bottom inset stays in the picture. On a phone it lies under the keyboard.
  await app.page.setViewportSize({ width, height: height - keyboardHeight + insets.bottom });
  await field.evaluate((input) => input.scrollIntoView({ block: 'center' }));
  await app.capture(name);
  await expect.soft(field, `field of ${name}`).toBeInViewport({ ratio: 0.99 });
  await app.page.setViewportSize({ width, height });
}

/** Shares a report and saves it as screenshots/<project>/<name>.pdf. */
export async function capturePdf(app: AppDriver, name: string, buttonKey?: string) {
  const report = await openReport(app, buttonKey);
  await report.pdf({
    path: path.join(SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.pdf`),
    preferCSSPageSize: true,
  });
  await report.close();
}
