import { MAX_GROUP_MEMBERS } from '@tapri/contract';
import { union, xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { FriendChecklist } from '@features/friends';
import { useToast } from '@shared/components/Toast';

interface Props {
  pickedIds: string[];
  /** The people who are in the group already, the member included. */
  memberIds: string[];
  onChange: (ids: string[]) => void;
}

export function FriendPicker({ pickedIds, memberIds, onChange }: Props): ReactNode {
  const toast = useToast();

  function toggle(id: string): void {
    const ids = xor(pickedIds, [id]);

    if (union(memberIds, ids).length > MAX_GROUP_MEMBERS) toast.showError('group_full');
    else onChange(ids);
  }

  return <FriendChecklist chosenIds={pickedIds} exceptIds={memberIds} onToggle={toggle} />;
}
