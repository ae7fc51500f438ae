import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { BILAL, ME } from '@test/builders';
import { CHITRA, hold, openGroup } from '@test/chats';
import { fillIn, tap, wait } from '@test/render';
import { aList } from '@test/server';

const openQuestion = (routes?) => openGroup(chat => chat.write(BILAL, 'chai?'), routes);

function mentionMe(chat) {
  const mentions = [{ handle: ME.handle, profile_id: ME.id }];
  const { id, sent_at } = chat.write(BILAL, `@${ME.handle} book it`, { mentions });

  chat.conversation.unread_mentions = [{ id, sent_at }];
}

test('an @ offers members by any word of their name', async () => {
  await openQuestion();

  await fillIn('Message', 'ask @nai');
  await tap(/Chitra Nair/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(`ask @${CHITRA.handle} `);
});

test("a mention shows its member's name of today", async () => {
  const mentions = [{ handle: 'old_handle', profile_id: CHITRA.id }];

  await openGroup(chat => chat.write(BILAL, '@old_handle book it', { mentions }));

  expect(screen.getByRole('link', { name: '@Chitra Nair' })).toBeVisible();
});

test('a mention that arrives marks its chat in the list', async () => {
  const { chat } = await openQuestion();
  await tap('Back');

  act(() => mentionMe(chat));
  await wait();

  expect(screen.getByLabelText('Mentions you')).toBeVisible();
});

test('a button leads to a mention far below', async () => {
  await openGroup(chat => {
    for (const number of range(150)) chat.write(CHITRA, `message ${number}`);
    mentionMe(chat);
  });

  await tap('Next mention of you');

  expect(screen.getByRole('link', { name: `@${ME.display_name}` })).toBeOnTheScreen();
});

test('words between stars are bold, without the stars', async () => {
  await openGroup(chat => chat.write(BILAL, 'that is *final*'));

  expect(screen.getByText('final')).toHaveStyle({ fontFamily: 'Inter-SemiBold' });
});

test("two senders' names have different colours", async () => {
  await openGroup(chat => [BILAL, CHITRA].map(sender => chat.write(sender, 'in')));

  const { color } = screen.getByText('Bilal Khan').props.style[0];

  expect(screen.getByText('Chitra Nair')).not.toHaveStyle({ color });
});

test("a sender's name keeps its colour when an earlier member leaves", async () => {
  const { chat } = await openGroup(group => group.write(CHITRA, 'in'));
  const { color } = screen.getByText('Chitra Nair').props.style[0];

  chat.conversation.members = chat.conversation.members.toSpliced(1, 1);
  chat.conversation.revision++;
  act(() => chat.write(ME, 'just us now'));
  await wait();

  expect(screen.getByText('2 members')).toBeVisible();
  expect(screen.getByText('Chitra Nair')).toHaveStyle({ color });
});

test('any emoji can be a reaction', async () => {
  const { message } = await openQuestion();
  await hold('chai?');
  await tap('More emoji');
  await wait();

  await tap('Food', 'radio');
  await tap('🥭');

  expect(message.responses).toMatchObject([{ emoji: '🥭' }]);
});

test('a search from a chat asks about that chat alone', async () => {
  const { server, chat } = await openQuestion({ 'GET /messages/search': aList() });
  await tap(/Goa Plan/);
  await tap('Search this chat');

  await fillIn('Search this chat', 'train');

  expect(server.received('GET /messages/search')).toEqual([
    { q: 'train', conversation_id: chat.id },
  ]);
});
