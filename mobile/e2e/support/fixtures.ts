import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { AppDriver, expect };

/** Provides a driver, and fails the test when the app throws an uncaught error. */
async function provideDriver(page: Page, locale = '', runTest: (app: AppDriver) => Promise<void>) {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  await runTest(new AppDriver(page, locale.startsWith('fi') ? 'fi' : 'en'));
  expect(errors.map((error) => error.stack ?? error.message)).toEqual([]);
}

/** `app` is one phone, and `secondApp` another with storage of its own. */
export const test = baseTest.extend<{ app: AppDriver; secondApp: AppDriver }>({
  app: ({ page, locale }, runTest) => provideDriver(page, locale, runTest),
  secondApp: async ({ browser, locale }, runTest) => {
    const context = await browser.newContext();
    await provideDriver(await context.newPage(), locale, runTest);
    await context.close();
  },
});
