import {
  catchUpSchema,
  chatChangeSchema,
  conversationSchema,
  heardConversationSchema,
  heardMessageSchema,
  presenceSchema,
  type CatchUp,
  type CatchUpRequest,
  type ChatChange,
  type Conversation,
  type HistoryQuery,
  type List,
  type Message,
  type NewConversation,
  type Presence,
  type Revisions,
} from '@tapri/contract';
import * as z from 'zod';

import type { Api } from '@shared/services/api';
import { readList } from '@shared/services/lists';

const anyChangeSchema = z.looseObject({
  conversation: conversationSchema.pick({ id: true, revision: true }).loose(),
});

const heardChangeSchema = chatChangeSchema.extend({
  conversation: heardConversationSchema,
  messages: z.array(heardMessageSchema),
});

const heardCatchUpSchema = catchUpSchema.extend({ changes: z.array(anyChangeSchema) });

export const chatService = {
  /** A chat that this build cannot read is left out of `changes`, and named in `unreadable`. */
  async catchUp(api: Api, request: CatchUpRequest): Promise<CatchUp & { unreadable: Revisions }> {
    const response = await api.post('/catch-up', request);
    const answer = heardCatchUpSchema.parse(response.data);
    const changes: ChatChange[] = [];
    const unreadable: Revisions = {};

    for (const raw of answer.changes) {
      const change = heardChangeSchema.safeParse(raw).data;

      if (change) changes.push(change);
      else unreadable[raw.conversation.id] = raw.conversation.revision;
    }
    return { ...answer, changes, unreadable };
  },

  /** Of the messages that a chat had at its revision, all that have changed since. */
  async changedSince(
    api: Api,
    { id, revision: since, active_at }: Conversation,
  ): Promise<Message[]> {
    const changed: Message[] = [];
    let cursor: string | null = new Date(Date.parse(active_at) + 1).toISOString();

    while (cursor) {
      const response = await api.get(`/conversations/${id}/changes`, { params: { since, cursor } });
      const page: List<Message> = readList(heardMessageSchema, response.data);

      changed.push(...page.items);
      cursor = page.next_cursor;
    }
    return changed;
  },

  async history(api: Api, chatId: string, params: HistoryQuery): Promise<List<Message>> {
    const response = await api.get(`/conversations/${chatId}/messages`, { params });
    return readList(heardMessageSchema, response.data);
  },

  async message(api: Api, id: string): Promise<Message> {
    const response = await api.get(`/messages/${id}`);
    return heardMessageSchema.parse(response.data);
  },

  async start(api: Api, fields: NewConversation): Promise<Conversation> {
    const response = await api.post('/conversations', fields);
    return heardConversationSchema.parse(response.data);
  },

  async onlineFriends(api: Api): Promise<Presence[]> {
    const response = await api.get('/presence');
    return readList(presenceSchema, response.data).items;
  },
};
