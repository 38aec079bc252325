import { createSamplePoint } from '@/dev/scenarios/sampleRecords';

import { captureWithText } from './support/capture';
import { test } from './support/fixtures';
import { markTarget, openHeight } from './support/height';

test('Point', async ({ app }) => {
  const { points } = await app.open({ scenario: 'history' });
  await app.openScreen('PointDetail', { pointId: points[1].id });
  await app.page.getByRole('main').locator('img').waitFor();
  await app.capture('point-one-result');
  await app.openScreen('PointDetail', { pointId: points[0].id });
  await app.page
    .getByRole('img', { name: /m³\/ha/ })
    .first()
    .waitFor();
  await app.capture('point-trend');
  await captureWithText(app, 'point-links', 'point:showOnMap');
  await app.setControls({ position: { lat: points[0].lat + 0.02, lon: points[0].lon } });
  await app.getButton('point:measureAgain').click();
  await app.page.getByRole('alertdialog').waitFor();
  await app.capture('point-too-far');
  await app.getButton('common:actions.cancel').click();
  await app.getButton('point:editor.title').click();
  await app.capture('point-editor');
  await app.getButton('common:actions.close').click();
  await app.getButton('point:deletion.action').scrollIntoViewIfNeeded();
  await app.capture('point-measurements');
  await app.getButton('point:deletion.action').click();
  await app.capture('point-deletion');
  await app.getButton('common:actions.delete').click();
  await app.getText('point:deletion.done').waitFor();
  await app.openScreen('PointDetail', { pointId: points[0].id });
  await app.capture('point-deleted');
});

test('point without measurements, on a phone without a compass', async ({ app, page }) => {
  const point = createSamplePoint({ northM: 30 });
  const params = { pointId: point.id };
  await app.open({ seed: { points: [point] }, controls: { hasCompass: false } });
  await app.openTab('History', params);
  await captureWithText(app, 'history-empty-point', 'history:empty.pointTitle');
  await app.openScreen('FindPoint', params);
  await captureWithText(app, 'find-point-no-compass', 'point:find.noCompass');
  await app.openScreen('PointDetail', params);
  await captureWithText(app, 'point-no-results', 'point:noTrend.title');
  await app.getButton('point:editor.title').click();
  await page.getByRole('textbox').first().clear();
  await app.getButton('common:actions.save').click();
  await captureWithText(app, 'point-editor-error', 'point:editor.emptyName');
});

test('Find this point', async ({ app }) => {
  const { points } = await app.open({
    scenario: 'history',
    controls: { locationPermission: 'denied' },
  });
  const { id: pointId, lat, lon } = points[0];
  await app.openScreen('FindPoint', { pointId });
  const permissionRow = app.page.getByRole('button', {
    name: app.t('measure:location.denied.title'),
  });
  await permissionRow.waitFor();
  await app.page.getByRole('main').locator('img').first().waitFor();
  await app.capture('find-point-location-denied');
  await permissionRow.click();
  await app.getText('point:find.followArrow').waitFor();
  await app.capture('find-point');
  await app.setControls({ position: { lat: lat - 0.01, lon: lon + 0.02 } });
  await app.capture('find-point-far');
  await app.setControls({ position: { lat: lat + 0.00003, lon } });
  await app.capture('find-point-arrived');
  await captureWithText(app, 'find-point-panorama', 'point:find.viewHint');
});

test('Height', async ({ app }) => {
  await openHeight(app);
  await app.getButton('height:save').waitFor();
  await app.capture('height');
  await app.page.getByRole('textbox').fill('215');
  await app.getButton('height:save').click();
  await app.capture('height-invalid');

  await app.page.getByRole('radio', { name: app.t('height:methods.sighted') }).click();
  await app.page.getByRole('textbox').fill('20');
  await app.capture('height-tree');
  await app.page.getByRole('button', { name: /\d cm/ }).click();
  await app.capture('height-tree-list');
  await app.getButton('common:actions.close').click();

  await app.getButton('height:aim').click();
  await markTarget(app, 'base', -4);
  await app.capture('height-aiming');
  await markTarget(app, 'top', 66);
  await app.capture('height-too-close');
  await app.getButton('height:aimAgain').click();
  await markTarget(app, 'base', -4);
  await markTarget(app, 'top', 45);
  await app.capture('height-measured');
});
