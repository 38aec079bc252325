import { createSampleMeasurement, createSamplePriceSet } from '@/dev/scenarios/sampleRecords';
import { buildStand } from '@/testing/builders';

import { captureWithText } from './support/capture';
import { test, type AppDriver } from './support/fixtures';
import { createEmail } from './support/server';
import { createOffer, createStandRecords } from './support/stands';

const POINT_NAME = 'Isovanhempien istuttama männikkö Kuusamonjärventien varrella';
const GROUP_NAME = 'Pohjoisrinteen uudistuskypsät männiköt ja rantakuusikot 2027';
const BUYER_NAME = 'Metsänhoitoyhdistys Keski-Suomen puunhankintapalvelut Oy';
const MARKER_NOTE = 'Oranssi paalu ison siirtolohkareen pohjoispuolella, ojan takana';

/** Opens the app with names near their length limit, and areas that give eight-digit sums. */
async function openWithLongContent(app: AppDriver) {
  const { points, measurements } = createStandRecords(3);
  Object.assign(points[0], { name: POINT_NAME, markerNote: MARKER_NOTE });
  measurements[0].areaHa = 999.99;
  const failed = createSampleMeasurement(points[0], { status: 'failed', errorCode: 'too_dark' });
  const stand = buildStand({
    name: GROUP_NAME,
    areaHa: 999.99,
    fellingMethod: 'final_felling',
    pointIds: points.map(({ id }) => id),
  });
  app.longUserTexts = [POINT_NAME, GROUP_NAME, BUYER_NAME];
  await app.open({
    seed: {
      points,
      measurements: [...measurements, failed],
      stands: [stand],
      offers: [{ ...createOffer(BUYER_NAME, [64, 67, 52, 20, 21, 20]), standId: stand.id }],
      prices: [createSamplePriceSet({ region: 'MPKH02' })],
    },
  });
  return { pointId: points[0].id, measurementId: measurements[0].id, standId: stand.id };
}

test('long point name', async ({ app }) => {
  const { pointId, measurementId } = await openWithLongContent(app);
  await app.page.getByText(POINT_NAME).scrollIntoViewIfNeeded();
  await app.capture('long-measure');
  await app.openTab('History', { pointId });
  await captureWithText(app, 'long-history', 'common:statuses.done');
  await app.openScreen('Result', { measurementId });
  await captureWithText(app, 'long-result', 'result:area.label');
  await app.openScreen('Compare', { measurementId });
  await captureWithText(app, 'long-compare', 'compare:yourMeasurement');
  await app.openScreen('FindPoint', { pointId });
  await captureWithText(app, 'long-find-point', 'point:marker.label');
  await app.openScreen('PointDetail', { pointId });
  await app.getButton('point:deletion.action').click();
  await app.capture('long-point-deletion');
});

test('long group and buyer names with large sums', async ({ app }) => {
  const { standId } = await openWithLongContent(app);
  await app.openScreen('StandList');
  await captureWithText(app, 'long-stands', 'stand:editor.newTitle');
  await app.openScreen('StandEstimate', { standId });
  await captureWithText(app, 'long-stand', 'stand:meanVolume');
  await app.openScreen('SaleEstimate', { standId });
  await captureWithText(app, 'long-sale', 'sale:value.name');
  await captureWithText(app, 'long-sale-offer', 'sale:offers.versusMarket');
  await captureWithText(app, 'long-sale-removal', 'sale:removal.total');
});

test('long e-mail address', async ({ app }) => {
  const email = `marja-liisa.hamalainen-koskenkorva.${createEmail()}`;
  app.longUserTexts = [email];
  await app.open({ account: { email, isPro: true }, tab: 'Account' });
  await captureWithText(app, 'long-account', 'account:sync.titles.upToDate');
});
