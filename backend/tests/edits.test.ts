import { sql } from 'drizzle-orm';

import { aChat, historyOf, itemsOf, queryAsOwner } from './support/builders';
import { download, upload } from './support/files';
import { withServer } from './support/server';

withServer();

async function ashaWrote(minutesAgo = 0) {
  const scene = await aChat();
  const file = await upload(scene.asha, Buffer.from('notes'));
  const { id: message_id } = await scene.ashaPhone.send(scene.chat, 'secret', {
    attachment_id: file.id,
  });

  await queryAsOwner(
    sql`update members set joined_at = '2020-01-01' where conversation_id = ${scene.chat.id}`,
  );
  await queryAsOwner(
    sql`update messages set sent_at = sent_at - make_interval(mins => ${minutesAgo}) where id = ${message_id}`,
  );

  return {
    ...scene,
    file,
    message_id,
    edit: (phone, body) => phone.ask('message.edit', { message_id, body }),
    remove: (phone, scope) => phone.ask('message.delete', { message_id, scope }),
  };
}

describe('an edit', () => {
  test('after 14 minutes reaches the other side, marked as edited', async () => {
    const { ashaPhone, bilalPhone, edit } = await ashaWrote(14);

    await edit(ashaPhone, 'changed');

    expect(await bilalPhone.received('message.updated')).toMatchObject([
      { body: 'changed', edited_at: expect.any(String) },
    ]);
  });

  test('after 16 minutes is refused', async () => {
    const { ashaPhone, edit } = await ashaWrote(16);

    expect((await edit(ashaPhone, 'late')).error.code).toBe('edit_window_closed');
  });

  test("of somebody else's message is refused", async () => {
    const { bilalPhone, edit } = await ashaWrote();

    expect((await edit(bilalPhone, 'forged')).error.code).toBe('not_your_message');
  });

  test('is refused in a direct chat after a block', async () => {
    const { asha, bilal, ashaPhone, edit } = await ashaWrote();
    await bilal.http.put(`/blocks/${asha.id}`);

    expect(await edit(ashaPhone, 'a threat')).toMatchObject({
      error: { code: 'member_unavailable' },
    });
  });

  test('never brings a deleted message back', async () => {
    const { asha, bilal, chat, ashaPhone, edit, remove } = await ashaWrote();
    const tablet = await asha.connect();

    await Promise.all([remove(ashaPhone, 'everyone'), edit(tablet, 'back')]);
    await edit(tablet, 'back again');

    expect(await historyOf(bilal, chat)).toMatchObject([{ deleted_for_all: true, body: null }]);
  });
});

describe('delete for everyone', () => {
  async function deleted() {
    const scene = await ashaWrote(23 * 60);
    await scene.bilal.http.put(`/stars/${scene.message_id}`).expect(204);
    await scene.remove(scene.ashaPhone, 'everyone');
    return scene;
  }

  test('takes the text out of the chat list and the unread count', async () => {
    const { bilal } = await deleted();

    expect(await itemsOf(bilal, '/conversations')).toMatchObject([
      { last_message: { deleted_for_all: true, body: null }, unread_count: 0 },
    ]);
  });

  test('takes the file from both sides', async () => {
    const { asha, bilal, file } = await deleted();

    const answers = await Promise.all([download(asha, file.url), download(bilal, file.url)]);

    expect(answers.map(answer => answer.status)).toEqual([404, 404]);
  });

  test('takes the message out of Starred messages', async () => {
    const { bilal } = await deleted();

    expect(await itemsOf(bilal, '/stars')).toEqual([]);
  });

  test('can be repeated', async () => {
    const { ashaPhone, remove } = await deleted();

    expect(await remove(ashaPhone, 'everyone')).toEqual({});
  });

  test('is refused after 24 hours', async () => {
    const { ashaPhone, remove } = await ashaWrote(24 * 60 + 1);

    expect((await remove(ashaPhone, 'everyone')).error.code).toBe('delete_window_closed');
  });

  test("is refused for somebody else's message", async () => {
    const { bilalPhone, remove } = await ashaWrote();

    expect((await remove(bilalPhone, 'everyone')).error.code).toBe('not_your_message');
  });
});

describe('delete for me', () => {
  async function hiddenByBilal() {
    const scene = await ashaWrote();
    await scene.remove(scene.bilalPhone, 'me');
    return scene;
  }

  test('hides the message from that member alone', async () => {
    const { asha, bilal, chat } = await hiddenByBilal();

    expect(await historyOf(bilal, chat)).toEqual([]);
    expect(await historyOf(asha, chat)).toHaveLength(1);
  });

  test('takes it out of their chat list', async () => {
    const { bilal } = await hiddenByBilal();

    expect(await itemsOf(bilal, '/conversations')).toMatchObject([
      { last_message: null, unread_count: 0 },
    ]);
  });

  test('reaches their other devices through catch-up', async () => {
    const { bilal, chat, message_id } = await hiddenByBilal();

    const { body } = await bilal.http.post('/catch-up').send({ revisions: { [chat.id]: 1 } });

    expect(body.changes).toMatchObject([{ hidden_ids: [message_id] }]);
  });

  test('is not undone by an edit', async () => {
    const { ashaPhone, bilalPhone, edit } = await hiddenByBilal();

    await edit(ashaPhone, 'look again');

    expect(await bilalPhone.received('message.updated')).toEqual([]);
  });
});
