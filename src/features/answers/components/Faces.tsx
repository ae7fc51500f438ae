import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '@features/messages';

interface Props {
  chatId: string;
  profileIds: string[];
  most?: number;
}

/** The first few of some people, each a little behind the next. */
export function Faces({ chatId, profileIds, most = 4 }: Props): ReactNode {
  return (
    <View aria-hidden className="flex-row">
      {profileIds.slice(0, most).map((id, place) => (
        <View
          key={id}
          className={clsx('rounded-full border-2 border-surface', place > 0 && '-ml-2')}
        >
          <MemberAvatar chatId={chatId} profileId={id} size="tiny" />
        </View>
      ))}
    </View>
  );
}
