import { test } from './support/fixtures';

test('recovery from a rendering error', async ({ app }) => {
  await app.open();
  await app.openScreen('UnregisteredScreen');
  await app.getButton('common:recovery.restart').waitFor();
  await app.capture('recovery');
});
