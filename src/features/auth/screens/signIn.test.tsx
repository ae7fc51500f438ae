import { fireEvent, screen } from '@testing-library/react-native';

import { ME } from '@test/builders';
import { fillIn, renderApp, tap, wait } from '@test/render';
import { aRefusal, aServer } from '@test/server';

async function atTheCodeScreen(answer = { token: 'token', profile: ME }) {
  const server = aServer({ 'POST /auth/request': {}, 'POST /auth/verify': answer });

  await renderApp({ server });
  await fillIn('Phone number', '098765-43210');
  await tap('Send code');
  return server;
}

test('a number that is too short is refused at its field', async () => {
  await renderApp();

  await fillIn('Phone number', '98765');
  await tap('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid mobile number.');
});

test('an email address can be used instead', async () => {
  const { server } = await renderApp({ server: aServer({ 'POST /auth/request': {} }) });

  await tap('Email', 'radio');
  await fillIn('Email address', ' Asha@Example.COM ');
  await tap('Send code');

  expect(server.received('POST /auth/request')).toEqual([{ identifier: 'asha@example.com' }]);
});

test('offline, the screen says so and keeps the number', async () => {
  const { server } = await renderApp();
  server.goDown();

  await fillIn('Phone number', '98765 43210');
  await tap('Send code');

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('98765 43210');
});

test("the keyboard's key asks for no second code while the first is on its way", async () => {
  const server = aServer({ 'POST /auth/request': () => new Promise(() => {}) });
  await renderApp({ server });
  await fillIn('Phone number', '98765 43210');
  await tap('Send code');

  fireEvent(screen.getByLabelText('Phone number'), 'submitEditing');
  await wait();

  expect(server.received('POST /auth/request')).toHaveLength(1);
});

test('the code screen shows the number as people read it', async () => {
  await atTheCodeScreen();

  expect(screen.getByText('We sent it to +91 98765 43210.')).toBeVisible();
});

test('a returning member goes to Home', async () => {
  await atTheCodeScreen();

  await fillIn('6-digit code', '123456');

  expect(screen.getByText('Hey, Asha')).toBeVisible();
});

test('a new member goes to Profile setup', async () => {
  await atTheCodeScreen({ token: 'token', profile: null });

  await fillIn('6-digit code', '123456');

  expect(screen.getByText('Profile setup')).toBeVisible();
});

test('a whole pasted text message gives its code', async () => {
  const server = await atTheCodeScreen();

  await fillIn('6-digit code', '123456 is your Tapri code. It works for 10 minutes.');

  expect(server.received('POST /auth/verify')).toMatchObject([
    { identifier: '+919876543210', code: '123456', device_name: 'Google Pixel 8' },
  ]);
});

test.each([
  ['wrong_code', /isn't right/],
  ['code_expired', /has expired/],
  ['identifier_locked', /Try again in 10 minutes/],
])('the refusal %s is explained', async (code, explanation) => {
  await atTheCodeScreen(aRefusal(code));

  await fillIn('6-digit code', '123456');

  expect(screen.getByRole('alert')).toHaveTextContent(explanation);
});

test('a new code cannot be asked for at once', async () => {
  await atTheCodeScreen();

  expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();
});

test('a new code can be asked for after 30 seconds', async () => {
  const server = await atTheCodeScreen();

  await wait(30_000);
  await tap('Send a new code');

  expect(server.received('POST /auth/request')).toHaveLength(2);
});

test('a code typed in Devanagari digits is read', async () => {
  const server = await atTheCodeScreen();

  await fillIn('6-digit code', '१२३४५६');

  expect(server.received('POST /auth/verify')).toMatchObject([{ code: '123456' }]);
});

test('a code whose answer was lost is tried again as the same attempt', async () => {
  const server = await atTheCodeScreen(aRefusal('internal_error'));
  await fillIn('6-digit code', '123456');

  await tap('Continue');

  const [first, second] = server.received('POST /auth/verify');
  expect([first.attempt_id, second]).toEqual([expect.any(String), first]);
});

test('a locked number is told how long is left', async () => {
  const error = { ...aRefusal('identifier_locked').error, retry_after_s: 170 };
  await renderApp({ server: aServer({ 'POST /auth/request': { error } }) });

  await fillIn('Phone number', '98765 43210');
  await tap('Send code');

  expect(screen.getByText('Too many wrong codes. Try again in 3 min.')).toBeVisible();
});

test('a language chosen at sign-in is still there after a restart', async () => {
  const { device } = await renderApp();
  await tap('हिंदी');
  screen.unmount();

  await renderApp({ device });

  expect(screen.getByText('कोड भेजें')).toBeVisible();
});
