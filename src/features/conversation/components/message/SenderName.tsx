import type { Message } from '@tapri/contract';
import type { ReactNode } from 'react';

import { useMemberName } from '@features/messages';
import { Text } from '@shared/components/Text';
import { tintFor } from '@shared/theme/tints';

export function SenderName({
  message,
  className,
}: {
  message: Message;
  className?: string;
}): ReactNode {
  const name = useMemberName(message.conversation_id, message.sender_id);

  return (
    <Text
      variant="badge"
      color={tintFor(message.sender_id)}
      numberOfLines={1}
      className={className}
    >
      {name}
    </Text>
  );
}
