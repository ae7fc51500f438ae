import { userInfo } from 'node:os';

import { identifierSchema, idSchema, reasonSchema } from '@tapri/contract';
import { Option } from 'commander';
import { and, eq, not, type SQL } from 'drizzle-orm';

import type { Queries } from '../db/database';
import { accounts } from '../modules/auth/auth.tables';
import { actOfficially, type Official } from '../modules/moderation/actions.service';
import type { Action } from '../modules/moderation/actions.tables';
import { profiles } from '../modules/profiles/profiles.tables';
import { parseName, parseWith } from './arguments';
import type { Operator } from './withOwner';

// What the commands that act on members have in common.

export const MEMBER_HELP = "the member's @handle, mobile number, email or id";

export interface Signed {
  by: string;
  reason: string;
}

export interface FoundMember {
  profiles: typeof profiles.$inferSelect;
  accounts: typeof accounts.$inferSelect;
}

export function byOption(): Option {
  return new Option('--by <name>', 'who is doing this, for the record')
    .argParser(parseName)
    .default(userInfo().username);
}

export function reasonOption(): Option {
  return new Option(
    '--reason <text>',
    'why, for the record; a member reads it if it goes against them',
  )
    .argParser(parseWith(reasonSchema, 'Give 1 to 500 characters.'))
    .makeOptionMandatory();
}

/** Does something for the record, and says how to undo it. */
export async function act(
  operator: Operator,
  by: string,
  work: (official: Official) => Promise<Action>,
): Promise<void> {
  const { id } = await actOfficially(operator, { operator: by }, work);

  operator.print(`Done. To undo it: actions undo ${id} --reason <text>`);
}

export async function actOnMember(
  operator: Operator,
  typed: string,
  by: string,
  work: (official: Official, memberId: string) => Promise<Action>,
): Promise<void> {
  const { id } = (await findMember(operator.db, typed)).profiles;

  await act(operator, by, official => work(official, id));
}

export async function findMember(db: Queries, typed: string): Promise<FoundMember> {
  const [member] = await db
    .select()
    .from(profiles)
    .innerJoin(accounts, eq(accounts.id, profiles.id))
    .where(and(isNamedBy(typed.trim()), not(profiles.is_deleted)));
  if (!member) throw new Error(`There is no member ${typed}.`);

  return member;
}

/** A handle can be all digits, so one that reads as a number needs its @. */
function isNamedBy(typed: string): SQL {
  const id = idSchema.safeParse(typed).data;
  if (id) return eq(profiles.id, id);

  const identifier = identifierSchema.safeParse(typed).data;
  if (identifier) return eq(accounts.identifier, identifier);

  return eq(profiles.handle, typed.replace(/^@/, '').toLowerCase());
}
