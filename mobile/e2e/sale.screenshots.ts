import { createSamplePriceSet, getTimestampDaysAgo } from '@/dev/scenarios/sampleRecords';
import { getCompartmentStandId } from '@/domain/stand/standId';

import { capturePdf, captureScrolled, captureWithText } from './support/capture';
import { test } from './support/fixtures';
import { SMALL_PROPERTY_ID } from './support/map';
import { getScreenText } from './support/result';
import {
  COMPARTMENT_STAND_ID,
  createOffer,
  createStandRecords,
  fetchCompartments,
  getRow,
} from './support/stands';

const OFFERS = [
  createOffer('Jämsän Saha', [84, 87, 62, 24.5, 25, 24]),
  createOffer('Keski-Suomen Sellu', [74, 79, 58, 28, 28.5, 27]),
  createOffer('Puukauppa Virtanen', [82, 85, undefined, 25, 26, 25]),
];

function openSale(app, seed, { standId = COMPARTMENT_STAND_ID, isOnline = true } = {}) {
  return app.open({
    seed,
    controls: { isOnline },
    screen: { name: 'SaleEstimate', params: { standId } },
  });
}

const waitForPrices = (app) => getScreenText(app, ', Keski-Suomi, ').first().waitFor();

test('species question', async ({ app, page }) => {
  await openSale(app, createStandRecords(3, { isConfirmed: false }));
  await page.getByRole('main').locator('img').first().waitFor();
  await app.capture('sale-species');
});

test('sale estimate with offers', async ({ app, page }) => {
  await openSale(app, { ...createStandRecords(6), offers: OFFERS });
  await waitForPrices(app);
  await captureScrolled(app, 'sale');

  await getRow(app, 'sale:logShare.fromTaper').click();
  await app.capture('sale-log-share');
  await page.getByRole('textbox').first().fill('60');
  await app.getButton('common:actions.save').click();

  await app.getButton('common:actions.share').click();
  await app.capture('sale-share');
  await capturePdf(app, 'report-sale', 'report:share.offersPdf');

  await page.getByRole('radio', { name: app.t('sale:shortMethods.first_thinning') }).click();
  await captureWithText(app, 'sale-log-share-reset', 'sale:logShare.resetTitle');
  await app.getButton('sale:logShare.reset').click();
  await getRow(app, 'sale:thinning.title').click();
  await app.capture('sale-thinning');
});

test('offer editor', async ({ app, page }) => {
  await openSale(app, { ...createStandRecords(6), offers: OFFERS });
  await waitForPrices(app);
  await page.getByRole('button', { name: OFFERS[0].buyerName }).click();
  await getScreenText(app, app.t('sale:offers.versusMarket')).waitFor();
  await app.capture('offer');
  await app.getButton('sale:editor.delete').click();
  await app.capture('offer-delete');
  await app.getButton('common:actions.cancel').click();
  await app.getButton('common:actions.back').click();

  await getRow(app, 'sale:offers.add').click();
  await page.getByRole('textbox', { name: app.t('sale:products.pineLog') }).fill('82,50');
  await app.capture('offer-missing-prices');
  await page.getByRole('textbox', { name: app.t('sale:products.spruceLog') }).fill('8250');
  await app.getButton('common:actions.save').click();
  await page.getByRole('alert').nth(1).scrollIntoViewIfNeeded();
  await app.capture('offer-errors');
});

test('felling restriction', async ({ app }) => {
  const compartments = await fetchCompartments(SMALL_PROPERTY_ID);
  const compartment = compartments.find(({ hasFellingRestriction }) => hasFellingRestriction);
  const point = { ...compartment.labelPosition, compartmentId: compartment.id };
  await openSale(app, createStandRecords(2, { point }), {
    standId: getCompartmentStandId(compartment),
  });
  await waitForPrices(app);
  await app.capture('sale-restriction');
});

test('no area, no prices and an edit made offline', async ({ app }) => {
  const {
    points,
    measurements: [measurement],
  } = createStandRecords(1);
  const measurements = [{ ...measurement, correctedResult: undefined }];
  await openSale(
    app,
    { points, measurements, prices: [] },
    { standId: `measurement:${measurement.id}`, isOnline: false },
  );
  await app.getButton('stand:area.enter').waitFor();
  await app.capture('sale-offline');
  await capturePdf(app, 'report-sale-offline');
  await app.getButton('stand:area.enter').click();
  await app.capture('sale-area');
});

test('old prices with one missing', async ({ app }) => {
  const {
    points,
    measurements: [measurement],
  } = createStandRecords(1);
  const priceSet = createSamplePriceSet({ date: getTimestampDaysAgo(40).slice(0, 10) });
  Object.values(priceSet.fellingPrices).forEach((prices) => prices.shift());
  await openSale(
    app,
    { points, measurements: [{ ...measurement, areaHa: 4.2 }], prices: [priceSet] },
    { standId: `measurement:${measurement.id}`, isOnline: false },
  );
  await app.page.getByRole('radio', { name: app.t('sale:shortMethods.final_felling') }).click();
  await app.getText('sale:prices.missingTitle').waitFor();
  await captureScrolled(app, 'sale-missing-price');
});

test('result report', async ({ app }) => {
  const {
    points,
    measurements: [measurement],
  } = createStandRecords(1);
  await openSale(app, { points, measurements: [{ ...measurement, areaHa: 2.2 }] });
  await waitForPrices(app);
  await app.openScreen('Result', { measurementId: measurement.id });
  await getRow(app, 'result:links.saleHint').waitFor();
  await app.getButton('common:actions.share').click();
  await app.capture('result-share');
  await capturePdf(app, 'report-result', 'report:share.pdfHint');
});
