import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { aPerson, BILAL, ME } from '@test/builders';
import { fillIn, renderAlone, renderSignedIn, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { ChatsScreen } from './ChatsScreen';

const ZOYA = aPerson('ज़ोया');

/** Newest first: Bilal's chat, which is unread, then the group, then Zoya's chat. */
function aServerWithChats() {
  const server = aServer({ 'GET /messages/search': aList() });
  const withZoya = server.addChat(ZOYA);

  withZoya.write(ME, 'ok');
  jest.advanceTimersByTime(1000);
  server.addChat([BILAL, ZOYA], { kind: 'group', title: 'Goa Plan' }).write(ME, 'bus');
  jest.advanceTimersByTime(1000);
  const unread = server
    .addChat(BILAL)
    .write(BILAL, 'I was thinking that after the lab we could all get chai');

  return { server, withZoya, unread };
}

async function onTheList() {
  const chats = aServerWithChats();

  return { ...chats, ...(await renderAlone(ChatsScreen, chats)) };
}

async function inTheApp() {
  await renderSignedIn(aServerWithChats());
  await tap(/Chats/, 'tab');
}

function listedNames() {
  return screen.queryAllByText(/^(Bilal Khan|Goa Plan|ज़ोया)$/).map(name => name.props.children);
}

async function choose(action, name) {
  fireEvent(screen.getByText(name), 'longPress');
  await wait();
  await tap(action);
  await wait();
}

test('with no chats the screen offers to start one', async () => {
  const { navigations } = await renderAlone(ChatsScreen);

  await tap('Start a chat');

  expect(screen.getByText('No chats yet')).toBeVisible();
  expect(navigations).toMatchObject([{ name: 'NewChat' }]);
});

test('a chat that is read on another device loses its badge', async () => {
  const server = aServer();
  const { conversation_id, sent_at } = server.addChat(BILAL).write(BILAL, 'hi');
  await renderAlone(ChatsScreen, { server });
  const badge = screen.getByLabelText('1 unread');
  const marks = { profile_id: ME.id, last_delivered_at: sent_at, last_read_at: sent_at };

  act(() => server.socket.push('receipt', { conversation_id, revision: 1, ...marks }));

  expect(badge).not.toBeOnTheScreen();
});

test.each([
  ['Unread', ['Bilal Khan']],
  ['Groups', ['Goa Plan']],
])('the %s filter leaves %s', async (filter, names) => {
  await onTheList();

  await tap(filter, 'radio');

  expect(listedNames()).toEqual(names);
});

test('a pin made offline shows at once', async () => {
  const { server } = await onTheList();
  server.goDown();

  await choose('Pin chat', ZOYA.display_name);

  expect(screen.getByLabelText('Pinned')).toBeVisible();
});

test('a pin made offline reaches the server later', async () => {
  const { server, withZoya } = await onTheList();
  server.goDown();
  await choose('Pin chat', ZOYA.display_name);

  server.comeBack();
  await wait();

  expect(withZoya.conversation.preferences.pinned).toBe(true);
});

test('a refused change is rolled back', async () => {
  const { server } = await onTheList();
  server.socket.handlers['conversation.arrange'] = () => Promise.reject(new ApiError('not_found'));

  await choose('Archive chat', 'Goa Plan');

  expect(listedNames()).toContain('Goa Plan');
});

test('an archived chat leaves the list', async () => {
  await onTheList();

  await choose('Archive chat', 'Goa Plan');

  expect(listedNames()).not.toContain('Goa Plan');
});

test('an archived chat is found under Archived', async () => {
  await inTheApp();
  await choose('Archive chat', 'Goa Plan');

  await tap('Archived');

  expect(listedNames()).toEqual(['Goa Plan']);
});

test("a muted chat keeps its own count and leaves the tab's", async () => {
  await inTheApp();
  const tabBadge = screen.getByLabelText('1');

  await choose('Mute chat', 'Bilal Khan');

  expect(screen.getByLabelText('1 unread')).toBeVisible();
  expect(tabBadge).not.toBeOnTheScreen();
});

test('a last message that is deleted for everyone loses its text in the list', async () => {
  const { withZoya } = await onTheList();

  act(() => withZoya.change(withZoya.messages[0], { body: null, deleted_for_all: true }));
  await wait();

  expect(screen.getByText('This message was deleted')).toBeVisible();
});

test('a draft shows in place of the last message', async () => {
  await inTheApp();
  await tap(/Goa Plan/);

  await fillIn('Message', 'or train');
  await tap('Back');

  expect(screen.getByRole('button', { name: /Goa Plan/ })).toHaveTextContent(/Draft:or train/);
});

describe('search', () => {
  test.each([
    ['PLA', ['Goa Plan']],
    ['khan bil', ['Bilal Khan']],
    ['जो', ['ज़ोया']],
    ['lan', []],
  ])('"%s" finds the chats %s, also offline', async (typed, names) => {
    const { server } = await onTheList();
    server.goDown();

    await fillIn('Search chats and messages', typed);

    expect(listedNames()).toEqual(names);
  });

  test('a found message shows from near the match, and leads to its place', async () => {
    const { server, unread, navigations } = await onTheList();
    server.routes['GET /messages/search'] = ({ q }) => aList(q === 'chai' ? [unread] : []);

    await fillIn('Search chats and messages', 'chai');
    await tap(/…we could all get chai/);

    expect(navigations).toMatchObject([{ name: 'Conversation', params: { messageId: unread.id } }]);
  });

  test('a found message that is then deleted goes', async () => {
    const { server, withZoya } = await onTheList();
    server.routes['GET /messages/search'] = () =>
      aList(withZoya.messages.filter(({ body }) => body));
    await fillIn('Search chats and messages', 'ok');
    const result = screen.getByText('You: ok');

    act(() => withZoya.change(withZoya.messages[0], { body: null, deleted_for_all: true }));
    await wait();

    expect(result).not.toBeOnTheScreen();
  });
});

test('with every chat archived the list says so', async () => {
  const server = aServer();
  const preferences = { pinned: false, muted: false, archived: true };
  server.addChat(BILAL, { preferences }).write(BILAL, 'hi');

  await renderAlone(ChatsScreen, { server });

  expect(screen.getByText('Your chats are archived')).toBeVisible();
});

test("a row has the time of the message that it shows, when today's is deleted for me", async () => {
  const server = aServer();
  const chat = server.addChat(BILAL);
  chat.write(BILAL, 'then', { sent_at: new Date(Date.now() - 86_400_000).toISOString() });
  server.socket.handlers['message.delete']({ message_id: chat.write(BILAL, 'now').id });

  await renderAlone(ChatsScreen, { server });

  expect(screen.getByText('Yesterday')).toBeVisible();
});

test("a deleted account's message does not read as a deleted message", async () => {
  const server = aServer();
  const gone = aPerson('Deleted user');
  server.addChat([BILAL, gone], { kind: 'group', title: 'Goa Plan' }).write(gone, 'Rent is due');

  await renderAlone(ChatsScreen, { server });

  expect(screen.getByText('Deleted user:')).toBeVisible();
});
