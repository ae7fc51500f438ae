import type { ErrorCode } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { Refusal } from '../errors';
import { createTurns } from '../turns';
import type { Database, Prepared, Queries } from './database';
import { isLockedOut } from './failures';
import { inGroups } from './inGroups';

const FOR_A_HELD_ROW = { atOnce: 1, waiting: 32 };

interface Row<Result> {
  outcome: Result & { refusal?: ErrorCode };
}

/**
 * Calls a SQL function that takes and returns JSON, for the few events that phones send all day.
 * The function switches to the member role itself, so every policy applies, and returns
 * `{ refusal }` rather than raising. Calls that have to wait share a round trip and a commit.
 *
 * `rowOf` names the row that a call locks. Every group locks in the same order, so no two can
 * deadlock. Calls for a row that something else holds wait apart, where they delay no group.
 */
export function prepareHotPath<Input extends object, Result extends object>(
  { hot, asOwner }: Database,
  name: string,
  rowOf: (input: Input) => string,
  groupsInFlight?: number,
): (input: Input) => Promise<Result> {
  const [hasty, patient] = [callEach<Result>(hot, name), callEach<Result>(asOwner, name)];
  const heldRows = createTurns(FOR_A_HELD_ROW);

  const callInGroup = inGroups(async (inputs: Input[]) => {
    const inLockOrder = sortBy(inputs, [rowOf]);
    const rows = await hasty.execute({ inputs: JSON.stringify(inLockOrder) });

    return inputs.map(input => rows[inLockOrder.indexOf(input)]);
  }, groupsInFlight);

  async function callApart(input: Input): Promise<Row<Result> | undefined> {
    const inputs = JSON.stringify([input]);
    const [row] = await heldRows.take(rowOf(input), () => patient.execute({ inputs }));

    return row;
  }

  function call(input: Input): Promise<Row<Result> | undefined> {
    if (heldRows.isTaken(rowOf(input))) return callApart(input);

    return callInGroup(input).catch((error: unknown) => {
      if (isLockedOut(error)) return callApart(input);
      throw error;
    });
  }

  return async input => {
    const row = await call(input);
    if (!row) throw new Error(`${name} returned no row.`);
    if (row.outcome.refusal) throw new Refusal(row.outcome.refusal);

    return row.outcome;
  };
}

function callEach<Result>(db: Queries, name: string): Prepared<Row<Result>> {
  return db
    .select({ outcome: sql<Row<Result>['outcome']>`${sql.identifier(name)}(input)` })
    .from(sql`json_array_elements(${sql.placeholder('inputs')}) input`)
    .prepare(name);
}
