import { act, screen } from '@testing-library/react-native';

import { BILAL } from '@test/builders';
import { hold, openGroup } from '@test/chats';
import { tap, wait } from '@test/render';

const bar = () => screen.queryByRole('button', { name: /Pinned message/ });

function openWithPins(...bodies) {
  return openGroup(chat => {
    chat.conversation.pinned_ids = bodies.map(body => chat.write(BILAL, body).id);
    return chat.write(BILAL, 'Carry your ID');
  });
}

async function pinOffline() {
  const group = await openWithPins();
  group.server.goDown();
  await hold('Carry your ID');
  await tap('Pin');
  await wait();

  return group;
}

test('a pin made offline shows at once', async () => {
  await pinOffline();

  expect(bar()).toHaveTextContent(/Carry your ID/);
});

test('a pin made offline is sent on reconnect', async () => {
  const { server, message } = await pinOffline();

  await act(async () => server.comeBack());
  await wait();

  expect(server.socket.sent('message.pin')).toEqual([{ message_id: message.id, pinned: true }]);
});

test('a tap on the bar goes to the pin, and brings up the next', async () => {
  await openWithPins('Train at 6:40', 'Platform 2');

  await tap(/Pinned message/);

  expect(screen.getByTestId('highlight')).toBeOnTheScreen();
  expect(bar()).toHaveTextContent(/Platform 2.*2 of 2/);
});

test('a fourth pin asks first', async () => {
  const { server } = await openWithPins('one', 'two', 'three');
  await hold('Carry your ID');

  await tap('Pin');
  await wait();

  expect(screen.getByText('Replace the oldest pin?')).toBeOnTheScreen();
  expect(server.socket.sent('message.pin')).toEqual([]);
});

test('the bar goes when its message is deleted', async () => {
  const { chat } = await openWithPins('Train at 6:40');

  chat.conversation.pinned_ids = undefined;
  act(() => void chat.change(chat.messages.at(-1), { body: null, deleted_for_all: true }));
  await wait();

  expect(bar()).toBeNull();
});
