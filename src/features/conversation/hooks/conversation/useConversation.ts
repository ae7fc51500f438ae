import { createContext, useEffect, useMemo, useState } from 'react';

import { useMessageEngine, useOpenChat } from '@features/messages';
import { useToast } from '@shared/components/Toast';
import { useProvided } from '@shared/hooks/useProvided';
import { useSession } from '@shared/session/useSession';

/** A message whose words are being changed in the composer's place. */
export interface Editing {
  id: string;
  body: string;
  save: (body: string) => void;
}

/** Where the list was last sent. `visit` tells two jumps to one place apart. */
export interface Anchor {
  visit: number;
  messageId: string | null;
}

/** What a row may ask of its screen. It never changes, so it renders no row again. */
interface ConversationControls {
  /** Undefined takes the quote off the draft. */
  replyTo: (messageId: string | undefined) => void;
  edit: (editing: Editing | null) => void;
  jumpTo: (messageId: string) => void;
  jumpToNewest: () => void;
}

interface ConversationState {
  editing: Editing | null;
  /** Null until the first jump. */
  anchor: Anchor | null;
  controls: ConversationControls;
}

export const ConversationContext = createContext<ConversationControls | null>(null);

export function useConversationControls(): ConversationControls {
  return useProvided(ConversationContext);
}

export function useConversation(chatId: string, openAtId: string | undefined): ConversationState {
  const { history } = useMessageEngine();
  const { drafts } = useSession();
  const toast = useToast();
  const [editing, setEditing] = useState<Editing | null>(null);
  const [anchor, setAnchor] = useState<Anchor | null>(null);

  const controls = useMemo((): ConversationControls => {
    async function moveTo(messageId: string | null): Promise<void> {
      await (messageId ? history.showAround(chatId, messageId) : history.showNewest(chatId));

      setAnchor(last => ({ messageId, visit: (last?.visit ?? 0) + 1 }));
    }

    return {
      replyTo(replyToId) {
        drafts.change(chatId, { replyToId });
        if (replyToId) setEditing(null);
      },
      edit: setEditing,
      jumpTo: messageId => void moveTo(messageId).catch(toast.showError),
      jumpToNewest: () => void moveTo(null),
    };
  }, [history, drafts, toast, chatId]);

  useOpenChat(chatId);
  useEffect(() => {
    if (openAtId) controls.jumpTo(openAtId);

    return openAtId ? controls.jumpToNewest : undefined;
  }, [controls, openAtId]);

  return { editing, anchor, controls };
}
