import { act, screen } from '@testing-library/react-native';

import { BILAL, ME } from '@test/builders';
import { renderScreen, tap } from '@test/render';
import { aServer } from '@test/server';

import { ChatsScreen } from './ChatsScreen';

test('with no chats the screen offers to start one', async () => {
  const { navigations } = await renderScreen(ChatsScreen);

  await tap('Start a chat');

  expect(screen.getByText('No chats yet')).toBeVisible();
  expect(navigations).toMatchObject([{ name: 'NewChat' }]);
});

test('a chat that is read on another device loses its badge', async () => {
  const server = aServer();
  const { conversation_id, sent_at } = server.addChat(BILAL).write(BILAL, 'hi');
  await renderScreen(ChatsScreen, { server });
  const badge = screen.getByLabelText('1 unread');
  const marks = { profile_id: ME.id, last_delivered_at: sent_at, last_read_at: sent_at };

  act(() => server.socket.push('receipt', { conversation_id, revision: 2, ...marks }));

  expect(badge).not.toBeOnTheScreen();
});
