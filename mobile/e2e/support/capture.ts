import { test } from '@playwright/test';
import path from 'node:path';

import { SCREENSHOT_DIRECTORY, type AppDriver } from './AppDriver';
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

/** Shares a report and saves it as screenshots/<project>/<name>.pdf. */
export async function capturePdf(app: AppDriver, name: string, buttonKey?: string) {
  const report = await openReport(app, buttonKey);
  await report.pdf({
    path: path.join(SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.pdf`),
    preferCSSPageSize: true,
  });
  await report.close();
}
