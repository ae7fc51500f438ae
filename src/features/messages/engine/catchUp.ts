import type { CatchUp, ChatChange, Message, Revisions } from '@tapri/contract';
import { omit } from 'es-toolkit';

import { createChore, type Chore } from '@shared/utils/chore';

import { chatService } from '../services/chatService';
import type { Chat } from '../store/chat';
import { currentChatsOf, putChats } from '../store/chatStore';
import { changesOf } from '../store/messageChanges';
import { START } from '../store/pages';
import type { EngineContext } from './context';
import type { MessageCopies } from './copies';

/** Fetches whatever has changed on the server. It is the one path after any time away. */
export function createCatchUp(context: EngineContext, copies: MessageCopies): Chore {
  const { store, api, clock } = context;
  /** The revisions of chats that this build cannot read, so that they are not sent again. */
  const unreadable: Revisions = {};

  /** Resolves with whether there is more to fetch. */
  async function fetchChanges(): Promise<boolean> {
    const asked = currentChatsOf(store.getState());
    const revisions = Object.fromEntries([...asked].map(([id, chat]) => [id, chat.revision]));
    const answer = await chatService.catchUp(api, { ...revisions, ...unreadable });
    const { epoch, changes, has_more } = answer;

    clock.set(answer.server_time);
    Object.assign(unreadable, answer.unreadable);

    // After a restore the same revision can mean other messages, so every chat is fetched afresh.
    if (asked.size > 0 && epoch !== store.getState().epoch) {
      store.setState({ epoch });
      return true;
    }

    const missed = await Promise.all(changes.map(change => fetchMissed(change, asked)));
    const applied = changes.map((change, place) =>
      apply(change, asked.get(change.conversation.id), missed[place] ?? [], epoch),
    );
    await Promise.all([...applied, removeGone(answer)]);

    return has_more;
  }

  /** What has happened to the history of a chat that is too far behind to be told in the answer. */
  async function fetchMissed(change: ChatChange, asked: Map<string, Chat>): Promise<Message[]> {
    const chat = asked.get(change.conversation.id);

    return chat && change.has_gap ? chatService.changedSince(api, chat) : [];
  }

  async function apply(
    { conversation, messages, hidden_ids, restart, has_gap }: ChatChange,
    asked: Chat | undefined,
    missed: Message[],
    epoch: string,
  ): Promise<unknown> {
    const { id, revision } = conversation;
    const held = store.getState().chats[id];
    const liveEventsGotFurther =
      asked && held && held.revision !== asked.revision && held.revision >= revision;
    if (liveEventsGotFurther) return;

    putChats(store, [{ ...conversation, epoch, seenAt: held?.seenAt ?? null }]);

    const changes = changesOf([...missed, ...messages], hidden_ids);
    if (asked && !restart) return copies.follow(id, changes);

    const keptUntil = asked && has_gap ? Date.parse(asked.active_at) + 1 : START;
    return copies.restart(id, { newest: messages, keptUntil, changes });
  }

  function removeGone({ removed_ids, has_more, epoch }: CatchUp): Promise<unknown> {
    const { chats } = store.getState();
    const goneIds = Object.values(chats)
      .filter(chat => removed_ids.includes(chat.id) || (!has_more && chat.epoch !== epoch))
      .map(chat => chat.id);

    store.setState({
      epoch,
      catchUpError: null,
      chats: goneIds.length > 0 ? omit(chats, goneIds) : chats,
    });
    return Promise.all(goneIds.map(copies.forget));
  }

  return createChore('catching up', context, async () => {
    try {
      let hasMore = true;
      while (hasMore) hasMore = await fetchChanges();
    } catch (catchUpError) {
      store.setState({ catchUpError });
      throw catchUpError;
    }
  });
}
