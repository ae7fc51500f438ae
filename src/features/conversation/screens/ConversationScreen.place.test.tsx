import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { BILAL, ME } from '@test/builders';
import { renderAlone, tap, wait } from '@test/render';
import { aServer } from '@test/server';

import { ConversationScreen } from './ConversationScreen';

function aChatOf(count, sender = BILAL) {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const lines = range(count).map(line => chat.write(sender, `line ${line}`));

  async function open(messageId?) {
    const params = { conversationId: chat.id, messageId };
    const { device } = await renderAlone(ConversationScreen, { server, params });

    await wait(1000);
    return device;
  }

  function lastRead() {
    const mark = server.socket.sent('read').at(-1);

    return chat.messages.find(({ id }) => id === mark?.message_id)?.body;
  }

  return { server, chat, lines, open, lastRead };
}

test('a chat with more than a page unread opens at the first of them', async () => {
  await aChatOf(80).open();

  expect(screen.getByText('Unread messages')).toBeVisible();
  expect(screen.getByText('line 0')).toBeVisible();
});

test('only what has been on screen is reported as read', async () => {
  const { open, lastRead } = aChatOf(80);

  await open();
  await wait(1000);

  expect(lastRead()).toMatch(/^line \d$/);
});

test('Jump to latest reads the chat through', async () => {
  const { open, lastRead } = aChatOf(80);
  await open();

  await tap('Jump to latest');
  await wait();

  expect(lastRead()).toBe('line 79');
});

test('a message that comes while an old one is open stays unread, and is counted', async () => {
  const { chat, lines, open, lastRead } = aChatOf(40, ME);
  await open(lines[3].id);

  act(() => void chat.write(BILAL, 'new'));
  await wait(1000);

  expect(lastRead()).not.toBe('new');
  expect(screen.getByLabelText('Jump to latest')).toHaveAccessibilityValue({ text: '1' });
});

test('what piles up while the app is away is shown from its start', async () => {
  const { chat, open, lastRead } = aChatOf(1, ME);
  const { lifecycle } = await open();
  act(() => lifecycle.setState({ isInFront: false }));

  act(() => range(30).forEach(line => chat.write(BILAL, `new ${line}`)));
  await wait();
  act(() => lifecycle.setState({ isInFront: true }));
  await wait(1000);

  expect(screen.getByText('Unread messages')).toBeVisible();
  expect(lastRead()).not.toBe('new 29');
});

describe('after a long absence, a chat that was opened at an old message', () => {
  async function scrollTo(y) {
    const list = screen.UNSAFE_getByType(ScrollView);

    fireEvent.scroll(list, {
      nativeEvent: { contentOffset: { y }, contentSize: {}, layoutMeasurement: {} },
    });
    fireEvent(list, 'momentumScrollEnd');
    await wait();
  }

  async function comeBackAfter(move) {
    const { server, chat, lines, open } = aChatOf(40, ME);
    await open(lines[3].id);
    await move();
    server.goDown();
    range(60).forEach(line => chat.write(BILAL, `new ${line}`));

    act(() => server.comeBack());
    await wait(1000);
  }

  test.each([
    ['jumped', () => tap('Jump to latest')],
    ['scrolled', () => scrollTo(10_000)],
  ])('shows what is unread if the member had %s to its end', async (_how, move) => {
    await comeBackAfter(move);

    expect(screen.getByText('Unread messages')).toBeVisible();
  });

  test('stays there if the member had only scrolled around it', async () => {
    await comeBackAfter(() => scrollTo(100));

    expect(screen.getByText('line 3')).toBeVisible();
  });
});

test('a highlight that has faded stays faded when a message arrives', async () => {
  const { chat, lines, open } = aChatOf(3, ME);
  await open(lines[0].id);
  await wait(2000);

  act(() => void chat.write(BILAL, 'new'));
  await wait();

  const highlight = screen.getByTestId('highlight');
  expect(getAnimatedStyle(highlight)).toMatchObject({ opacity: 0 });
  // A view that renders again without an opacity of its own turns solid.
  expect(StyleSheet.flatten(highlight.props.style).opacity).toBeLessThan(1);
});

test('a message that has gone leaves the chat open at its end', async () => {
  await aChatOf(3, ME).open(BILAL.id);

  expect(screen.getByText('line 2')).toBeVisible();
});
