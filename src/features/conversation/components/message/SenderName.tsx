import type { Message } from '@tapri/contract';
import type { ReactNode } from 'react';

import { useMemberName, useMemberTint } from '@features/messages';
import { Text } from '@shared/components/Text';

export function SenderName({
  message,
  className,
}: {
  message: Message;
  className?: string;
}): ReactNode {
  const name = useMemberName(message.conversation_id, message.sender_id);
  const tint = useMemberTint(message.conversation_id, message.sender_id);

  return (
    <Text variant="badge" color={tint} numberOfLines={1} className={className}>
      {name}
    </Text>
  );
}
