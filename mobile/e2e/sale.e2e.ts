import { expect, test, type AppDriver } from './support/fixtures';
import { getFigure, getScreenText, openLatestResult } from './support/result';
import {
  COMPARTMENT_STAND_ID,
  createStandRecords,
  fetchCompartments,
  getRow,
  openReport,
} from './support/stands';

const PRICE_LABELS = [
  'Pine logs',
  'Spruce logs',
  'Birch logs',
  'Pine pulp',
  'Spruce pulp',
  'Birch pulp',
];

async function enterOffer(
  app: AppDriver,
  buyerName: string,
  prices: { log: string; pulp: string },
) {
  await getRow(app, 'sale:offers.add').click();
  await app.page.getByRole('textbox', { name: 'Buyer' }).fill(buyerName);
  for (const name of PRICE_LABELS) {
    await app.page
      .getByRole('textbox', { name })
      .fill(name.endsWith('logs') ? prices.log : prices.pulp);
  }
  await app.getButton('common:actions.save').click();
}

function formatEuros(valueEur: number) {
  return `${(Math.round(valueEur / 10) * 10).toLocaleString('fi-FI')} €`;
}

test('an owner goes from several measurements to the better of two offers', async ({
  app,
  page,
}) => {
  const { measurements, points } = await app.open({ seed: createStandRecords(4) });
  const compartments = await fetchCompartments(points[0].propertyId);
  const { areaHa } = compartments.find(({ id }) => id === points[0].compartmentId);
  const calculateTotal = (logEurM3: number, pulpEurM3: number) =>
    measurements
      .flatMap(({ result }) => result.trees)
      .reduce(
        (sum, tree) => sum + tree.taperLogM3Ha * logEurM3 + tree.taperPulpM3Ha * pulpEurM3,
        0,
      ) *
    (areaHa / 4);

  await page.getByRole('tab', { name: 'History' }).click();
  await app.getButton('history:stands').click();
  await page.getByRole('button', { name: /^Compartment 21.*4 points/ }).click();
  await expect(getFigure(app, 'Mean volume')).toContainText('Likely between');
  await app.getButton('sale:title').click();
  await expect(page.getByRole('radio', { name: 'Final felling' })).toBeChecked();
  await enterOffer(app, 'Pulp mill', { log: '70 €', pulp: '30,5' });
  await enterOffer(app, 'Sawmill', { log: '84,50 €/m3', pulp: ' 24 ' });

  const offers = page.getByRole('button', { name: /mill/ });
  await expect(offers).toContainText(['Sawmill', 'Pulp mill']);
  await expect(offers).toContainText([
    formatEuros(calculateTotal(84.5, 24)),
    formatEuros(calculateTotal(70, 30.5)),
  ]);
  await expect(offers).toContainText([
    'Best offer',
    `${formatEuros(calculateTotal(14.5, -6.5))} below the best`,
  ]);

  await app.getButton('report:share.button').click();
  const report = await openReport(app, 'report:share.offersPdf');
  await expect(report.getByRole('cell', { name: 'Best offer' })).toContainText(
    formatEuros(calculateTotal(84.5, 24)),
  );
});

test('species confirmation: the Sale estimate asks first for each unanswered measurement', async ({
  app,
}) => {
  await app.open({ seed: createStandRecords(2, { isConfirmed: false }) });
  await openLatestResult(app);
  await getRow(app, 'result:links.saleHint').click();

  for (const progress of ['Point 1 of 2', 'Point 2 of 2']) {
    await expect(getScreenText(app, progress)).toBeVisible();
    await expect(getScreenText(app, '€')).toHaveCount(0);
    await app.getButton('species:yes').click();
  }

  await expect(getFigure(app, 'At market prices')).toContainText('€');
  await expect(getScreenText(app, 'Waiting for recalculation')).toHaveCount(0);
});

test('a sale estimate and an offer entered offline survive a restart', async ({ app, page }) => {
  const params = { standId: COMPARTMENT_STAND_ID };
  await app.open({ seed: createStandRecords(3), screen: { name: 'SaleEstimate', params } });
  await expect(getScreenText(app, 'Luke prices, Keski-Suomi').first()).toBeVisible();
  const marketValue = await getFigure(app, 'At market prices').textContent();
  await app.setControls({ isOnline: false });
  await enterOffer(app, 'Sawmill', { log: '80', pulp: '25' });
  const offer = page.getByRole('button', { name: /^Sawmill/ });
  await expect(offer).toBeVisible();

  await page.route('**/{prices,compartments}?*', (route) => route.abort());
  await app.restart();
  await app.openScreen('SaleEstimate', params);

  await expect(getFigure(app, 'At market prices')).toHaveText(marketValue);
  await expect(offer).toContainText('vs. market');
});
