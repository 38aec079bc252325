import { rankOffers } from '@/domain/sale/offers';
import { summarizeProperty } from '@/domain/sale/propertySummary';
import { estimateSale } from '@/domain/sale/saleEstimate';
import type { TallyPlot } from '@/domain/stand/plots';
import { getCompartmentStandId } from '@/domain/stand/standId';
import { getStandInfo } from '@/domain/stand/standInfo';
import { i18n } from '@/locales/i18n';
import { buildOffer, TEST_TIME } from '@/testing/builders';
import { buildProperty, buildRectangle } from '@/testing/properties';
import { buildPlot, buildRoundPriceSet, TREELESS } from '@/testing/stands';

import { createPropertyReport } from './propertyReport';
import { renderReport } from './renderReport';
import { drawPropertyMaps } from './reportMaps';
import { createResultReport } from './resultReport';
import { createSaleReport } from './saleReport';

const property = buildProperty();
const [compartment] = property.compartments;
const priceSet = buildRoundPriceSet();
const context = { now: new Date(TEST_TIME), readPanoramaDataUri: async () => 'data:,panorama' };
const standInfo = getStandInfo(getCompartmentStandId(compartment), [], {
  settings: undefined,
  properties: new Map([[property.id, property]]),
});

async function renderResult(plot: TallyPlot, reportContext = context) {
  const input = { ...standInfo, plot, summary: plot.measurement.summary, priceSet };
  return renderReport(await createResultReport(input, reportContext), context.now);
}

async function renderSale(plot: TallyPlot, offers = [buildOffer()], standOverrides = {}) {
  const stand = { ...standInfo, ...standOverrides, plots: [plot], exclusions: [] };
  const estimate = estimateSale({ ...stand, priceSet });
  const sale = { stand, priceSet, estimate, offers: rankOffers(offers, estimate) };
  return renderReport(await createSaleReport(sale, context), context.now);
}

async function renderProperty(plot: TallyPlot) {
  const summary = summarizeProperty([{ compartment, plots: [plot] }], priceSet.prices);
  return renderReport(
    await createPropertyReport({ property, summary, priceSet }, context),
    context.now,
  );
}

afterEach(() => i18n.changeLanguage('en'));

describe.each([
  ['result', renderResult, '9\u00A0500\u00A0€'],
  ['sale', renderSale, '24\u00A0400\u00A0€'],
  ['property', renderProperty, '22\u00A0500\u00A0€'],
])('the %s report', (_name, render, value) => {
  test.each([
    ['value', value],
    ['outline map', 'class="boundary"'],
    ['panorama', 'href="data:,panorama"'],
    ['date', '9 Jan 2027'],
    ['method', 'relascope'],
    ['credits', 'CC BY 4.0'],
    ['disclaimer', 'not an official appraisal'],
  ])('has the %s', async (_part, expected) => {
    expect(await render(buildPlot())).toContain(expected);
  });

  test('keeps a point’s name as text', async () => {
    const html = await render(buildPlot({}, { name: '<script>{{kind}}' }));
    expect(html).toContain('&lt;script&gt;{{kind}}');
    expect(html).not.toContain('<script>');
  });

  test('names the confirmed species', async () => {
    expect(
      await render(buildPlot({ correction: { trees: [], confirmedSpecies: ['pine', 'birch'] } })),
    ).toContain('Species confirmed: pine, birch');
  });

  test('marks a result that waits for recalculation', async () => {
    expect(await render(buildPlot())).not.toContain('Waiting for recalculation');
    expect(await render(buildPlot({ correction: { trees: [] } }))).toContain(
      'Waiting for recalculation',
    );
  });

  test('follows the app’s language', async () => {
    await i18n.changeLanguage('fi');
    expect(await render(buildPlot())).toContain('Menetelmä');
  });
});

test('a sale report keeps a buyer’s name as text', async () => {
  const html = await renderSale(buildPlot(), [buildOffer({ buyerName: '<img src>', prices: [] })]);
  expect(html).toContain('&lt;img src&gt; · No price for pine logs');
  expect(html).not.toContain('<img');
});

test('a sale report of a treeless stand has no undefined figure', async () => {
  expect(await renderSale(buildPlot(TREELESS))).not.toMatch(/NaN|undefined|Infinity/);
});

test('a result report says when its panorama is missing', async () => {
  expect(
    await renderResult(buildPlot(), { ...context, readPanoramaDataUri: async () => undefined }),
  ).toContain('The panorama is not on this phone.');
});

test('distant parcels get a map each', () => {
  const distantParcel = buildRectangle({ west: 8000, east: 8200 });
  const boundary = {
    ...property.boundary,
    coordinates: [...property.boundary.coordinates, ...distantParcel.coordinates],
  };
  expect(drawPropertyMaps({ ...property, boundary }, [])).toHaveLength(2);
});

test('a sale report without an area gives its value per hectare', async () => {
  const html = await renderSale(buildPlot(), [], { areaHa: undefined });
  expect(html).toMatch(/12\s200\s€(\/|&#x2F;)ha/);
});
