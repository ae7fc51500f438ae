import { createContext, useMemo, useRef, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useAskToDiscard } from '@shared/hooks/useDiscardGuard';
import { useProvided } from '@shared/hooks/useProvided';
import { useSession } from '@shared/session/useSession';

import { createSelection, hasAny, type Selection } from '../../store/selection';
import { usePlace, type Jumps, type Place } from './usePlace';

/** A message whose words are being changed in the composer's place. */
export interface Editing {
  id: string;
  body: string;
  save: (body: string) => void;
}

/** What a row may ask of its screen. It never changes, so it renders no row again. */
interface ConversationControls extends Jumps {
  /** Undefined takes the quote off the draft. */
  replyTo: (messageId: string | undefined) => void;
  edit: (editing: Editing | null) => void;
  /** Names the message whose words the editor has changed and not saved, if there is one. */
  setUnsavedId: (messageId: string | null) => void;
  /** Shows the messages of an album one by one. */
  separate: (messageIds: string[]) => void;
  selection: StoreApi<Selection>;
}

interface ConversationState {
  editing: Editing | null;
  place: Place | null;
  separatedIds: string[];
  isSelecting: boolean;
  controls: ConversationControls;
}

export const ConversationContext = createContext<ConversationControls | null>(null);

export function useConversationControls(): ConversationControls {
  return useProvided(ConversationContext);
}

export function useConversation(chatId: string, openAtId: string | undefined): ConversationState {
  const { drafts } = useSession();
  const [editing, setEditing] = useState<Editing | null>(null);
  const unsavedId = useRef<string | null>(null);
  const askToDiscard = useAskToDiscard();
  const [separatedIds, setSeparatedIds] = useState<string[]>([]);
  const [selection] = useState(createSelection);
  const isSelecting = useStore(selection, hasAny);
  const [place, jumps] = usePlace(chatId, openAtId);

  const controls = useMemo((): ConversationControls => {
    function leaveEdit(goOn: () => void): void {
      if (unsavedId.current) askToDiscard(goOn);
      else goOn();
    }

    return {
      ...jumps,
      replyTo(replyToId) {
        if (!replyToId) return drafts.change(chatId, { replyToId });

        leaveEdit(() => {
          drafts.change(chatId, { replyToId });
          setEditing(null);
        });
      },
      edit(next) {
        if (next && next.id !== unsavedId.current) leaveEdit(() => setEditing(next));
        else setEditing(next);
      },
      setUnsavedId: id => void (unsavedId.current = id),
      separate: ids => setSeparatedIds(others => [...others, ...ids]),
      selection,
    };
  }, [jumps, drafts, chatId, selection, askToDiscard]);

  return { editing, place, separatedIds, isSelecting, controls };
}
