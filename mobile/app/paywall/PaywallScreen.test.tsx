import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { unavailableBilling } from '@/services/billing/unavailableBilling';
import { dropConnection, interceptRequests, respondWithError } from '@/testing/headlessApp';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { PaywallScreen } from './PaywallScreen';

const PURCHASE = { productId: 'pro_yearly', expiresAt: '2100-01-01T00:00:00.000Z' };

async function renderPaywall(overrides?) {
  const services = createTestServices(overrides);
  services.network.set(true);
  return (await renderWithProviders(<PaywallScreen />, { services })).services;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the monthly plan can be chosen and bought', async () => {
  const { server } = await renderPaywall();

  fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton('Subscribe monthly');

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
  expect(server.user.subscription.productId).toBe('pro_monthly');
});

test('an earlier purchase is restored', async () => {
  const { billing } = await renderPaywall();
  billing.restore = async () => ({ ...PURCHASE, receipt: `test:pro_yearly:${PURCHASE.expiresAt}` });

  await pressButton('Restore purchase');

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

test.each([
  ['Subscribe yearly', { billingOutcome: 'fail' }, /could not complete/],
  ['Restore purchase', {}, /No earlier purchase/],
  ['Restore purchase', { billingOutcome: 'lapse', purchase: PURCHASE }, /subscription has ended/],
])('%s with %j explains why Pro did not start', async (buttonName, controls, expectedText) => {
  (await renderPaywall()).controls.setState(controls);

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a cancelled purchase returns to the offer without an error', async () => {
  (await renderPaywall()).controls.setState({ billingOutcome: 'cancel' });

  await pressButton('Subscribe yearly');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeEnabled(),
  );
  expect(screen.queryByText(/could not|No earlier/)).toBeNull();
});

test('a receipt that the server refuses does not give Pro', async () => {
  interceptRequests(
    await renderPaywall(),
    /subscription/,
    respondWithError(400, 'invalid_receipt'),
  );

  await pressButton('Subscribe yearly');

  expect(await screen.findByText(/could not be confirmed/)).toBeOnTheScreen();
});

test('a receipt that does not reach the server is sent again', async () => {
  const { restore } = interceptRequests(await renderPaywall(), /subscription/, (...parameters) => {
    restore();
    return dropConnection(...parameters);
  });

  await pressButton('Subscribe yearly');

  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

test('a build without a store says that Pro is not on sale', async () => {
  await renderPaywall({ billing: unavailableBilling });

  expect(await screen.findByText('Pro is not on sale yet')).toBeOnTheScreen();
});
