import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { BILAL, ME } from '@test/builders';
import { RIDE } from '@test/cards';
import { CHITRA, hold, openGroup } from '@test/chats';
import { tap, wait } from '@test/render';

const openQuestion = () => openGroup(chat => chat.write(BILAL, 'chai?'));

async function reactWith(emoji) {
  await hold('chai?');
  await tap(`React with ${emoji}`);
  await wait();
}

test('a reaction made offline shows at once', async () => {
  const { server } = await openQuestion();
  server.goDown();

  await reactWith('👍');

  expect(screen.getByRole('button', { name: '1 reaction: 👍' })).toBeVisible();
});

test('a reaction made offline is sent on reconnect', async () => {
  const { server, message } = await openQuestion();
  server.goDown();
  await reactWith('👍');

  await act(async () => server.comeBack());
  await wait();

  expect(message.responses).toEqual([{ profile_id: ME.id, emoji: '👍', paid: false }]);
});

test('a refused reaction rolls back, and says why', async () => {
  const { server } = await openQuestion();
  server.socket.handlers['message.respond'] = () =>
    Promise.reject(new ApiError('member_unavailable'));

  await reactWith('👍');

  expect(screen.getByText("This person isn't available.")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /1 reaction/ })).toBeNull();
});

test('a waiting reaction shows on a message that another one quotes', async () => {
  const { server } = await openGroup(chat =>
    chat.write(ME, 'yes', { reply_to_id: chat.write(BILAL, null, { card: RIDE }).id }),
  );
  server.goDown();

  await hold('To Church Street');
  await tap('React with 👍');

  expect(screen.getByRole('button', { name: '1 reaction: 👍' })).toBeVisible();
});

test('the pill lists who reacted', async () => {
  const { chat, message } = await openQuestion();
  await reactWith('🔥');

  act(() => chat.respond(CHITRA, message, { emoji: '🔥' }));
  await wait();

  await tap('2 reactions: 🔥');

  expect(screen.getByText('Chitra Nair')).toBeOnTheScreen();
  expect(screen.getByText('You')).toBeOnTheScreen();
});

test('picking the same emoji again takes it back', async () => {
  const { message } = await openQuestion();
  await reactWith('👍');

  await hold('chai?');
  await tap('Remove your 👍');

  expect(message.responses).toBeUndefined();
});

test('a reaction can be removed from the list', async () => {
  const { message } = await openQuestion();
  await reactWith('👍');

  await tap('1 reaction: 👍');
  await tap('Remove');

  expect(message.responses).toBeUndefined();
});
