import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { BILAL } from '@test/builders';
import { CHITRA, hold } from '@test/chats';
import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aList, aServer } from '@test/server';

import { ConversationScreen } from './ConversationScreen';

function aChatWithBilal(answers = {}) {
  const server = aServer(answers);
  const chat = server.addChat(BILAL);
  const show = (device?) =>
    renderAlone(ConversationScreen, { server, device, params: { conversationId: chat.id } });

  return { server, chat, show };
}

test('each day has a separator', async () => {
  const { chat, show } = aChatWithBilal();
  chat.write(BILAL, 'then', { sent_at: new Date(Date.now() - 86_400_000).toISOString() });
  chat.write(BILAL, 'now');
  chat.write(BILAL, 'and now');

  await show();

  expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2);
});

test('a link opens', async () => {
  const { chat, show } = aChatWithBilal();
  chat.write(BILAL, 'देखो https://example.in/a।');
  const { device } = await show();

  await tap('https://example.in/a', 'link');

  expect(device.links.open).toHaveBeenCalledWith('https://example.in/a');
});

test('a message sent offline shows as pending', async () => {
  const { server, show } = aChatWithBilal();
  await show();
  server.goDown();

  await fillIn('Message', 'hi');
  await tap('Send');

  expect(screen.getByText('pending')).toBeVisible();
});

test('a message that is too long stays in the composer, with the reason', async () => {
  await aChatWithBilal().show();

  await fillIn('Message', 'a'.repeat(4097));

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 4,096 characters/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('typed text is still there after a restart', async () => {
  const { show } = aChatWithBilal();
  const { device } = await show();
  await fillIn('Message', 'half a thought');
  await wait(1000);
  screen.unmount();

  await show(device);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('half a thought');
});

test('leaving the app saves the draft at once', async () => {
  const { chat, show } = aChatWithBilal();
  const { device } = await show();
  await fillIn('Message', 'half a thought');

  act(() => device.lifecycle.setState({ isInFront: false }));
  await wait(0);

  expect(await device.storage.getItem(`draft:${chat.id}`)).toContain('half a thought');
});

test('a reply does not follow the screen to another chat', async () => {
  const { server, chat } = aChatWithBilal();
  const other = server.addChat(CHITRA);
  chat.write(BILAL, 'secret');
  const rendered = jest.fn(ConversationScreen);
  const Watched = props => rendered(props);
  await renderAlone(Watched, { server, params: { conversationId: chat.id } });
  await hold('secret');
  await tap('Reply');

  act(() => rendered.mock.lastCall[0].navigation.setParams({ conversationId: other.id }));
  await wait();

  expect(screen.queryAllByText('secret')).toEqual([]);
});

test('a blocked person has Unblock in place of the composer', async () => {
  await aChatWithBilal({ 'GET /blocks': aList([BILAL]) }).show();

  expect(screen.getByRole('button', { name: 'Unblock' })).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

describe('a refused message', () => {
  async function sendAndBeRefused() {
    const { server, show } = aChatWithBilal();
    await show();
    jest
      .spyOn(server.socket.handlers, 'message.send')
      .mockRejectedValueOnce(new ApiError('member_unavailable'));

    await fillIn('Message', 'hello');
    await tap('Send');
  }

  test('is sent on Retry', async () => {
    await sendAndBeRefused();

    await tap('Retry');

    expect(screen.getByLabelText('Sent')).toBeVisible();
  });

  test('goes on Delete', async () => {
    await sendAndBeRefused();

    await tap('Delete');

    expect(screen.queryByText('hello')).toBeNull();
  });
});
