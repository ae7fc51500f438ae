import type { Message } from '@tapri/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { useSummary } from '@features/messages';
import { Icon } from '@shared/components/Icon';
import { useSession } from '@shared/session/useSession';

import { useConversationControls } from '../../hooks/conversation/useConversation';
import { hasAny } from '../../store/selection';

interface Props {
  message: Message;
  album?: Message[];
}

/** While messages are being selected, the whole row of a bubble is one checkbox. */
export function Selectable({ children, ...props }: Props & { children: ReactNode }): ReactNode {
  const isSelecting = useStore(useConversationControls().selection, hasAny);

  return (
    <>
      <View aria-hidden={isSelecting}>{children}</View>
      {isSelecting && <Checkbox {...props} />}
    </>
  );
}

function Checkbox({ message, album = [message] }: Props): ReactNode {
  const { selection } = useConversationControls();
  const ids = album.map(({ id }) => id);
  const isSelected = useStore(selection, state => ids.some(id => state.ids.includes(id)));
  const isOwn = message.sender_id === useSession().memberId;

  // Not a TapArea: quick taps on neighbouring rows are meant.
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={useSummary(message).text}
      className={clsx(
        'absolute inset-0 justify-center px-4',
        isOwn ? 'items-start' : 'items-end',
        isSelected ? 'bg-accent/20' : 'bg-transparent',
      )}
      onPress={() => selection.getState().toggle(ids)}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
        color={isSelected ? 'accent' : 'secondary'}
      />
    </Pressable>
  );
}
