import { screen } from '@testing-library/react-native';

import { createAccount } from '@shared/session/account';
import { ME } from '@test/builders';
import { aDevice } from '@test/device';
import { fillIn, renderApp, tap } from '@test/render';
import { aRefusal, aServer } from '@test/server';

async function fillInProfile(answers, birthDate = '2005-03-09') {
  const surroundings = { device: aDevice(), server: aServer(answers) };
  await createAccount(surroundings).signIn({ token: 'token', profile: null });
  await renderApp(surroundings);

  await fillIn('Display name', 'Asha Rao');
  await fillIn('Handle', 'asha');
  await tap(/Birth date/);
  await fillIn('Date picker', birthDate);
}

test('a free handle is marked while it is typed', async () => {
  await fillInProfile({ 'GET /handle-status': { available: true } });

  expect(screen.getByLabelText('Handle available')).toBeVisible();
});

test('a taken handle is flagged while it is typed', async () => {
  await fillInProfile({ 'GET /handle-status': { available: false } });

  expect(screen.getByRole('alert')).toHaveTextContent('That handle is taken.');
});

test("the server's refusal lands on its field", async () => {
  await fillInProfile({ 'POST /me': aRefusal('handle_taken', { handle: 'handle_taken' }) });

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('That handle is taken.');
});

test('someone under 13 is told the age rule', async () => {
  await fillInProfile({}, `${new Date().getFullYear() - 10}-01-01`);

  await tap('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('You must be 13 or older to join.');
});

test("someone under 18 is told that they need a parent's permission", async () => {
  await fillInProfile({}, `${new Date().getFullYear() - 15}-01-01`);

  expect(screen.getByText(/guardian's permission/)).toBeVisible();
});

test('an adult is not', async () => {
  await fillInProfile({});

  expect(screen.queryByText(/guardian's permission/)).toBeNull();
});

test('saving again after a lost answer still leads to Home', async () => {
  await fillInProfile({ 'POST /me': aRefusal('profile_exists'), 'PATCH /me': ME });

  await tap('Save');

  expect(screen.getByText('Hey, Asha')).toBeVisible();
});
