import type { ReactNode } from 'react';

import { MemberAvatar, useMemberName } from '@features/messages';
import { ListRow } from '@shared/components/ListRow';
import { Text } from '@shared/components/Text';
import type { Color } from '@shared/theme/tokens';

interface Props {
  chatId: string;
  profileId: string;
  amount: string;
  color?: Color;
}

export function AmountRow({ chatId, profileId, amount, color }: Props): ReactNode {
  return (
    <ListRow
      title={useMemberName(chatId, profileId)}
      leading={<MemberAvatar chatId={chatId} profileId={profileId} />}
      trailing={
        <Text variant="label" color={color} className="max-w-[40%] text-right">
          {amount}
        </Text>
      }
    />
  );
}
