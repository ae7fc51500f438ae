import * as z from 'zod';

import type { PublicProfile } from './profiles';

export const DELETED_NAME = 'Deleted user';

// A member cannot choose a handle with a hyphen.
const DELETED_HANDLE_PREFIX = 'deleted-';

/** The anonymous sender that stands behind a deleted member's messages. */
export function deletedProfile(id: string): PublicProfile {
  return {
    id,
    handle: DELETED_HANDLE_PREFIX + id,
    display_name: DELETED_NAME,
    avatar_url: null,
    last_seen: null,
  };
}

export function isDeletedProfile({ handle }: PublicProfile): boolean {
  return handle.startsWith(DELETED_HANDLE_PREFIX);
}

/** The files that an export would hold. The JSON beside them is not counted. */
export const exportSizeSchema = z.object({ file_count: z.int(), size_bytes: z.int() });

export type ExportSize = z.infer<typeof exportSizeSchema>;
