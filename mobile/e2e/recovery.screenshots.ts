import { test } from './support/fixtures';
import { openRecord } from './support/recording';

test('recovery from a rendering error', async ({ app }) => {
  await app.open();
  await app.openScreen('UnregisteredScreen');
  await app.getButton('common:recovery.restart').waitFor();
  await app.capture('recovery');
});

test('recovery with an unsaved recording', async ({ app, page }) => {
  await openRecord(app, { isOnline: false, turnLimitDeg: null });
  // The browser's video player throws without this class.
  await page.evaluate(() => delete window.AbortController);
  await app.getButton('record:handsFree.start').click();
  await app.getButton('common:actions.retry').waitFor();
  await app.capture('recovery-review');
});
