import { randomBytes } from 'node:crypto';

import type { GroupInvite } from '@tapri/contract';
import { eq, sql } from 'drizzle-orm';

import type { Actor } from '../../actor';
import type { Queries } from '../../db/database';
import { firstOrNotFound } from '../../db/rows';
import { assertAdmin, getGroup, lockGroup } from './groupRules';
import { groupInvites } from './links.tables';

export type Link = Omit<GroupInvite, 'url'>;

const CODE_BYTES = 16;

const linkFields = { code: groupInvites.code, needs_approval: groupInvites.needs_approval };
const codeHash = sql<string>`encode(sha256(${groupInvites.code}::bytea), 'hex')`;

export async function getLink(me: Actor, groupId: string): Promise<Link> {
  assertAdmin(me, await getGroup(me, groupId));

  return me.db
    .select(linkFields)
    .from(groupInvites)
    .where(eq(groupInvites.conversation_id, groupId))
    .then(firstOrNotFound);
}

/** The last link stops working. Whether joiners need approval stays as it was. */
export async function replaceLink(me: Actor, groupId: string): Promise<Link> {
  const last = await turnOffLink(me, groupId);
  const code = randomBytes(CODE_BYTES).toString('base64url');

  return me.db
    .insert(groupInvites)
    .values({ conversation_id: groupId, code, needs_approval: last?.needs_approval })
    .returning(linkFields)
    .then(firstOrNotFound);
}

export async function setApproval(
  me: Actor,
  groupId: string,
  needs_approval: boolean,
): Promise<Link> {
  assertAdmin(me, await lockGroup(me, groupId));

  return me.db
    .update(groupInvites)
    .set({ needs_approval })
    .where(eq(groupInvites.conversation_id, groupId))
    .returning(linkFields)
    .then(firstOrNotFound);
}

/** Returns the link that was on, if one was. */
export async function turnOffLink(me: Actor, groupId: string): Promise<Link | undefined> {
  assertAdmin(me, await lockGroup(me, groupId));

  const [link] = await me.db
    .delete(groupInvites)
    .where(eq(groupInvites.conversation_id, groupId))
    .returning({ ...linkFields, hash: codeHash });
  if (link) await me.record('group-link-revoked', link.hash);

  return link;
}

export async function deleteLinkByHash(db: Queries, hash: string): Promise<void> {
  await db.delete(groupInvites).where(eq(codeHash, hash));
}
