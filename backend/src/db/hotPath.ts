import type { ErrorCode } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { Refusal } from '../errors';
import type { Database } from './database';
import { inGroups } from './inGroups';

/**
 * Calls a SQL function that takes and returns JSON, for the few events that phones send all day.
 * The function switches to the member role itself, so every policy applies, and returns
 * `{ refusal }` rather than raising. Calls that have to wait share a round trip and a commit.
 *
 * `rowOf` gives the id of the row that a call locks. Every group locks in the same order, so no
 * two can deadlock.
 */
export function prepareHotPath<Input extends object, Result extends object>(
  { asOwner }: Database,
  name: string,
  rowOf: (input: Input) => string,
): (input: Input) => Promise<Result> {
  const query = asOwner
    .select({ outcome: sql<Result & { refusal?: ErrorCode }>`${sql.identifier(name)}(input)` })
    .from(sql`json_array_elements(${sql.placeholder('inputs')}) input`)
    .prepare(name);

  const call = inGroups(async (inputs: Input[]) => {
    const inLockOrder = sortBy(inputs, [rowOf]);
    const rows = await query.execute({ inputs: JSON.stringify(inLockOrder) });

    return inputs.map(input => rows[inLockOrder.indexOf(input)]?.outcome);
  });

  return async input => {
    const outcome = await call(input);
    if (!outcome) throw new Error(`${name} returned no row.`);
    if (outcome.refusal) throw new Refusal(outcome.refusal);

    return outcome;
  };
}
