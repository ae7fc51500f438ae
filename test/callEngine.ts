import { randomUUID } from 'node:crypto';

import { createCallEngine } from '@features/calls/engine/callEngine';
import { phaseOf, ringOf } from '@features/calls/store/selectors';

import { aPerson } from './builders';
import { settle } from './chatEngine';
import { aDevice } from './device';
import { aServer } from './server';
import { loopCallsBetween } from './server/calls';
import { aSession } from './session';

export { settle };

/** One person's running call engine, with no screen. */
export async function aCallPhone({ person, server }) {
  const device = aDevice();
  const session = await aSession({ device, server }, [createCallEngine], person);
  const engine = session.engineOf(createCallEngine);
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
    signOut: session.close,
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
  const phones = await Promise.all(lines.map(aCallPhone));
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

export function connectedLinks(phone) {
  return Object.values(phone.current().links).filter(link => link.isConnected).length;
}
