import type { Message } from '@tapri/contract';
import type { ReactNode } from 'react';

import { useSummary } from '@features/messages';
import { Icon } from '@shared/components/Icon';
import { ListRow } from '@shared/components/ListRow';

import { useShowMessage } from '../hooks/useOpenCards';

/** Leads from a chat's details to one of its polls or plans. */
export function OpenCardRow({
  message,
  subtitle,
}: {
  message: Message;
  subtitle: string;
}): ReactNode {
  const { text, icon } = useSummary(message);
  const show = useShowMessage();

  return (
    <ListRow
      title={text}
      subtitle={subtitle}
      leading={icon && <Icon name={icon} color="accent" />}
      onPress={() => show(message)}
    />
  );
}
