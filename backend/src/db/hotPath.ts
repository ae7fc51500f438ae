import type { ErrorCode } from '@tapri/contract';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { Refusal } from '../errors';
import { createTurns } from '../turns';
import type { Database, Queries } from './database';
import { isLockedOut } from './failures';
import { inGroups, type Grouping } from './inGroups';

const FOR_A_HELD_ROW = { atOnce: 1, waiting: 32 };

type Outcome<Result> = Result & { refusal?: ErrorCode };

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
  grouping?: Grouping,
): (input: Input) => Promise<Result> {
  const [hasty, patient] = [callEach<Result>(hot, name), callEach<Result>(asOwner, name)];
  const heldRows = createTurns(FOR_A_HELD_ROW);

  const callInGroup = inGroups(async (inputs: Input[]) => {
    const inLockOrder = sortBy(inputs, [rowOf]);
    const outcomes = await hasty(inLockOrder);

    return inputs.map(input => outcomes[inLockOrder.indexOf(input)]);
  }, grouping);

  async function callApart(input: Input): Promise<Outcome<Result> | undefined> {
    const [outcome] = await heldRows.take(rowOf(input), () => patient([input]));

    return outcome;
  }

  function call(input: Input): Promise<Outcome<Result> | undefined> {
    if (heldRows.isTaken(rowOf(input))) return callApart(input);

    return callInGroup(input).catch((error: unknown) => {
      if (isLockedOut(error)) return callApart(input);
      throw error;
    });
  }

  return async input => {
    const outcome = await call(input);
    if (!outcome) throw new Error(`${name} returned nothing.`);
    if (outcome.refusal) throw new Refusal(outcome.refusal);

    return outcome;
  };
}

function callEach<Result>(
  db: Queries,
  name: string,
): (inputs: object[]) => Promise<Outcome<Result>[]> {
  const query = db
    .select({ outcomes: sql<Outcome<Result>[]>`json_agg(${sql.identifier(name)}(input))` })
    .from(sql`json_array_elements(${sql.placeholder('inputs')}) input`)
    .prepare(name);

  return async inputs => {
    const [row] = await query.execute({ inputs: JSON.stringify(inputs) });

    return row?.outcomes ?? [];
  };
}
