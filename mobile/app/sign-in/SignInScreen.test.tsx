import { fireEvent, screen } from '@testing-library/react-native';

import { dropConnection, interceptRequests, respondWithError } from '@/testing/headlessApp';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { SignInScreen } from './SignInScreen';

async function renderSignIn() {
  const services = createTestServices();
  services.network.set(true);
  return (await renderWithProviders(<SignInScreen />, { services })).services;
}

function submitEmail(text = 'owner@example.fi') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function typeCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), text);
}

test('a pasted code signs in without another tap', async () => {
  await renderSignIn();

  submitEmail(' Owner@Example.fi ');
  await typeCode('123 456');

  expect(await screen.findByText('Signed in as owner@example.fi')).toBeOnTheScreen();
});

test('an incomplete address gets an error and no request', async () => {
  const { requests } = interceptRequests(await renderSignIn(), /auth\/code/);

  submitEmail('owner@example');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check the e-mail address/);
  expect(requests).toEqual([]);
});

test.each([
  ['invalid_code', /That code is not right/],
  ['expired_code', /The code has expired/],
  ['too_many_attempts', /Too many wrong codes/],
])('%s is explained beside the field', async (errorCode, expectedText) => {
  interceptRequests(await renderSignIn(), /auth\/verify/, respondWithError(400, errorCode));

  submitEmail();
  await typeCode('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('an unreachable server leaves the way on without an account', async () => {
  interceptRequests(await renderSignIn(), /auth\/code/, dropConnection);

  submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByRole('button', { name: 'Continue without account' })).toBeEnabled();
});

test('the address is kept when the user returns to change it', async () => {
  await renderSignIn();
  submitEmail();

  fireEvent.press(await screen.findByRole('button', { name: 'Change address' }));

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('owner@example.fi');
});
