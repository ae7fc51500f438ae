import { randomUUID } from 'node:crypto';

import { createCallEngine } from '@features/calls/engine/callEngine';
import { phaseOf, ringOf } from '@features/calls/store/selectors';
import { openSession } from '@shared/session/session';

import { aPerson } from './builders';
import { settle } from './chatEngine';
import { aDevice } from './device';
import { aServer } from './server';
import { loopCallsBetween } from './server/calls';

export { settle };

/** One person's running call engine, with no screen. */
export function aCallPhone({ person, server }) {
  const device = aDevice();
  const session = openSession({ device, server }, { token: 'token' }, person);
  const engine = createCallEngine(session, device, key => key);
  const current = () => engine.store.getState().current;
  const ring = () => ringOf(engine.store.getState());

  function enter(target) {
    engine.enter(target);
    return settle();
  }

  return {
    person,
    server,
    device,
    engine,
    current,
    ring,
    enter,
    signOut: engine.start(),
    phase: () => current()?.ending?.reason ?? phaseOf(current()),
    dial: (media = 'audio', conversation_id = randomUUID()) => enter({ conversation_id, media }),
    accept: () => enter(ring()),
  };
}

/** Phones that share one chat over the signalling loopback. */
export async function somePhones(count: number) {
  const lines = Array.from({ length: count }, (_, index) => ({
    person: aPerson(`Person${index}`),
    server: aServer(),
  }));
  const loopback = loopCallsBetween(lines);
  const phones = lines.map(aCallPhone);
  await settle();

  return { loopback, phones, asha: phones[0], bilal: phones[1] };
}

/** Asha has called, and everyone has accepted. */
export async function aCallOf(count: number, media = 'video') {
  const people = await somePhones(count);

  await people.asha.dial(media);
  for (const phone of people.phones.slice(1)) await phone.accept();
  return people;
}
