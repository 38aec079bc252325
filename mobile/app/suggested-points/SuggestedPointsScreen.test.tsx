import { screen } from '@testing-library/react-native';

import { getCompartmentStandId } from '@/domain/stand/standId';
import { buildCompartment, serveProperty } from '@/testing/properties';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';
import { buildPineGroup, GROUP_STAND_ID } from '@/testing/stands';

import { SuggestedPointsScreen } from './SuggestedPointsScreen';

test('guides to the nearest of an unmeasured compartment’s eight spots', async () => {
  const services = createTestServices();
  serveProperty(services);
  await renderWithProviders(
    <SuggestedPointsScreen standId={getCompartmentStandId(buildCompartment())} />,
    { services },
  );
  expect(await screen.findByText(/^Spot \d of 8 · /)).toBeVisible();
});

test('explains how to choose the spots of a stand without an outline', async () => {
  await renderWithProviders(<SuggestedPointsScreen standId={GROUP_STAND_ID} />, {
    seed: buildPineGroup(),
  });
  expect(await screen.findByText('Spread the points evenly')).toBeVisible();
});
