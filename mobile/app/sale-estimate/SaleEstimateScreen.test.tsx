import {
  configure,
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import type { Seed } from '@/dev/scenarios/seed';
import { buildOffer, buildStand } from '@/testing/builders';
import { buildCompartment, buildProperty, serveProperty } from '@/testing/properties';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';
import {
  buildPineGroup,
  buildPineRecords,
  buildRoundPriceSet,
  GROUP_STAND_ID,
} from '@/testing/stands';

import { SaleEstimateScreen } from './SaleEstimateScreen';

// The first render of the estimate can exceed the default of one second on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

function renderSale(seed: Seed = {}, standId = GROUP_STAND_ID, services = createTestServices()) {
  return renderWithProviders(<SaleEstimateScreen standId={standId} />, {
    services,
    seed: { ...buildPineGroup(), ...seed },
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function enterNumber(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await pressButton('Save');
}

describe('species question', () => {
  test('comes before any sale figure', async () => {
    await renderSale(buildPineRecords([20], { isConfirmed: false }));
    expect(await screen.findByText('Only pine. Is that right?')).toBeVisible();
    expect(screen.queryByText(/€/)).toBeNull();
  });

  test('an answer given offline opens the estimate', async () => {
    await renderSale(buildPineRecords([20], { isConfirmed: false }));
    await pressButton('Yes');
    expect(await screen.findByText('24 400 €')).toBeVisible();
  });
});

describe('figures', () => {
  test('shows the value with its interval', async () => {
    await renderSale();
    expect(await screen.findByText('29 280 €')).toBeVisible();
    expect(screen.getByText('Likely between 17 160 and 41 400 €')).toBeVisible();
  });

  test('lists the volumes and euros by assortment, with their totals', async () => {
    await renderSale();
    await screen.findByText('Removal by assortment');
    for (const figure of ['312', '24 960', '144', '4 320', '456', '29 280']) {
      expect(screen.getByText(figure)).toBeVisible();
    }
  });

  test('says why Result’s sum differs', async () => {
    await renderSale();
    expect(
      await screen.findByText(/Result’s formula gives 22 800 €.*fixed log shares/),
    ).toBeVisible();
  });

  test('marks an edit that waits for recalculation', async () => {
    const measurements = buildPineGroup().measurements.map((measurement) => ({
      ...measurement,
      correctedResult: undefined,
    }));
    await renderSale({ measurements });
    expect(await screen.findByText('Waiting for recalculation')).toBeVisible();
  });

  test('shows volumes but no euros without prices', async () => {
    await renderSale({ prices: [] });
    expect(await screen.findByText('No market prices yet')).toBeVisible();
    expect(screen.getByText('312')).toBeVisible();
    expect(screen.queryByText(/\d €/)).toBeNull();
  });

  test('names a price taken from another month', async () => {
    const priceSet = buildRoundPriceSet();
    priceSet.fellingPrices.final_felling[0].period = '2026-09';
    await renderSale({ prices: [priceSet] });
    expect(await screen.findByText(/September 2026: pine logs/)).toBeVisible();
  });

  test('flags an official felling restriction', async () => {
    const compartment = buildCompartment({ hasFellingRestriction: true });
    const services = createTestServices();
    serveProperty(services, buildProperty({ compartments: [compartment] }));
    const point = { propertyId: compartment.propertyId, compartmentId: compartment.id };
    await renderSale(buildPineRecords([20], { point }), GROUP_STAND_ID, services);
    expect(await screen.findByText(/felling restriction on compartment 21/)).toBeVisible();
  });
});

describe('settings', () => {
  test('a thinning uses its own prices and the typed share', async () => {
    await renderSale();
    fireEvent.press(await screen.findByRole('radio', { name: 'Thinning' }));
    await pressButton(/^Share removed/);
    await enterNumber('Share of the volume', '25 %');
    expect(await screen.findByText('6 180 €')).toBeVisible();
  });

  test('a typed log share changes the value', async () => {
    await renderSale();
    await pressButton(/^Log share/);
    await enterNumber('Pine', '50');
    expect(await screen.findByText('25 080 €')).toBeVisible();
  });

  test('another felling method clears the log shares after a question', async () => {
    await renderSale(buildPineGroup({ logShares: [{ species: 'pine', sharePct: 90 }] }));
    fireEvent.press(await screen.findByRole('radio', { name: 'Thinning' }));
    await pressButton('Change');
    expect(await screen.findByText('From the sizes of your trees')).toBeVisible();
  });

  test('a single measurement is valued per hectare until it has an area', async () => {
    const standId = 'measurement:measurement-1';
    await renderSale(
      { stands: [buildStand({ id: standId, fellingMethod: 'final_felling' })] },
      standId,
    );
    expect(await screen.findByText('12 200 € /ha')).toBeVisible();
    await pressButton('Enter the area');
    await enterNumber('Area of the stand', '2,5 ha');
    expect(await screen.findByText('30 500 €')).toBeVisible();
  });
});

describe('sharing', () => {
  test.each([
    [/^PDF report for a buyer/, false],
    [/^PDF report with offers/, true],
  ])('%s names the other buyers: %s', async (option, hasOffers) => {
    const { services } = await renderSale({ offers: [buildOffer()] });
    await pressButton('Share PDF report');
    await pressButton(option);
    await waitForElementToBeRemoved(() => screen.queryByText(option));
    expect(services.documents.sharePdf.mock.calls[0][1].includes('Sawmill')).toBe(hasOffers);
  });

  test('shows a failure', async () => {
    const { services } = await renderSale();
    services.documents.sharePdf.mockRejectedValue(new Error('The disk is full.'));
    await pressButton('Share PDF report');
    expect(await screen.findByText(/The file could not be shared/)).toBeOnTheScreen();
  });
});
