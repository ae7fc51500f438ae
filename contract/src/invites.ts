import { idSchema } from './common';

const APP_LINK_PREFIX = 'tapri://invite/';

/** The server's page for an invite. It names the member by id, because a handle can change hands. */
export function invitePathOf(profileId: string): string {
  return `/invite/${profileId}`;
}

/** The link on that page, which opens the app. */
export function appLinkTo(profileId: string): string {
  return APP_LINK_PREFIX + profileId;
}

/** Undefined for any link that is not an invite. */
export function inviterOf(appLink: string): string | undefined {
  if (!appLink.startsWith(APP_LINK_PREFIX)) return undefined;

  return idSchema.safeParse(appLink.slice(APP_LINK_PREFIX.length).split(/[/?#]/)[0]).data;
}
