import { itemsOf } from './support/builders';
import {
  accept,
  ageCall,
  aGroupOf,
  decline,
  dial,
  hangUp,
  stateOf,
  updateAfter,
} from './support/calls';
import { withServer } from './support/server';

withServer();
afterEach(() => jest.restoreAllMocks());

async function aCallOfThree() {
  const group = await aGroupOf(3);
  const call = await dial(group.phones[0], group.chat);
  for (const phone of group.phones.slice(1)) await accept(phone, call);

  return { ...group, call };
}

/** Time passes, in which the server hears only from these phones. */
async function hearOnlyFrom(phones, call, seconds) {
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + seconds * 1000);

  for (const phone of phones) await phone.ask('call.ping', {});
  await ageCall(call, seconds);
}

test('a group call rings on after one refusal', async () => {
  const { chat, people, phones } = await aGroupOf(3);

  await decline(phones[1], await dial(phones[0], chat));

  expect(await itemsOf(people[0], '/calls')).toMatchObject([{ status: 'ringing' }]);
  expect(await itemsOf(people[1], '/calls')).toMatchObject([{ status: 'declined' }]);
});

test('someone who left can find the call and join it again', async () => {
  const { people, phones, call } = await aCallOfThree();
  await hangUp(phones[2], call);

  const { calls } = await phones[2].ask('call.sync', { call_id: null });

  expect(stateOf(people[2], await accept(phones[2], calls[0]))).toBe('joined');
});

test('the call ends when one person is left', async () => {
  const { people, phones, call } = await aCallOfThree();

  await hangUp(phones[0], call);
  await hangUp(phones[1], call);

  expect(await itemsOf(people[2], '/calls')).toMatchObject([{ status: 'ended' }]);
});

test('of nine people who accept at once, the ninth finds the call full', async () => {
  const { chat, phones } = await aGroupOf(9);
  const call = await dial(phones[0], chat);

  const answers = await Promise.all(phones.slice(1).map(phone => accept(phone, call)));

  expect(answers.flatMap(answer => answer.error?.message ?? [])).toEqual(['Call is full']);
});

test('when one of three loses the network for good, the call goes on without them', async () => {
  const { people, phones, call } = await aCallOfThree();
  phones[2].socket.close();

  const update = await updateAfter(phones[0], () => ageCall(call, 34));

  expect(people.map(person => stateOf(person, update))).toEqual(['joined', 'joined', 'left']);
  expect(update.status).toBe('active');
});

test('someone whose connection goes silent has left, though it never closed', async () => {
  const { people, phones, call } = await aCallOfThree();

  const update = await updateAfter(phones[0], () => hearOnlyFrom(phones.slice(0, 2), call, 34));

  expect(people.map(person => stateOf(person, update))).toEqual(['joined', 'joined', 'left']);
});

test('someone who is removed from the group is dropped from its call', async () => {
  const { chat, people, phones } = await aCallOfThree();

  const update = await updateAfter(phones[2], () =>
    people[0].http.delete(`/conversations/${chat.id}/members/${people[2].id}`),
  );

  expect(stateOf(people[2], update)).toBe('left');
});

test('someone who blocked the caller is not rung', async () => {
  const { chat, people, phones } = await aGroupOf(3);
  await people[1].http.put(`/blocks/${people[0].id}`);

  await dial(phones[0], chat);

  expect(await phones[1].received('call.ring')).toEqual([]);
  expect(await phones[2].received('call.ring')).toHaveLength(1);
});

test("each person's duration is their own time in the call", async () => {
  const { phones, call } = await aCallOfThree();

  await ageCall(call, 10);
  const early = await hangUp(phones[2], call);
  await ageCall(call, 10);
  const late = await hangUp(phones[1], call);

  expect(early.duration_s).toBeGreaterThanOrEqual(10);
  expect(late.duration_s - early.duration_s).toBeGreaterThanOrEqual(10);
});

test('each person is shown as rung once their own phone rings', async () => {
  const { chat, people, phones } = await aGroupOf(3);
  const call = await dial(phones[0], chat);

  const { body } = await people[2].http.post(`/calls/${call.id}/ringing`);

  const rung = body.participants.filter(one => one.has_rung);
  expect(rung).toMatchObject([{ profile: { id: people[2].id } }]);
});

describe('when the second member has blocked the third', () => {
  async function aCallStartedBy(place) {
    const group = await aGroupOf(3);
    await group.people[1].http.put(`/blocks/${group.people[2].id}`);

    return { ...group, call: await dial(group.phones[place], group.chat, 'video') };
  }

  test('the blocked one cannot get into a call that the blocker is in', async () => {
    const { phones, chat, call } = await aCallStartedBy(1);

    const answers = [await accept(phones[2], call), await dial(phones[2], chat)];

    expect(answers.map(({ error }) => error.code)).toEqual([
      'call_unavailable',
      'call_unavailable',
    ]);
  });

  test('blocking back does not let them in', async () => {
    const { people, phones, call } = await aCallStartedBy(1);
    await people[2].http.put(`/blocks/${people[1].id}`);

    const answer = await phones[2].ask('call.accept', { call_id: call.id, despite_block: true });

    expect(answer.error.code).toBe('call_unavailable');
  });

  test('the blocker joins the blocked one only knowingly', async () => {
    const { people, phones, call } = await aCallStartedBy(2);
    expect((await accept(phones[1], call)).error.code).toBe('blocked_in_call');

    const joined = await phones[1].ask('call.accept', { call_id: call.id, despite_block: true });

    expect(stateOf(people[1], joined)).toBe('joined');
  });
});

test('blocking someone in the call takes the blocker out of it', async () => {
  const { people, phones } = await aCallOfThree();

  const update = await updateAfter(phones[0], () => people[1].http.put(`/blocks/${people[2].id}`));

  expect(people.map(person => stateOf(person, update))).toEqual(['joined', 'left', 'joined']);
});

test("the history follows a group's new name", async () => {
  const { chat, people } = await aCallOfThree();

  await people[0].http.patch(`/conversations/${chat.id}`).send({ title: 'Manali Plan' });

  expect(await itemsOf(people[1], '/calls')).toMatchObject([
    { title: 'Manali Plan', has_left_group: false },
  ]);
});

test('the history of someone who left says so, and keeps the old name', async () => {
  const { chat, people } = await aCallOfThree();
  await people[1].http.delete(`/conversations/${chat.id}/members/${people[1].id}`);

  await people[0].http.patch(`/conversations/${chat.id}`).send({ title: 'Manali Plan' });

  expect(await itemsOf(people[1], '/calls')).toMatchObject([
    { title: chat.title, has_left_group: true },
  ]);
});
