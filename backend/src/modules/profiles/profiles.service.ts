import {
  toPhoneNumber,
  type NewProfile,
  type Profile,
  type ProfileChanges,
  type ProfilePage,
  type PublicProfile,
} from '@tapri/contract';
import { and, eq, ne, not, sql, type SQL } from 'drizzle-orm';

import type { Actor } from '../../actor';
import { toIsoTime } from '../../db/columns';
import { MY_FRIENDS } from '../../db/policies';
import { firstOrNotFound, violates } from '../../db/rows';
import { Refusal } from '../../errors';
import { getOwnAttachment } from '../media/media.service';
import { announceProfileChange } from '../revisions/revisions.service';
import { ownProfileFields, profiles, UNIQUE_HANDLE } from './profiles.tables';
import { isReservedName } from './reservedNames';

const MAX_SEARCH_RESULTS = 20;
const SHOWN_IN_CHATS = ['display_name', 'handle', 'avatar_id'];

/** Other people are always read through this selection, which decides who sees `last_seen`. */
export const publicProfile = {
  id: profiles.id,
  handle: profiles.handle,
  display_name: profiles.display_name,
  avatar_url: profiles.avatar_url,
  last_seen: sql`
    case when ${profiles.show_last_seen} and ${profiles.id} in ${MY_FRIENDS}
    then ${profiles.last_seen} end`.mapWith((time: string): string | null => toIsoTime(time)),
};

export async function createProfile(me: Actor, fields: NewProfile): Promise<Profile> {
  assertPosesAsNobody(fields);

  const inserted = await me.db
    .insert(profiles)
    .values({ ...fields, id: me.id, avatar_url: await avatarUrlFor(me, fields) })
    .onConflictDoNothing({ target: profiles.id })
    .catch(explainTakenHandle);
  if (!inserted.rowCount) throw new Refusal('profile_exists');

  return getOwnProfile(me);
}

/** A member has no grant on the private columns, and reads their own through this function. */
export function getOwnProfile(me: Actor): Promise<Profile> {
  const own = me.db.$with('own', ownProfileFields).as(sql`select * from own_profile()`);

  return me.db.with(own).select().from(own).then(firstOrNotFound);
}

export async function changeProfile(me: Actor, changes: ProfileChanges): Promise<Profile> {
  const before = await getOwnProfile(me);
  if (Object.keys(changes).length === 0) return before;

  assertPosesAsNobody(changes, before);
  if (changes.birth_date && changes.birth_date !== before.birth_date) {
    throw new Refusal('birth_date_fixed', { birth_date: 'birth_date_fixed' });
  }
  if (SHOWN_IN_CHATS.some(field => field in changes)) await announceProfileChange(me);

  await me.db
    .update(profiles)
    .set({ ...changes, avatar_url: await avatarUrlFor(me, changes) })
    .where(eq(profiles.id, me.id))
    .catch(explainTakenHandle);

  return getOwnProfile(me);
}

export async function isHandleAvailable(me: Actor, handle: string): Promise<boolean> {
  const takenByAnother = and(eq(profiles.handle, handle), ne(profiles.id, me.id));

  return !isReservedName(handle) && (await me.db.$count(profiles, takenByAnother)) === 0;
}

export function getPublicProfile(me: Actor, id: string): Promise<ProfilePage> {
  const bio = sql<string>`case when is_blocked_with(${profiles.id}) then '' else ${profiles.bio} end`;

  return me.db
    .select({ ...publicProfile, bio })
    .from(profiles)
    .where(and(eq(profiles.id, id), not(profiles.is_deleted)))
    .then(firstOrNotFound);
}

export async function assertAnotherMember(me: Actor, id: string): Promise<void> {
  if (id === me.id) throw new Refusal('not_yourself');

  await getPublicProfile(me, id);
}

export async function searchByHandle(me: Actor, start: string): Promise<PublicProfile[]> {
  if (start === '') return [];

  const isShown = sql`(${profiles.handle} = ${start} or may_discover(${profiles.id}))`;
  return me.db
    .select(publicProfile)
    .from(profiles)
    .where(and(sql`starts_with(${profiles.handle}, ${start})`, isShown, findableBy(me)))
    .orderBy(profiles.handle)
    .limit(MAX_SEARCH_RESULTS);
}

/** The numbers are compared and forgotten, and the answer does not say which matched whom. */
export function matchContacts(me: Actor, typedNumbers: string[]): Promise<PublicProfile[]> {
  const numbers = typedNumbers.map(toPhoneNumber).filter(number => number !== null);
  const hasOneOfThem = sql`${profiles.id} in (select findable_profile_ids(${sql.param(numbers)}))`;

  return me.db
    .select(publicProfile)
    .from(profiles)
    .where(and(hasOneOfThem, findableBy(me)))
    .orderBy(profiles.display_name);
}

/** Undefined leaves the avatar as it is, and null removes it. */
export async function avatarUrlFor(
  me: Actor,
  { avatar_id }: ProfileChanges,
): Promise<string | null | undefined> {
  if (!avatar_id) return avatar_id;

  const file = await getOwnAttachment(me, avatar_id);
  if (file.kind !== 'image') throw new Refusal('not_a_photo');
  return file.url;
}

function assertPosesAsNobody(fields: ProfileChanges, before?: Profile): void {
  for (const field of ['display_name', 'handle'] as const) {
    const name = fields[field];

    if (name && name !== before?.[field] && isReservedName(name)) {
      throw new Refusal('reserved_name', { [field]: 'reserved_name' });
    }
  }
}

function findableBy(me: Actor): SQL {
  return sql`${profiles.id} <> ${me.id} and not ${profiles.is_deleted} and not is_blocked_with(${profiles.id})`;
}

function explainTakenHandle(error: unknown): never {
  if (violates(error, UNIQUE_HANDLE)) throw new Refusal('handle_taken', { handle: 'handle_taken' });

  throw error;
}
