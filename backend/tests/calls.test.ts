import { aChat, aFriendOf, aMember, itemsOf, startChat } from './support/builders';
import {
  accept,
  ageCall,
  anActiveCall,
  anotherPhoneOf,
  aRingingCall,
  decline,
  dial,
  hangUp,
  stateOf,
} from './support/calls';
import { withServer } from './support/server';

withServer();

const SWITCHES = { is_muted: false, is_camera_on: false };
const OFFER = { type: 'offer', sdp: 'v=0' };

describe('ringing', () => {
  test("reaches all of the other person's devices", async () => {
    const { bilal, chat, ashaPhone, bilalPhone } = await aChat();
    const tablet = await anotherPhoneOf(bilal);

    const call = await dial(ashaPhone, chat, 'video');

    const ring = { id: call.id, media: 'video', status: 'ringing', direction: 'incoming' };
    expect(await bilalPhone.received('call.ring')).toMatchObject([ring]);
    expect(await tablet.received('call.ring')).toMatchObject([ring]);
    expect(await ashaPhone.received('call.ring')).toEqual([]);
  });

  test('is reported to the caller once a phone rings', async () => {
    const { bilal, call, ashaPhone } = await aRingingCall();

    await bilal.http.post(`/calls/${call.id}/ringing`);

    expect(await ashaPhone.received('call.updated')).toMatchObject([
      { has_rung: false },
      { has_rung: true },
    ]);
  });

  test('makes one call of two people who call each other at once', async () => {
    const { chat, ashaPhone, bilalPhone, asha } = await aChat();

    const [hers, his] = await Promise.all([dial(ashaPhone, chat), dial(bilalPhone, chat)]);

    expect(hers.id).toBe(his.id);
    expect(await itemsOf(asha, '/calls')).toMatchObject([{ status: 'active' }]);
  });

  test('finds someone in another call busy, and leaves them a missed call', async () => {
    const { bilal, bilalPhone } = await anActiveCall();
    const chitra = await aFriendOf(bilal);

    const call = await dial(await chitra.connect(), (await startChat(chitra, bilal)).body);

    expect([call.status, stateOf(bilal, call)]).toEqual(['missed', 'busy']);
    expect(await bilalPhone.received('call.missed')).toMatchObject([{ id: call.id }]);
  });

  test('is refused across a block', async () => {
    const { asha, bilal, chat, ashaPhone, bilalPhone } = await aChat();
    await bilal.http.put(`/blocks/${asha.id}`);

    expect((await dial(ashaPhone, chat)).error.code).toBe('member_unavailable');
    expect(await bilalPhone.received('call.ring')).toEqual([]);
  });

  test('is refused once the friendship has ended', async () => {
    const { asha, chat, ashaPhone } = await aChat();
    const [friendship] = await itemsOf(asha, '/friendships');
    await asha.http.delete(`/friendships/${friendship.id}`);

    expect((await dial(ashaPhone, chat)).error.code).toBe('not_friends');
  });

  test('is refused to someone who is in a call already', async () => {
    const { asha, ashaPhone } = await anActiveCall();
    const { body: chat } = await startChat(asha, await aFriendOf(asha));

    expect((await dial(ashaPhone, chat)).error.code).toBe('already_in_call');
  });
});

describe('the first answer settles it', () => {
  test('a second device cannot accept too', async () => {
    const { bilal, call } = await anActiveCall();

    const answer = await accept(await anotherPhoneOf(bilal), call);

    expect(answer.error.code).toBe('already_in_call');
  });

  test.each([decline, hangUp])('%p on a second device leaves the call alone', async refuse => {
    const { bilal, call } = await anActiveCall();

    expect((await refuse(await anotherPhoneOf(bilal), call)).status).toBe('active');
  });

  test('a call that was declined from a notification cannot be accepted', async () => {
    const { bilal, call, bilalPhone } = await aRingingCall();

    const { body } = await bilal.http.post(`/calls/${call.id}/decline`);

    expect(body.status).toBe('declined');
    expect((await accept(bilalPhone, call)).error.code).toBe('call_ended');
  });
});

describe('hanging up', () => {
  test('before an answer leaves a missed call', async () => {
    const { call, ashaPhone, bilalPhone } = await aRingingCall();

    await hangUp(ashaPhone, call);

    expect(await bilalPhone.received('call.updated')).toMatchObject([{ status: 'missed' }]);
  });

  test('on both sides at once ends the call once', async () => {
    const { call, ashaPhone, bilalPhone } = await anActiveCall();

    const answers = await Promise.all([hangUp(ashaPhone, call), hangUp(bilalPhone, call)]);

    const ended = { status: 'ended', revision: call.revision + 1 };
    expect(answers).toMatchObject([ended, ended]);
  });

  test('is made up for when a device reconnects without its call', async () => {
    const { bilal, ashaPhone } = await anActiveCall();

    await ashaPhone.ask('call.sync', { call_id: null });

    expect(await itemsOf(bilal, '/calls')).toMatchObject([{ status: 'ended' }]);
  });
});

describe('during a call', () => {
  test('a signal reaches only the device that answered', async () => {
    const { asha, bilal, call, ashaPhone, bilalPhone } = await anActiveCall();
    const tablet = await anotherPhoneOf(bilal);

    await ashaPhone.ask('call.offer', { call_id: call.id, to: bilal.id, description: OFFER });

    expect(await bilalPhone.received('call.offer')).toMatchObject([
      { from: asha.id, description: OFFER },
    ]);
    expect(await tablet.received('call.offer')).toEqual([]);
  });

  test('no signal goes to someone who has not answered', async () => {
    const { bilal, call, ashaPhone } = await aRingingCall();

    const answer = await ashaPhone.ask('call.restart', { call_id: call.id, to: bilal.id });

    expect(answer.error.code).toBe('not_found');
  });

  test('the others see who is muted', async () => {
    const { call, ashaPhone, bilalPhone } = await anActiveCall();

    await ashaPhone.ask('call.switches', { call_id: call.id, is_muted: true, is_camera_on: false });

    const { participants } = (await bilalPhone.received('call.updated')).at(-1);
    expect(participants).toMatchObject([{ is_muted: true }, { is_muted: false }]);
  });

  test('the others see who is on hold', async () => {
    const { call, ashaPhone, bilalPhone } = await anActiveCall();

    await ashaPhone.ask('call.switches', { ...SWITCHES, call_id: call.id, is_on_hold: true });

    const { participants } = (await bilalPhone.received('call.updated')).at(-1);
    expect(participants).toMatchObject([{ is_on_hold: true }, { is_on_hold: false }]);
  });

  test('no time counts if the media never connects', async () => {
    const { bilal, call, ashaPhone, bilalPhone } = await anActiveCall();
    for (const phone of [ashaPhone, bilalPhone]) {
      await phone.ask('call.switches', { ...SWITCHES, call_id: call.id, has_connected: false });
    }
    await ageCall(call, 20);

    expect((await hangUp(ashaPhone, call)).duration_s).toBe(0);
    expect(await itemsOf(bilal, '/calls')).toMatchObject([{ duration_s: 0 }]);
  });

  test.each(['call.start', 'call.accept', 'call.decline', 'call.end', 'call.offer'])(
    "an outsider's %s finds nothing",
    async event => {
      const { bilal, call } = await anActiveCall();
      const outsider = await (await aMember()).connect();

      const answer = await outsider.ask(event, {
        ...call,
        call_id: call.id,
        to: bilal.id,
        description: OFFER,
      });

      expect(answer.error.code).toBe('not_found');
    },
  );
});
