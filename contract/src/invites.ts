import * as z from 'zod';

import { idSchema } from './common';

const APP_SCHEME = 'tapri:/';

/** 128 random bits, in base64url. */
export const inviteCodeSchema = z.string().regex(/^[\w-]{22}$/);

/** What a link invites its holder to: a member's profile, or a group. */
export const invitationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('invite'), key: idSchema }),
  z.object({ kind: z.literal('join'), key: inviteCodeSchema }),
]);

export const inviteParamsSchema = z.object({ code: z.string() });
export const inviteSettingsSchema = z.object({ needs_approval: z.boolean() });
export const groupInviteSchema = inviteSettingsSchema.extend({
  code: inviteCodeSchema,
  url: z.string(),
});

/** All that the holder of a link learns of a group before they are in it. */
export const invitedGroupSchema = inviteSettingsSchema.extend({
  id: idSchema,
  title: z.string(),
  /** A `data:` address, since the file itself is for members only. */
  photo: z.string().nullable(),
  member_count: z.int(),
  has_asked: z.boolean(),
});

export const awaitingApprovalSchema = z.object({ has_asked: z.literal(true) });

export type Invitation = z.infer<typeof invitationSchema>;
export type GroupInvite = z.infer<typeof groupInviteSchema>;
export type InvitedGroup = z.infer<typeof invitedGroupSchema>;

/** The server's page for an invite. It names the member by id, because a handle can change hands. */
export function invitePathOf(profileId: string): string {
  return `/invite/${profileId}`;
}

export function groupInvitePathOf(code: string): string {
  return `/join/${code}`;
}

/** The link on that page, which opens the app. */
export function appLinkTo(profileId: string): string {
  return APP_SCHEME + invitePathOf(profileId);
}

export function appLinkToGroup(code: string): string {
  return APP_SCHEME + groupInvitePathOf(code);
}

/** Reads a link to the app, or to its server's page. Undefined for any that is not an invite. */
export function invitationIn(link: string, serverUrl: string): Invitation | undefined {
  const start = [`${APP_SCHEME}/`, `${serverUrl}/`].find(prefix => link.startsWith(prefix));
  if (!start) return undefined;

  const [kind, key] = link.slice(start.length).split(/[/?#]/);
  return invitationSchema.safeParse({ kind, key }).data;
}
