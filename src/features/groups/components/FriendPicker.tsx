import { MAX_GROUP_MEMBERS } from '@tapri/contract';
import { union, xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { FriendList } from '@features/friends';
import { Avatar } from '@shared/components/Avatar';
import { ChoiceRow } from '@shared/components/ChoiceRow';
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

  return (
    <FriendList
      exceptIds={memberIds}
      renderFriend={friend => (
        <ChoiceRow
          role="checkbox"
          title={friend.display_name}
          subtitle={`@${friend.handle}`}
          leading={<Avatar of={friend} />}
          isChosen={pickedIds.includes(friend.id)}
          onPress={() => toggle(friend.id)}
        />
      )}
    />
  );
}
