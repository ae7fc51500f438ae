import type { ReactNode } from 'react';

import { Avatar } from '@shared/components/Avatar';
import { ChoiceRow } from '@shared/components/ChoiceRow';

import { FriendList } from './FriendList';

interface Props {
  chosenIds: string[];
  exceptIds?: string[];
  onToggle: (friendId: string) => void;
}

export function FriendChecklist({ chosenIds, exceptIds, onToggle }: Props): ReactNode {
  return (
    <FriendList
      exceptIds={exceptIds}
      renderFriend={friend => (
        <ChoiceRow
          role="checkbox"
          title={friend.display_name}
          subtitle={`@${friend.handle}`}
          leading={<Avatar of={friend} />}
          isChosen={chosenIds.includes(friend.id)}
          onPress={() => onToggle(friend.id)}
        />
      )}
    />
  );
}
