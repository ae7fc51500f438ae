import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { LONG_AGO } from '@test/builders';
import { openGroup } from '@test/chats';
import { aDevice } from '@test/device';
import { fillIn, renderApp, renderSignedIn, tap, wait } from '@test/render';
import { aList, aRefusal, aServer, GOOD_STANDING } from '@test/server';

const BAN = {
  id: randomUUID(),
  kind: 'ban',
  reason: 'Threats',
  created_at: LONG_AGO,
  target_type: null,
  excerpt: null,
  ends_at: null,
  undone_at: null,
  appeal: null,
  answer: null,
};

async function launchSuspended(device = aDevice()) {
  const server = aServer({ 'POST /appeals': {} });
  const serving = { ...server.routes };

  server.routes['POST /catch-up'] = aRefusal('suspended');
  server.routes['GET /me/standing'] = { ...GOOD_STANDING, suspension: BAN };
  await renderSignedIn({ device, server });

  return { server, lift: () => Object.assign(server.routes, serving) };
}

test('a suspended member sees why, in place of the app', async () => {
  const { server } = await launchSuspended();

  expect(screen.getByText('Threats')).toBeVisible();
  expect(server.socket.isConnected()).toBe(false);
});

test('a suspended member can appeal', async () => {
  const { server } = await launchSuspended();

  await tap('Appeal');
  await fillIn('Why is this decision wrong?', 'It was a quote');
  await tap('Send appeal');

  expect(server.received('POST /appeals')).toEqual([
    { sanction_id: BAN.id, reason: 'It was a quote' },
  ]);
});

test("the lock on Vitals still guards a suspended member's download", async () => {
  const device = aDevice();
  device.screenLock.confirmOwner.mockResolvedValue(false);
  await device.storage.setItem('vitalsChoices', JSON.stringify({ hasLock: true }));
  await launchSuspended(device);

  await tap('Download my data');

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeVisible();
});

test("a suspended member's Sign out names what would be lost", async () => {
  const { device, server } = await openGroup(() => {});
  server.socket.handlers['message.send'] = () => new Promise(() => {});
  await fillIn('Message', 'unsent');
  await tap('Send');
  await fillIn('Message', 'half a thought');
  await launchSuspended(device);

  await tap('Sign out');

  expect(screen.getByText(/1 message, 1 draft/)).toBeOnTheScreen();
});

test('the app comes back by itself when the suspension is lifted', async () => {
  const { lift } = await launchSuspended();

  lift();
  await wait(31_000);
  await wait();

  expect(screen.getByRole('tab', { name: /Chats/ })).toBeVisible();
});

test('a new decision shows on Home, and opening it marks it as seen', async () => {
  const standing = { ...GOOD_STANDING, sanctions: [{ ...BAN, kind: 'warn' }], unseen_count: 1 };
  const { server } = await renderSignedIn({ server: aServer({ 'GET /me/standing': standing }) });

  await tap(/1 new decision/);

  expect(screen.getByText('Warning')).toBeVisible();
  expect(server.received('PUT /me/standing/seen')).toHaveLength(1);
});

test("the operator's notice, once put away, stays away after a restart", async () => {
  const server = aServer({ 'GET /bulletins': aList([{ id: randomUUID(), text: 'Back at 2' }]) });
  const { device } = await renderSignedIn({ server });
  await tap(/Back at 2/);
  await tap('Got it');

  await renderApp({ device, server });

  expect(screen.queryByText('Back at 2')).toBeNull();
});
