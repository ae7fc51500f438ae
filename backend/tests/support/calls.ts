import { sql } from 'drizzle-orm';

import { startSession } from '../../src/modules/auth/sessions.service';
import { aChat, aFriendOf, aMember, queryAsOwner } from './builders';
import { connectWith } from './clients';
import { startGroup } from './groups';
import { server } from './server';

export function dial(phone, chat, media = 'audio') {
  return phone.ask('call.start', { conversation_id: chat.id, media });
}

export function accept(phone, call) {
  return phone.ask('call.accept', { call_id: call.id });
}

export function decline(phone, call) {
  return phone.ask('call.decline', { call_id: call.id });
}

export function hangUp(phone, call) {
  return phone.ask('call.end', { call_id: call.id });
}

export function stateOf(member, call) {
  return call.participants.find(({ profile }) => profile.id === member.id)?.state;
}

export async function anotherPhoneOf(member) {
  const { token } = await startSession(server.database, member.identifier);

  return connectWith(token);
}

/** Asha is calling Bilal. */
export async function aRingingCall() {
  const people = await aChat();

  return { ...people, call: await dial(people.ashaPhone, people.chat) };
}

export async function anActiveCall() {
  const ringing = await aRingingCall();

  return { ...ringing, call: await accept(ringing.bilalPhone, ringing.call) };
}

/** A group of the first person's friends, and a connected phone for each. */
export async function aGroupOf(size: number) {
  const people = [await aMember()];
  while (people.length < size) people.push(await aFriendOf(people[0]));

  const { body: chat } = await startGroup(people[0], people.slice(1)).expect(200);

  return { chat, people, phones: await Promise.all(people.map(person => person.connect())) };
}

/** Moves all of a call's times into the past. */
export function ageCall(call, seconds: number) {
  const gap = sql`make_interval(secs => ${seconds})`;

  return queryAsOwner(sql`
    with aged as (
      update calls set started_at = started_at - ${gap}, answered_at = answered_at - ${gap}
      where id = ${call.id} returning id)
    update call_participants
    set started_at = started_at - ${gap}, joined_at = joined_at - ${gap}, deadline = deadline - ${gap}
    where call_id in (select id from aged)`);
}

/** Runs `cause`, and waits for the update that the server's own check then sends. */
export async function updateAfter(phone, cause) {
  await phone.received('call.updated');
  const update = new Promise(resolve => phone.socket.once('call.updated', resolve));

  await cause();
  return update;
}
