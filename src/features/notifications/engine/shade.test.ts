import { BILAL } from '@test/builders';
import { settle } from '@test/chatEngine';
import { aPocketedPhone } from '@test/pocketedPhone';
import { aServer } from '@test/server';

/** Bilal's "chai?" is in the shade. */
async function aNotifiedPhone() {
  const server = aServer();
  const chat = server.addChat(BILAL);
  const { id, sent_at } = chat.write(BILAL, 'chai?');
  const phone = await aPocketedPhone({ server });
  const unread = [{ id, sent_at, sender_name: 'Bilal Khan', preview: 'chai?' }];
  await phone.deliver({
    kind: 'chat',
    conversation_id: chat.id,
    title: null,
    has_news: true,
    unread,
  });

  function press(action, text?) {
    void phone.device.notifications.press('chat', chat.id, action, text);
    return settle();
  }

  return { ...phone, chat, messageId: id, press, sent: server.socket.sent };
}

test('a reply is sent without a screen, and its notification goes', async () => {
  const { chat, press, sent, shown } = await aNotifiedPhone();

  await press('reply', ' coming ');

  expect(sent('message.send')).toMatchObject([{ conversation_id: chat.id, body: 'coming' }]);
  expect(shown()).toEqual([]);
});

test('a reply written offline outlives the process, and is sent once', async () => {
  const { app, device, server, press, sent } = await aNotifiedPhone();
  server.goDown();
  await press('reply', 'coming');
  await app.account.close();

  server.comeBack();
  await aPocketedPhone({ device, server });

  expect(sent('message.send')).toMatchObject([{ body: 'coming' }]);
});

test("a reply that is too long to send is added to the chat's draft", async () => {
  const { app, chat, press } = await aNotifiedPhone();
  const { drafts } = app.account.store.getState().session;
  const text = 'a'.repeat(4097);
  drafts.change(chat.id, { text: 'half a thought' });

  await press('reply', text);

  expect(drafts.store.getState()[chat.id].text).toBe(`half a thought\n${text}`);
});

test.each(['markRead', 'reply'])(
  '%s reads only as far as the notification showed',
  async action => {
    const { chat, messageId, press, sent } = await aNotifiedPhone();
    chat.write(BILAL, 'or coffee?');

    await press(action);

    expect(sent('read')).toEqual([{ conversation_id: chat.id, message_id: messageId }]);
    expect(sent('message.send')).toEqual([]);
  },
);
