import type { ErrorCode } from '@tapri/contract';
import { cargoQueue } from 'async';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { Refusal } from '../errors';
import type { Database } from './database';

const GROUPS_IN_FLIGHT = 4;
const MAX_GROUP_SIZE = 25;

interface Waiting<Input, Result> {
  input: Input;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Calls a SQL function that takes and returns JSON, for the few events that phones send all day.
 * The function switches to the member role itself, so every policy applies, and returns
 * `{ refusal }` rather than raising. Calls that have to wait share a round trip and a commit.
 *
 * `rowOf` gives the id of the row that a call locks. Every group locks in the same order, so no
 * two can deadlock.
 */
export function prepareHotPath<Input, Result extends object>(
  { asOwner }: Database,
  name: string,
  rowOf: (input: Input) => string,
): (input: Input) => Promise<Result> {
  const query = asOwner
    .select({ outcome: sql<Result & { refusal?: ErrorCode }>`${sql.identifier(name)}(input)` })
    .from(sql`json_array_elements(${sql.placeholder('inputs')}) input`)
    .prepare(name);

  async function run(waiting: Waiting<Input, Result>[]): Promise<void> {
    const group = sortBy(waiting, [call => rowOf(call.input)]);

    try {
      const rows = await query.execute({ inputs: JSON.stringify(group.map(call => call.input)) });

      rows.forEach(({ outcome }, index) => {
        if (outcome.refusal) group[index]?.reject(new Refusal(outcome.refusal));
        else group[index]?.resolve(outcome);
      });
    } catch (error) {
      // One call must not fail another, so each is tried again alone.
      if (group.length === 1) group[0]?.reject(error);
      else await Promise.all(group.map(call => run([call])));
    }
  }

  const queue = cargoQueue<Waiting<Input, Result>>(
    (group, done) => void run(group).finally(done),
    GROUPS_IN_FLIGHT,
    MAX_GROUP_SIZE,
  );

  return input => new Promise((resolve, reject) => void queue.push({ input, resolve, reject }));
}
