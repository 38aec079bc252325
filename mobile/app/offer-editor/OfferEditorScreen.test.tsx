import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useOffers } from '@/hooks/useRecords';
import { buildOffer } from '@/testing/builders';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { buildPineGroup, GROUP_STAND_ID } from '@/testing/stands';
import type { Offer } from '@/types/api';

import { OfferEditorScreen } from './OfferEditorScreen';

async function renderEditor(offer?: Offer) {
  const onOffers = jest.fn();
  function Editor() {
    onOffers(useOffers());
    return <OfferEditorScreen standId={GROUP_STAND_ID} offerId={offer?.id} />;
  }
  const { services } = await renderWithProviders(<Editor />, {
    seed: { ...buildPineGroup(), offers: offer ? [offer] : [] },
  });
  await screen.findByText(/312 m³/);
  return { services, getOffers: () => onOffers.mock.lastCall[0] };
}

function fillFields(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('saves prices typed with a comma, spaces or a unit, and no empty one', async () => {
  const { getOffers } = await renderEditor();
  fillFields({ Buyer: ' Sawmill ', 'Pine logs': '82,50 €/m3', 'Pine pulp': ' 25 e ' });
  pressButton('Save');
  await waitFor(() =>
    expect(getOffers()).toMatchObject([
      {
        buyerName: 'Sawmill',
        prices: [
          { species: 'pine', assortment: 'log', eurPerM3: 82.5 },
          { species: 'pine', assortment: 'pulp', eurPerM3: 25 },
        ],
      },
    ]),
  );
});

test('shows the total against the market', async () => {
  await renderEditor(buildOffer());
  expect(screen.getByText('28 560 € in total · −720 € vs. market')).toBeVisible();
});

test('shows no total while a price is missing', async () => {
  await renderEditor();
  fillFields({ 'Pine logs': '80' });
  expect(screen.getByText('1 price is missing, so there is no total')).toBeVisible();
});

test.each([
  [{ 'Pine logs': '80' }, 'Enter the buyer’s name.'],
  [{ Buyer: 'Sawmill' }, 'Enter at least one price.'],
  [{ Buyer: 'Sawmill', 'Pine logs': '8250' }, 'Enter at most 500 €/m³.'],
  [{ Buyer: 'Sawmill', 'Pine logs': '0' }, 'Enter at least 0.01 €/m³.'],
])('refuses %j', async (texts, message) => {
  const { getOffers } = await renderEditor();
  fillFields(texts);
  pressButton('Save');
  expect(await screen.findAllByText(message)).not.toHaveLength(0);
  expect(getOffers()).toEqual([]);
});

test('keeps the input after a failed save', async () => {
  const { services } = await renderEditor();
  services.controls.setState({ isDiskFull: true });
  fillFields({ Buyer: 'Sawmill', 'Pine logs': '80' });
  pressButton('Save');
  expect(await screen.findByText(/storage is full|Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Buyer')).toHaveDisplayValue('Sawmill');
});

test('deletes an offer after a confirmation', async () => {
  const { getOffers } = await renderEditor(buildOffer());
  pressButton('Delete offer');
  pressButton('Delete');
  await waitFor(() => expect(getOffers()).toEqual([]));
});
