import type { List, Message, Shelf } from '@tapri/contract';

import { usePagedList, type PagedList } from '@shared/hooks/usePagedList';
import { useRefetchOn } from '@shared/session/useRefetchOn';
import { useSession } from '@shared/session/useSession';

import { searchService } from '../../services/searchService';
import { starService } from '../../services/starService';
import { withFilesOf } from '../../store/chat';
import { updateChat } from '../../store/chatStore';
import { useChatEngine } from '../useChatEngine';

const FOUND_KEY = ['found-messages'];

export function useMessageSearch(typed: string): PagedList<Message> {
  const { api } = useSession();

  return useFoundMessages(['words', typed], cursor => searchService.messages(api, typed, cursor));
}

export function useSharedFiles(chatId: string, shelf: Shelf): PagedList<Message> {
  const { api } = useSession();
  const { store } = useChatEngine();

  return useFoundMessages([shelf, chatId], async cursor => {
    const page = await searchService.files(api, chatId, { shelf, cursor });

    updateChat(store, chatId, chat => withFilesOf(chat, page.items));
    return page;
  });
}

export function useStarredMessages(): PagedList<Message> {
  const { api } = useSession();

  useRefetchOn('star.changed', FOUND_KEY);
  return useFoundMessages(['starred'], cursor => starService.list(api, cursor));
}

function useFoundMessages(
  key: string[],
  fetchPage: (cursor?: string) => Promise<List<Message>>,
): PagedList<Message> {
  useRefetchOn('message.updated', FOUND_KEY);
  useRefetchOn('conversation.changed', FOUND_KEY);

  // Off screen nothing would tell this copy that a message was deleted.
  return usePagedList([...FOUND_KEY, ...key], fetchPage, { gcTime: 0 });
}
