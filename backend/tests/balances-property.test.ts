import { pickBy, range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { aFriendOf, aMember } from './support/builders';
import { aPayment } from './support/cards';
import { startGroup } from './support/groups';
import { withServer } from './support/server';

withServer();

const anyStep = fc.record({
  kind: fc.constantFrom('bill', 'bill', 'bill', 'payment', 'payment', 'cancel', 'delete', 'leave'),
  actor: fc.nat(),
  other: fc.nat(),
  amounts: fc.array(fc.integer({ min: 100, max: 1_000_000 }), { minLength: 1, maxLength: 6 }),
});

const pick = (items, number) => items[number % items.length];

/** Does each step through the server, and keeps beside it the entries that should still count. */
async function play(people, steps) {
  const { body: group } = await startGroup(people[0], people.slice(1));
  const path = `/conversations/${group.id}`;
  let present = people;
  let entries = [];

  for (const step of steps) {
    const actor = pick(present, step.actor);
    const others = present.filter(person => person !== actor);
    const other = pick(others, step.other);
    const own = pick(
      entries.filter(entry => entry.actor === actor),
      step.other,
    );

    async function enter(card, payerId, shares) {
      const { message } = await actor.phone.send(group, null, { card });
      entries.push({ id: message.id, actor, payerId, shares });
    }

    if (step.kind === 'bill') {
      const paid_by = pick(present, step.other).id;
      const shares = step.amounts
        .slice(0, present.length)
        .map((paise, index) => ({ profile_id: pick(present, step.actor + index).id, paise }));
      await enter({ kind: 'split', title: 'Chai', paid_by, shares }, paid_by, shares);
    } else if (step.kind === 'payment') {
      const [paise] = step.amounts;
      await enter(aPayment(actor, other, paise), actor.id, [{ profile_id: other.id, paise }]);
    } else if (step.kind === 'leave' && others.length > 1) {
      await actor.http.delete(`${path}/members/${actor.id}`).expect(204);
      present = others;
    } else if (own) {
      if (step.kind === 'cancel') await actor.http.delete(`${path}/ledger/${own.id}`).expect(204);
      else await actor.phone.ask('message.delete', { message_id: own.id, scope: 'everyone' });
      entries = entries.filter(entry => entry !== own);
    }
  }

  const answers = await Promise.all(present.map(person => person.http.get(`${path}/balances`)));
  return { entries, seen: answers.map(answer => answer.body) };
}

/** The totals of some `[id, paise]` pairs, without the people who come to zero. */
function totalsOf(moves) {
  const totals = {};
  for (const [id, paise] of moves) totals[id] = (totals[id] ?? 0) + paise;

  return pickBy(totals, paise => paise !== 0);
}

test('through bills, payments, cancellations and leavers, balances are right and settle', async () => {
  const founder = await aMember();
  const people = [founder, ...(await Promise.all(range(5).map(() => aFriendOf(founder))))];
  for (const person of people) person.phone = await person.connect();

  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 15, maxLength: 30 }),
    async steps => {
      const { entries, seen } = await play(people, steps);
      const [{ items, transfers }] = seen;
      const held = items.map(({ profile_id, paise }) => [profile_id, paise]);
      const owed = entries.flatMap(({ payerId, shares }) =>
        shares.flatMap(({ profile_id, paise }) => [
          [payerId, paise],
          [profile_id, -paise],
        ]),
      );
      const paid = transfers.flatMap(({ from, to, paise }) => [
        [from, paise],
        [to, -paise],
      ]);

      expect(seen).toEqual(seen.map(() => seen[0]));
      expect(sumBy(items, item => item.paise)).toBe(0);
      expect(totalsOf(held)).toEqual(totalsOf(owed));
      expect(totalsOf([...held, ...paid])).toEqual({});
    },
  );

  await fc.assert(property, { seed: 19, numRuns: 20, endOnFailure: true });
});
