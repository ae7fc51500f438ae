import { useChatEngine } from './useChatEngine';

export type Recipient = { chatId: string } | { friendId: string };

type SendPost = (to: Recipient, content: { post_id: string; body?: string }) => Promise<void>;

/** Puts a message that points at a post in the outbox, starting the direct chat if need be. */
export function useSendPost(): SendPost {
  const { findOrStart, outbox } = useChatEngine();

  return async (to, content) => {
    const chatId =
      'chatId' in to ? to.chatId : await findOrStart({ kind: 'direct', member_ids: [to.friendId] });

    outbox.add(chatId, { kind: 'send', content });
  };
}
