import {
  rangeAfter,
  type CatchUp,
  type CatchUpRequest,
  type ChatChange,
  type Message,
  type Receipt,
  type Revisions,
} from '@tapri/contract';
import { mapValues, omit, pickBy } from 'es-toolkit';

import { createChore, type Chore } from '@shared/utils/chore';

import { chatService } from '../services/chatService';
import { placesAfter, type Chat } from '../store/chat';
import { currentChatsOf, putChats } from '../store/chatStore';
import { changesOf } from '../store/messageChanges';
import { START } from '../store/pages';
import { afterReceipt } from '../store/receipts';
import type { EngineContext } from './context';
import type { MessageCopies } from './copies';

/** Fetches whatever has changed on the server. It is the one path after any time away. */
export function createCatchUp(context: EngineContext, copies: MessageCopies): Chore {
  const { store, api, clock, memberId } = context;
  /** The revisions of chats that this build cannot read, so that they are not sent again. */
  const unreadable: Revisions = {};

  /** Goes through the chats by ranges of ids, so that no request grows with their number. */
  async function fetchAll(): Promise<void> {
    const state = store.getState();
    const marks_since = state.marksCursor ?? undefined;
    const rows_only = !marks_since && Object.values(state.chats).every(chat => chat.epoch);
    let marksCursor: string | undefined;
    let after: string | undefined;
    let isDone = false;

    while (!isDone) {
      const range = rangeAfter(after, heldRevisions());
      const answer = await fetchChanges({ ...range, marks_since, rows_only });
      if (!answer) return fetchAll();

      marksCursor ??= answer.marks_cursor;
      if (!answer.has_more) after = range.until;
      isDone = !answer.has_more && !range.until;
    }

    await removeGone(chat => chat.epoch !== store.getState().epoch);
    store.setState({ marksCursor });
  }

  function heldRevisions(): Revisions {
    const chats = Object.fromEntries(currentChatsOf(store.getState()));

    return { ...mapValues(chats, chat => chat.revision), ...unreadable };
  }

  /** Resolves with null when all has to start again. */
  async function fetchChanges(request: CatchUpRequest): Promise<CatchUp | null> {
    const asked = currentChatsOf(store.getState());
    const answer = await chatService.catchUp(api, request);
    const { epoch, changes, receipts, removed_ids } = answer;

    clock.set(answer.server_time);
    Object.assign(unreadable, answer.unreadable);

    // After a restore the same revision can mean other messages, so every chat is fetched afresh.
    if (asked.size > 0 && epoch !== store.getState().epoch) {
      store.setState({ epoch });
      return null;
    }

    const missed = await Promise.all(changes.map(change => fetchMissed(change, asked)));
    const applied = changes.map((change, place) =>
      apply(change, asked.get(change.conversation.id), missed[place] ?? [], epoch),
    );
    moveMarks(receipts);
    store.setState({ epoch, catchUpError: null });
    await Promise.all([...applied, removeGone(chat => removed_ids.includes(chat.id))]);

    return answer;
  }

  function moveMarks(receipts: Receipt[]): void {
    const moved: Record<string, Chat> = {};

    for (const receipt of receipts) {
      const chat =
        moved[receipt.conversation_id] ?? store.getState().chats[receipt.conversation_id];
      const next = chat && afterReceipt(chat, receipt, memberId);

      if (next) moved[next.id] = next;
      else if (chat) chore.nudge();
    }
    putChats(store, Object.values(moved));
  }

  /** What has happened to the history of a chat that is too far behind to be told in the answer. */
  async function fetchMissed(change: ChatChange, asked: Map<string, Chat>): Promise<Message[]> {
    const chat = asked.get(change.conversation.id);

    return chat && change.has_gap ? chatService.changedSince(api, chat) : [];
  }

  async function apply(
    { conversation, messages, hidden_ids, restart, has_gap, row_only }: ChatChange,
    asked: Chat | undefined,
    missed: Message[],
    epoch: string,
  ): Promise<unknown> {
    const { id, revision } = conversation;
    const held = store.getState().chats[id];
    const liveEventsGotFurther =
      asked && held && held.revision !== asked.revision && held.revision >= revision;
    if (liveEventsGotFurther) return;

    const places = placesAfter(held, conversation);
    putChats(store, [{ ...conversation, epoch, seenAt: held?.seenAt ?? null, places }]);
    // Receipts that came while the answer was on its way are newer than it.
    if (asked && held)
      moveMarks(held.members.map(marks => ({ ...marks, conversation_id: id, revision })));
    if (row_only) return copies.restart(id, { newest: null, keptUntil: START, changes: [] });

    const changes = changesOf([...missed, ...messages], hidden_ids);
    if (asked && !restart) return copies.follow(id, changes);

    const keptUntil = asked && has_gap ? Date.parse(asked.active_at) + 1 : START;
    return copies.restart(id, { newest: messages, keptUntil, changes });
  }

  function removeGone(isGone: (chat: Chat) => boolean): Promise<unknown> {
    const { chats } = store.getState();
    const goneIds = Object.keys(pickBy(chats, isGone));

    if (goneIds.length > 0) store.setState({ chats: omit(chats, goneIds) });
    return Promise.all(goneIds.map(copies.forget));
  }

  const chore = createChore('catching up', context, () =>
    fetchAll().catch((catchUpError: unknown) => {
      store.setState({ catchUpError });
      throw catchUpError;
    }),
  );

  return chore;
}
