import { MAX_GROUP_MEMBERS } from '@tapri/contract';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';

import { FriendList, PersonRow } from '@features/friends';
import { Icon } from '@shared/components/Icon';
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

    if (memberIds.length + ids.length > MAX_GROUP_MEMBERS) toast.showError('group_full');
    else onChange(ids);
  }

  return (
    <FriendList
      exceptIds={memberIds}
      renderFriend={friend => {
        const isPicked = pickedIds.includes(friend.id);

        return (
          <PersonRow
            profile={friend}
            role="checkbox"
            aria-checked={isPicked}
            trailing={
              <Icon
                name={isPicked ? 'check-circle' : 'radio-button-unchecked'}
                color={isPicked ? 'accent' : 'secondary'}
              />
            }
            onPress={() => toggle(friend.id)}
          />
        );
      }}
    />
  );
}
