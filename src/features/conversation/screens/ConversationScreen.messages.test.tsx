import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@shared/services/apiError';
import { BILAL, ME } from '@test/builders';
import { CHITRA, hold, openGroup } from '@test/chats';
import { aPhoneIn } from '@test/device/locale';
import { fillIn, renderAlone, tap, wait } from '@test/render';
import { aServer } from '@test/server';

import { ConversationScreen } from './ConversationScreen';

const HOUR = 3_600_000;

async function showChat(arrange, { others = BILAL, fields, device } = {}) {
  const server = aServer();
  const chat = server.addChat(others, fields);
  arrange(chat, server);

  return {
    chat,
    ...(await renderAlone(ConversationScreen, {
      server,
      device,
      params: { conversationId: chat.id },
    })),
  };
}

const showGroup = (arrange, device?) =>
  showChat(arrange, { others: [BILAL, CHITRA], fields: { kind: 'group', title: 'Goa' }, device });

test('Copy puts the text on the clipboard', async () => {
  const { device } = await showChat(chat => chat.write(BILAL, 'gate 3'));

  await hold('gate 3');
  await tap('Copy');

  expect(device.clipboard.copy).toHaveBeenCalledWith('gate 3');
});

test('an edit made offline shows at once, as pending', async () => {
  const { server } = await showChat(chat => chat.write(ME, 'typo'));
  server.goDown();

  await hold('typo');
  await tap('Edit');
  await fillIn('New text', 'fixed');
  await tap('Save');

  expect(screen.getByText('fixed')).toBeVisible();
  expect(screen.getByText('edited · pending')).toBeVisible();
});

test('the words of an edit that comes too late go to the composer', async () => {
  const { server } = await showChat(chat => chat.write(ME, 'gate 3'));
  server.socket.handlers['message.edit'] = () => Promise.reject(new ApiError('edit_window_closed'));
  await hold('gate 3');
  await tap('Edit');

  await fillIn('New text', 'gate 4');
  await tap('Save');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('gate 4');
  expect(screen.getByText(/edited for 15 minutes/)).toBeVisible();
});

test('a cancelled edit gives the draft back', async () => {
  await showChat(chat => chat.write(ME, 'typo'));
  await fillIn('Message', 'half a thought');

  await hold('typo');
  await tap('Edit');
  await tap('Cancel edit');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('half a thought');
});

test('Back asks before it drops an edit', async () => {
  await openGroup(chat => chat.write(ME, 'typo'));
  await hold('typo');
  await tap('Edit');
  await fillIn('New text', 'fixed');

  await tap('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

describe('in the middle of an edit', () => {
  async function chooseOnAnother(action, text = 'fixed') {
    await showChat(chat => ['typo', 'other'].forEach(body => chat.write(ME, body)));
    await hold('typo');
    await tap('Edit');
    await fillIn('New text', text);
    await hold('other');
    await tap(action);
    await wait();
  }

  test.each(['Reply', 'Edit'])('%s keeps the changed words unless told not to', async action => {
    await chooseOnAnother(action);

    await tap('Cancel');

    expect(screen.getByLabelText('New text')).toHaveDisplayValue('fixed');
  });

  test('Reply goes ahead after Discard', async () => {
    await chooseOnAnother('Reply');

    await tap('Discard');
    await wait();

    expect(screen.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
  });

  test('Reply does not ask if no word has changed', async () => {
    await chooseOnAnother('Reply', 'typo');

    expect(screen.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
  });
});

test.each([
  [14, 1],
  [16, 0],
])(
  "with the phone's clock 3 hours fast, %i real minutes offer Edit %i times",
  async (minutes, times) => {
    const serverTime = (ago = 0) => new Date(Date.now() - 3 * HOUR - ago).toISOString();
    await showChat((chat, { routes }) => {
      const catchUp = routes['POST /catch-up'];
      routes['POST /catch-up'] = input => ({ ...catchUp(input), server_time: serverTime() });
      chat.write(ME, 'mine', { sent_at: serverTime(minutes * 60_000) });
    });

    await hold('mine');

    expect(screen.queryAllByRole('button', { name: 'Edit' })).toHaveLength(times);
  },
);

test('a quote loses its text when the original is deleted', async () => {
  const { chat } = await showChat(chat =>
    chat.write(ME, 'really?', { reply_to_id: chat.write(BILAL, 'secret').id }),
  );

  act(() => chat.change(chat.messages[1], { body: null, deleted_for_all: true }));
  await wait();

  expect(screen.getAllByText('This message was deleted')).toHaveLength(2);
});

test('a quote that the member may not see is unavailable', async () => {
  await showChat(chat => chat.write(BILAL, 'as I said', { reply_to_id: BILAL.id }));
  await wait();

  expect(screen.getByText('Message unavailable')).toBeVisible();
});

test('the unread divider stays after the chat has been read', async () => {
  const { server } = await showChat(chat => chat.write(BILAL, 'new'));

  expect(server.socket.sent('read')).toHaveLength(1);
  expect(screen.getByText('Unread messages')).toBeVisible();
});

describe('in a group', () => {
  test("a sender's name shows once for a run of messages", async () => {
    await showGroup(chat => ['one', 'two'].forEach(body => chat.write(BILAL, body)));

    expect(screen.getAllByText('Bilal Khan')).toHaveLength(1);
  });

  test.each([
    ['Bilal Khan made you an admin', 'en', BILAL, ME],
    ['You made Bilal Khan an admin', 'en', ME, BILAL],
    ['Bilal Khan ने आपको एडमिन बनाया', 'hi', BILAL, ME],
    ['आपने Bilal Khan को एडमिन बनाया', 'hi', ME, BILAL],
  ])('a change shows as the line "%s"', async (line, language, actor, subject) => {
    const notice = { kind: 'promoted', profile_id: subject.id };

    await showGroup(chat => chat.write(actor, null, { notice }), aPhoneIn(language));

    expect(screen.getByText(line)).toBeVisible();
  });

  test('the header says who is typing', async () => {
    const { server, chat } = await showGroup(() => {});

    act(() => server.socket.push('typing', { conversation_id: chat.id, profile_id: BILAL.id }));

    expect(screen.getByText('Bilal is typing…')).toBeVisible();
  });
});

// A row asks for the clock's style each time that it renders, which makes renders countable.
describe('rows that render', () => {
  async function countRenders() {
    const { chat, device } = await showChat(chat =>
      [BILAL, ME, BILAL, ME].forEach(sender => chat.write(sender, 'old')),
    );
    await wait();
    return { chat, renders: jest.spyOn(device.locale, 'uses24HourClock') };
  }

  test('are none while the member types', async () => {
    const { renders } = await countRenders();

    await fillIn('Message', 'typing away');
    await wait(1000);

    expect(renders).not.toHaveBeenCalled();
  });

  test('are only the new one when a message arrives', async () => {
    const { chat, renders } = await countRenders();

    act(() => void chat.write(BILAL, 'new'));
    await wait();

    expect(renders).toHaveBeenCalledTimes(1);
  });
});
