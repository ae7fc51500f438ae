import type { NoticeKind } from '@shared/device/notifications';
import type { Routes } from '@shared/navigation/routes';

export type Screen = { [Name in keyof Routes]: { name: Name; params: Routes[Name] } }[keyof Routes];

/** What a press on each kind of notification opens, given its id. */
export const SCREENS: Record<NoticeKind, ((id: string) => Screen) | null> = {
  chat: conversationId => ({ name: 'Conversation', params: { conversationId } }),
  // The ringer opens by itself.
  ring: null,
  missed_call: () => ({ name: 'Tabs', params: { screen: 'Calls' } }),
  friend_request: () => ({ name: 'Friends', params: { list: 'received' } }),
  group_added: conversationId => ({ name: 'Conversation', params: { conversationId } }),
  test: () => ({ name: 'NeverMiss', params: undefined }),
  activity: () => ({ name: 'Activity', params: undefined }),
  plan_reminder: conversationId => ({ name: 'Conversation', params: { conversationId } }),
  vitals_reminder: () => ({ name: 'Vitals', params: undefined }),
};
