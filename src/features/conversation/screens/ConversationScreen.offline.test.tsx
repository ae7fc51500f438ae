import { act, screen } from '@testing-library/react-native';

import { BILAL } from '@test/builders';
import { RIDE } from '@test/cards';
import { hold, openGroup } from '@test/chats';
import { fillIn, killApp, renderApp, tap, wait } from '@test/render';

async function withAPendingMessage() {
  const group = await openGroup(chat => chat.write(BILAL, 'chai?'));

  group.server.goDown();
  await fillIn('Message', 'typo');
  await tap('Send');
  await hold('typo');
  return group;
}

async function reconnect(server) {
  await wait();
  server.comeBack();
  await wait();
}

async function reopenGroup(phone) {
  screen.unmount();
  await renderApp(phone);
  await tap(/Chats/, 'tab');
  await tap(/Goa Plan/);
}

const bodiesIn = chat => chat.messages.map(message => message.body);

describe('a pending message', () => {
  test('can be copied', async () => {
    const { device } = await withAPendingMessage();

    await tap('Copy');

    expect(device.clipboard.copy).toHaveBeenCalledWith('typo');
  });

  test('can be edited', async () => {
    const { server, chat } = await withAPendingMessage();

    await tap('Edit');
    await fillIn('New text', 'fixed');
    await tap('Save');
    await reconnect(server);

    expect(bodiesIn(chat)).toEqual(['fixed', 'chai?']);
  });

  test('can be deleted', async () => {
    const { server, chat } = await withAPendingMessage();

    await tap('Delete');
    await tap('Delete');
    await reconnect(server);

    expect(bodiesIn(chat)).toEqual(['chai?']);
  });
});

test('a draft keeps its quote across a restart', async () => {
  const group = await openGroup(chat => chat.write(BILAL, 'chai?'));
  await hold('chai?');
  await tap('Reply');
  await fillIn('Message', 'yes');

  await reopenGroup(group);
  await tap('Send');

  expect(group.chat.messages[0]).toMatchObject({ body: 'yes', reply_to_id: group.message.id });
});

test('a forward made offline sends what the forwarder saw', async () => {
  const { server, chat, message } = await openGroup(group => group.write(BILAL, 'as seen'));
  server.goDown();
  await hold('as seen');
  await tap('Forward');
  await tap(/Goa Plan/, 'checkbox');
  await tap('Send to 1 chat');

  chat.change(message, { body: 'edited since' });
  await reconnect(server);

  expect(bodiesIn(chat)).toEqual(['as seen', 'edited since']);
});

test('a message that comes to the open chat of a locked phone is read only once it unlocks', async () => {
  const { device, server, chat } = await openGroup(() => {});
  act(() => device.lifecycle.setState({ isInFront: false }));
  const { id } = await act(async () => chat.write(BILAL, 'hi'));
  await wait();
  expect(server.socket.sent('read')).toEqual([]);

  act(() => device.lifecycle.setState({ isInFront: true }));
  await wait();

  expect(server.socket.sent('read')).toMatchObject([{ message_id: id }]);
});

describe('a card of an unknown kind', () => {
  const openUnknownCard = () =>
    openGroup(chat => chat.write(BILAL, null, { card: { ...RIDE, kind: 'hologram' } }));

  test('asks for an update', async () => {
    await openUnknownCard();

    expect(screen.getByText('Update Tapri to see this')).toBeOnTheScreen();
  });

  test('shows from the saved copy once the app knows its kind', async () => {
    const group = await openUnknownCard();
    const { historyStorage } = group.device;
    await killApp(group.device);
    group.server.goDown();
    for (const key of await historyStorage.getAllKeys())
      await historyStorage.setItem(
        key,
        (await historyStorage.getItem(key)).replace('hologram', 'ride'),
      );

    await reopenGroup(group);

    expect(screen.getByText('Compare rides')).toBeOnTheScreen();
  });
});
