import { chatService } from '../services/chatService';
import { withMessages } from '../store/chat';
import { updateChat } from '../store/chatStore';
import type { EngineContext } from './context';

export async function loadOlder({ store, api }: EngineContext, chatId: string): Promise<void> {
  const asked = store.getState().chats[chatId];
  if (!asked?.completeFrom) return;

  const page = await chatService.history(api, chatId, asked.completeFrom);

  updateChat(store, chatId, chat => {
    // After a restart the page would no longer join on, and might have missed a change.
    const joinsOn = chat.startedAt === asked.startedAt && chat.completeFrom === asked.completeFrom;

    return joinsOn ? withMessages({ ...chat, completeFrom: page.next_cursor }, page.items) : chat;
  });
}
