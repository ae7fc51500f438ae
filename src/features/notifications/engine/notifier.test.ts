import { BILAL } from '@test/builders';
import { settle } from '@test/chatEngine';
import { aPocketedPhone } from '@test/pocketedPhone';
import { aServer } from '@test/server';
import { aCall } from '@test/server/calls';

function aChatPush(previews, fields = {}) {
  const unread = previews.map((preview, index) => ({
    sender_name: 'Bilal Khan',
    sent_at: new Date(index + 1).toISOString(),
    preview,
  }));

  return { kind: 'chat', conversation_id: 'chat', title: null, has_news: true, unread, ...fields };
}

/** The first `count` messages of `aChatPush` have been read. */
function aReadPush(count) {
  return {
    kind: 'chat_read',
    conversation_id: 'chat',
    last_read_at: new Date(count).toISOString(),
  };
}

function aRingPush() {
  return { kind: 'ring', call: aCall(), time_left_ms: 40_000 };
}

describe('messages', () => {
  test('are grouped by chat', async () => {
    const { deliver, shown } = await aPocketedPhone();

    await deliver(aChatPush(['hi']));
    await deliver(aChatPush(['hi', 'chai?']));
    await deliver(aChatPush(['train'], { conversation_id: 'group', title: 'Goa Plan' }));

    expect(shown()).toMatchObject([
      { title: 'Bilal Khan', thread: { lines: [{ text: 'hi' }, { text: 'chai?' }] } },
      { title: 'Goa Plan', body: 'Bilal Khan: train' },
    ]);
  });

  test.each([
    [{ preview: null }, 'New message'],
    [{ card_kind: 'split' }, 'Split a bill'],
    [{ file_kind: 'image' }, 'Sent a photo'],
    [{ file_kind: 'voice' }, 'Sent a voice note'],
    [{ file_kind: 'file' }, 'Sent a file'],
    [{ file_kind: 'hologram' }, 'New message'],
  ])('with %j read "%s"', async (fields, body) => {
    const { deliver, shown } = await aPocketedPhone();
    const push = aChatPush(['']);

    await deliver({ ...push, unread: [{ ...push.unread[0], ...fields }] });

    expect(shown()).toMatchObject([{ body }]);
  });

  test('lose a deleted line without a sound', async () => {
    const { deliver, shown } = await aPocketedPhone();
    await deliver(aChatPush(['hi', 'oops']));

    await deliver(aChatPush(['hi']));

    expect(shown()).toMatchObject([{ body: 'hi', isQuiet: true }]);
  });

  test('are not announced by a push that only corrects', async () => {
    const { deliver, shown } = await aPocketedPhone();

    await deliver(aChatPush(['from yesterday'], { has_news: false }));

    expect(shown()).toEqual([]);
  });

  test('go once nothing is unread', async () => {
    const { deliver, shown } = await aPocketedPhone();
    await deliver(aChatPush(['hi']));

    await deliver(aChatPush([]));

    expect(shown()).toEqual([]);
  });

  test('lose the lines that are read on another device', async () => {
    const { deliver, shown } = await aPocketedPhone();
    await deliver(aChatPush(['hi', 'chai?']));

    await deliver(aReadPush(1));

    expect(shown()).toMatchObject([{ isQuiet: true, thread: { lines: [{ text: 'chai?' }] } }]);
  });

  test('go once all are read on another device', async () => {
    const { deliver, shown } = await aPocketedPhone();
    await deliver(aChatPush(['hi', 'chai?']));

    await deliver(aReadPush(2));

    expect(shown()).toEqual([]);
  });

  test('that were swiped away do not come back for an edit', async () => {
    const { device, deliver, shown } = await aPocketedPhone();
    await deliver(aChatPush(['hi']));
    await device.notifications.dismiss(shown()[0]);

    await deliver(aChatPush(['hello']));

    expect(shown()).toEqual([]);
  });
});

describe('a call', () => {
  test('rings for the time that it has left, and the caller is told', async () => {
    const { server, deliver, shown } = await aPocketedPhone();
    const ring = aRingPush();

    await deliver(ring);

    expect(shown()).toMatchObject([{ title: 'Bilal Khan', ring: { durationMs: 40_000 } }]);
    expect(server.received(`POST /calls/${ring.call.id}/ringing`)).toHaveLength(1);
  });

  test('is not reported as ringing by a phone whose notifications are off', async () => {
    const { device, server, deliver } = await aPocketedPhone();
    const ring = aRingPush();
    device.notifications.isAllowed = async () => false;

    await deliver(ring);

    expect(server.received(`POST /calls/${ring.call.id}/ringing`)).toEqual([]);
  });

  test('is declined without a screen', async () => {
    const { device, server, deliver, shown } = await aPocketedPhone();
    const ring = aRingPush();
    await deliver(ring);

    await device.notifications.press('ring', ring.call.id, 'decline');

    expect(server.received(`POST /calls/${ring.call.id}/decline`)).toHaveLength(1);
    expect(shown()).toEqual([]);
  });

  test('that was declined without a connection is declined once there is one', async () => {
    const { device, server, deliver } = await aPocketedPhone();
    const ring = aRingPush();
    const { id, started_at } = ring.call;
    server.socket.handlers['call.sync'] = () => ({ calls: [ring.call], server_time: started_at });
    await deliver(ring);
    server.goDown();
    await device.notifications.press('ring', id, 'decline');

    server.comeBack();
    await settle();

    expect(server.socket.sent('call.decline')).toContainEqual({ call_id: id });
  });

  test("rings while a message's notification still waits for the server", async () => {
    const server = aServer({ 'GET /notification-preferences': () => new Promise(() => {}) });
    const chat = server.addChat(BILAL);
    const { deliver, shown } = await aPocketedPhone({ server });
    chat.write(BILAL, 'pick up!');

    await deliver(aRingPush());

    expect(shown()).toMatchObject([{ kind: 'ring' }]);
  });

  test('stops ringing when it is settled elsewhere', async () => {
    const { deliver, shown } = await aPocketedPhone();
    const ring = aRingPush();
    await deliver(ring);

    await deliver({ kind: 'ring_over', call_id: ring.call.id });

    expect(shown()).toEqual([]);
  });

  test("gives way to the app's own ringer when the app comes to the front", async () => {
    const { device, deliver, shown } = await aPocketedPhone();
    await deliver(aRingPush());

    device.lifecycle.setState({ isInFront: true });
    await settle();

    expect(shown()).toEqual([]);
  });

  test('that was missed shows until the Calls tab is seen', async () => {
    const { deliver, shown } = await aPocketedPhone();
    await deliver({ kind: 'missed_call', call: aCall({ status: 'missed' }) });
    expect(shown()).toMatchObject([{ body: 'Missed audio call' }]);

    await deliver({ kind: 'calls_seen' });

    expect(shown()).toEqual([]);
  });
});
