import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { BILAL, ME } from '@test/builders';
import { aDevice } from '@test/device';
import { fillIn, renderApp, renderAlone, renderSignedIn, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';
import { saveSignIn } from '@test/session';

import { InviteButton } from './components/InviteButton';

const INVITE = `tapri://invite/${BILAL.id}`;

function aServerThatKnowsBilal() {
  return aServer({
    [`GET /profiles/${BILAL.id}`]: BILAL,
    'GET /posts': aList(),
    'POST /auth/request': {},
    'POST /auth/verify': { token: 'token', profile: ME },
  });
}

function aDeviceLaunchedBy(link) {
  const device = aDevice();
  device.links.onIncoming.mockImplementation(listener => void listener(link));

  return device;
}

async function openWhileRunning(link) {
  const { device } = await renderSignedIn({ server: aServerThatKnowsBilal() });
  const [listener] = device.links.onIncoming.mock.lastCall;

  act(() => listener(link));
  await wait();
}

test("the member's link is offered to other apps", async () => {
  const { device } = await renderAlone(InviteButton);

  await tap('Share my invite link');

  expect(device.links.shareText).toHaveBeenCalledWith(
    `I'm @asha on Tapri. Add me: https://tapri.test/invite/${ME.id}`,
  );
});

test("an invite opens the inviter's profile while the app runs", async () => {
  await openWhileRunning(INVITE);

  expect(screen.getByRole('button', { name: 'Add friend' })).toBeVisible();
});

test('an invite that starts the app opens the profile', async () => {
  await renderSignedIn({ device: aDeviceLaunchedBy(INVITE), server: aServerThatKnowsBilal() });
  await wait();

  expect(screen.getByText('@bilal')).toBeVisible();
});

test('an invite waits for sign-in', async () => {
  await renderApp({ device: aDeviceLaunchedBy(INVITE), server: aServerThatKnowsBilal() });

  await fillIn('Phone number', '98765 43210');
  await tap('Send code');
  await fillIn('6-digit code', '123456');
  await wait();

  expect(screen.getByText('@bilal')).toBeVisible();
});

test('an invite outlives a restart during sign-up', async () => {
  const { device, server } = await renderApp({
    device: aDeviceLaunchedBy(INVITE),
    server: aServerThatKnowsBilal(),
  });
  device.links.onIncoming.mockImplementation(() => () => {});

  await renderSignedIn({ device, server });
  await wait();

  expect(screen.getByText('@bilal')).toBeVisible();
});

test('an invite that cannot be read is logged beside another failure of that moment', async () => {
  const device = aDevice();
  await saveSignIn(device);
  const { getItem, setItem } = device.storage;
  for (const key of ['invite', 'language']) await setItem(key, 'garbled');
  device.storage.getItem = key => getItem(key).then(value => delay(10).then(() => value));

  await renderApp({ device });

  expect((await getItem('log')).match(/reading \w+/g).sort()).toEqual([
    'reading invite',
    'reading language',
  ]);
});

test("the link to the server's own page opens the profile too", async () => {
  await openWhileRunning(`https://tapri.test/invite/${BILAL.id}?lang=hi`);

  expect(screen.getByText('@bilal')).toBeVisible();
});

test.each(['tapri://invite/../me', 'tapri://settings', `https://example.in/invite/${BILAL.id}`])(
  '%s opens nothing',
  async link => {
    await openWhileRunning(link);

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  },
);
