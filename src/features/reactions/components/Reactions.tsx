import type { Message, MessageResponse } from '@tapri/contract';
import { countBy, orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberName, useRespond } from '@features/messages';
import { Button } from '@shared/components/Button';
import { ListRow } from '@shared/components/ListRow';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useSession } from '@shared/session/useSession';

const MAX_ON_PILL = 4;

/** The pill under a bubble, which opens the list of who reacted. */
export function Reactions({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const respond = useRespond(message);
  const [sheet, setSheet] = useState<'closed' | 'open' | 'closedToRemove'>('closed');

  const reactions = message.responses?.filter(response => response.emoji !== null) ?? [];
  if (reactions.length === 0) return null;

  const emojis = commonestOf(reactions).slice(0, MAX_ON_PILL).join('');

  return (
    <>
      <Touchable
        aria-label={t('reactions.summary', { count: reactions.length, emojis })}
        hitSlop={8}
        className="mx-2 -mt-1.5 min-h-7 flex-row items-center gap-1 rounded-full border-2 border-ground bg-highest px-2"
        onPress={() => setSheet('open')}
      >
        <Text variant="detail">{emojis}</Text>
        {reactions.length > 1 && <Text variant="badge">{reactions.length}</Text>}
      </Touchable>

      {/* Removing the last reaction unmounts the sheet, so that waits until it has slid away. */}
      <Sheet
        isOpen={sheet === 'open'}
        title={t('reactions.title')}
        onClose={() => setSheet('closed')}
        onHidden={() => sheet === 'closedToRemove' && respond({ emoji: null })}
      >
        {reactions.map(reaction => (
          <ReactionRow
            key={reaction.profile_id}
            chatId={message.conversation_id}
            reaction={reaction}
            onRemove={() => setSheet('closedToRemove')}
          />
        ))}
      </Sheet>
    </>
  );
}

function commonestOf(reactions: MessageResponse[]): string[] {
  const counts = Object.entries(countBy(reactions, ({ emoji }) => emoji ?? ''));

  return orderBy(counts, [([, count]) => count], ['desc']).map(([emoji]) => emoji);
}

interface RowProps {
  chatId: string;
  reaction: MessageResponse;
  onRemove: () => void;
}

function ReactionRow({ chatId, reaction, onRemove }: RowProps): ReactNode {
  const { t } = useTranslation();
  const name = useMemberName(chatId, reaction.profile_id);
  const isOwn = reaction.profile_id === useSession().memberId;

  return (
    <ListRow
      title={name}
      leading={<Text variant="title">{reaction.emoji}</Text>}
      actions={
        isOwn && (
          <Button
            size="small"
            variant="secondary"
            label={t('reactions.remove')}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
