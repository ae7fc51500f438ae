import { createContext, useMemo, useState } from 'react';
import { useStore, type StoreApi } from 'zustand';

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
  const [separatedIds, setSeparatedIds] = useState<string[]>([]);
  const [selection] = useState(createSelection);
  const isSelecting = useStore(selection, hasAny);
  const [place, jumps] = usePlace(chatId, openAtId);

  const controls = useMemo(
    (): ConversationControls => ({
      ...jumps,
      replyTo(replyToId) {
        drafts.change(chatId, { replyToId });
        if (replyToId) setEditing(null);
      },
      edit: setEditing,
      separate: ids => setSeparatedIds(others => [...others, ...ids]),
      selection,
    }),
    [jumps, drafts, chatId, selection],
  );

  return { editing, place, separatedIds, isSelecting, controls };
}
