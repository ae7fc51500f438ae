import { deletedProfile, type Member } from '@tapri/contract';

interface ChatRow {
  pair: string[] | null;
  created_at: string;
}

/** A direct chat always shows two people. Only deleting an account takes someone out of one. */
export function withDeletedPeer({ pair, created_at }: ChatRow, members: Member[]): Member[] {
  const profile_id = pair?.find(id => !members.some(member => member.profile_id === id));
  if (!profile_id) return members;

  const peer: Member = {
    profile_id,
    profile: deletedProfile(profile_id),
    role: 'member',
    joined_at: created_at,
    last_delivered_at: null,
    last_read_at: null,
  };
  return [...members, peer];
}
