import { captureAboveKeyboard } from './support/capture';
import { test, type AppDriver } from './support/fixtures';
import { getSearchField } from './support/map';
import { completeTurn } from './support/recording';
import { createEmail } from './support/server';
import { getCodeField, submitEmail } from './support/signIn';
import { COMPARTMENT_STAND_ID, createStandRecords, getRow } from './support/stands';

function getLastField({ page }: AppDriver) {
  return page.getByRole('textbox').last();
}

async function captureSheet(app: AppDriver, name: string) {
  const sheet = app.page.getByRole('dialog');
  await captureAboveKeyboard(app, name, sheet.getByRole('textbox').last());
  await sheet.getByRole('button', { name: app.t('common:actions.close') }).click();
}

test('keyboard on Sign-in', async ({ app }) => {
  await app.open({ scenario: 'firstLaunch' });
  await captureAboveKeyboard(app, 'keyboard-email', getLastField(app));
  await submitEmail(app, createEmail());
  await captureAboveKeyboard(app, 'keyboard-code', getCodeField(app));
});

test('keyboard around a recording', async ({ app }) => {
  await app.open({ seed: { settings: { phoneHeightCm: null } } });
  await app.getButton('measure:start').click();
  await captureAboveKeyboard(app, 'keyboard-first-recording', getLastField(app));
  await app.getButton('common:actions.continue').click();
  await completeTurn(app);
  await captureAboveKeyboard(app, 'keyboard-review', getLastField(app));
});

test('keyboard on Account and the maps', async ({ app }) => {
  await app.open({ tab: 'Account' });
  await getRow(app, 'account:settings.phoneHeight').click();
  await captureSheet(app, 'keyboard-phone-height');

  await app.openScreen('PointPlacement', {});
  await app.getButton('map:placement.enterCoordinates').click();
  await captureSheet(app, 'keyboard-coordinates');
  await captureAboveKeyboard(app, 'keyboard-placement', getSearchField(app));

  await app.openTab('Map');
  await captureAboveKeyboard(app, 'keyboard-map', getSearchField(app));
});

test('keyboard on a measurement and its point', async ({ app, page }) => {
  const { points, measurements } = await app.open({ scenario: 'history' });
  const params = { measurementId: measurements[0].id };
  await app.openScreen('Result', params);
  await captureAboveKeyboard(app, 'keyboard-result', getLastField(app));

  await app.openScreen('Height', params);
  await app.getButton('height:save').waitFor();
  await captureAboveKeyboard(app, 'keyboard-height', getLastField(app));

  await app.openScreen('CountedTrees', params);
  await page.getByRole('button', { name: / cm$/ }).click();
  await captureSheet(app, 'keyboard-diameter');

  await app.openScreen('PointDetail', { pointId: points[0].id });
  await app.getButton('point:editor.title').click();
  await captureSheet(app, 'keyboard-point');
});

test('keyboard on a sale', async ({ app }) => {
  const params = { standId: COMPARTMENT_STAND_ID };
  await app.open({ seed: createStandRecords(3), screen: { name: 'SaleEstimate', params } });
  await getRow(app, 'sale:logShare.fromTaper').click();
  await captureSheet(app, 'keyboard-log-share');

  await getRow(app, 'sale:offers.add').click();
  await app.getButton('common:actions.save').click();
  await captureAboveKeyboard(app, 'keyboard-offer', getLastField(app));

  await app.openScreen('StandEditor', {});
  await app.getText('stand:editor.points').waitFor();
  await captureAboveKeyboard(app, 'keyboard-group', getLastField(app));
});
