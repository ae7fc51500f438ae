import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { BILAL, ME } from '@test/builders';
import { flip, renderAlone, renderSignedIn, tap } from '@test/render';
import { aList, aRefusal, aServer } from '@test/server';

import { AboutScreen } from './AboutScreen';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { PrivacyScreen } from './PrivacyScreen';

describe.each([
  [/Show my last seen/, 'show_last_seen'],
  [/Find me by my number/, 'findable_by_number'],
])('the switch %s', (name, field) => {
  test('changes that setting alone', async () => {
    const { server } = await renderAlone(PrivacyScreen, { server: aServer({ 'PATCH /me': ME }) });

    await flip(name);

    expect(server.received('PATCH /me')).toEqual([{ [field]: false }]);
  });

  test('goes back, with the reason, when it cannot be saved', async () => {
    const { server } = await renderAlone(PrivacyScreen);
    server.goDown();

    await flip(name);

    expect(screen.getByRole('switch', { name })).toBeChecked();
    expect(screen.getByText("You're offline")).toBeVisible();
  });
});

test('a switch shows what the server saved when only the answer was lost', async () => {
  const { server } = await renderAlone(PrivacyScreen);
  server.routes['PATCH /me'] = changes => {
    server.routes['GET /me'] = { ...ME, ...changes };
    return aRefusal('internal_error');
  };

  await flip('Show my last seen');

  expect(screen.getByRole('switch', { name: 'Show my last seen' })).not.toBeChecked();
});

test('a second change waits for the first, so that they cannot arrive swapped', async () => {
  const server = aServer({ 'PATCH /me': () => new Promise(() => {}) });
  await renderAlone(PrivacyScreen, { server });

  await flip('Show my last seen');
  await flip('Show my last seen');

  expect(server.received('PATCH /me')).toEqual([{ show_last_seen: false }]);
});

test('a blocked member can be unblocked', async () => {
  const server = aServer({ 'GET /blocks': aList([BILAL]) });
  await renderAlone(BlockedMembersScreen, { server });

  await tap('Unblock');

  expect(server.received(`DELETE /blocks/${BILAL.id}`)).toHaveLength(1);
});

describe('among the signed-in devices', () => {
  const created_at = '2027-01-02T10:00:00.000Z';
  const here = { id: ME.id, device_name: 'Google Pixel 8', created_at, is_current: true };
  const there = { id: BILAL.id, device_name: 'Redmi Note 13', created_at, is_current: false };

  function showDevices() {
    return renderAlone(DevicesScreen, {
      server: aServer({ 'GET /sessions': aList([here, there]) }),
    });
  }

  test('another is signed out once that is confirmed', async () => {
    const { server } = await showDevices();

    await tap('Sign out Redmi Note 13');
    await tap('Sign out');

    expect(server.received(`DELETE /sessions/${there.id}`)).toHaveLength(1);
  });

  test('signing out this one erases the account from the phone', async () => {
    const { device } = await showDevices();

    await tap('Sign out Google Pixel 8');
    await tap('Sign out');

    expect(await device.secureStore.readToken()).toBeNull();
  });
});

test("About shows the app's version", async () => {
  const { device } = await renderAlone(AboutScreen);

  expect(screen.getByText(`Version ${device.info.appVersion}`)).toBeVisible();
});

describe('Delete account', () => {
  async function askToDelete() {
    const surroundings = await renderSignedIn({ server: aServer({ 'DELETE /me': {} }) });
    for (const step of ['Settings', 'Delete account', 'Delete my account']) await tap(step);

    return surroundings;
  }

  test('first says what the member owes and is owed, over all chats', async () => {
    const balances = [-400_000, -11_500, 20_000].map(paise => ({
      conversation_id: randomUUID(),
      paise,
    }));

    await renderAlone(DeleteAccountScreen, {
      server: aServer({ 'GET /balances': aList(balances) }),
    });

    expect(screen.getByText(/You owe ₹4,115 · You get ₹200/)).toBeVisible();
  });

  test('does nothing until it is confirmed', async () => {
    const { server } = await askToDelete();

    await tap('Cancel');

    expect(server.received('DELETE /me')).toEqual([]);
  });

  test('leaves nothing on the phone', async () => {
    const { device } = await askToDelete();

    await tap('Delete for good');

    expect(screen.getByText('Your account has been deleted')).toBeVisible();
    expect(await device.storage.getAllKeys()).toEqual([]);
  });

  test('keeps the member signed in when the server was not reached', async () => {
    const { device, server } = await askToDelete();
    server.goDown();

    await tap('Delete for good');

    expect(screen.getByText("You're offline")).toBeVisible();
    expect(await device.secureStore.readToken()).not.toBeNull();
  });
});
