export { ChatScreenFrame } from './components/ChatScreenFrame';
export { MemberAvatar } from './components/MemberAvatar';
export { SummaryLine } from './components/SummaryLine';
export { TickIcon } from './components/TickIcon';
export { createMessageEngine } from './engine/messageEngine';
export { STARS_KEY } from './engine/stars';
export { TYPING_REPEAT_MS } from './engine/typing';
export { useIsEditWaiting, useWithWaitingChanges } from './hooks/useChat';
export { useChatFace } from './hooks/useChatFace';
export {
  useChatList,
  useChatPreferences,
  useHeldChats,
  useUnreadChatCount,
} from './hooks/useChatList';
export { FOUND_KEY, useMessageSearch, useSharedFiles } from './hooks/useFoundMessages';
export {
  useChatTitle,
  useMemberFirstName,
  useMemberName,
  useMemberTint,
  useNameAs,
} from './hooks/useMemberName';
export { useMentionable, useMentions } from './hooks/useMentions';
export { useChatState, useMessageEngine } from './hooks/useMessageEngine';
export { useQuoted } from './hooks/useQuoted';
export { useRespond } from './hooks/useRespond';
export { useSendTo, type Recipient } from './hooks/useSendTo';
export { useStarredMessages, useAreStarred, useIsStarred } from './hooks/useStars';
export { useSummary, useUnsentSummary } from './hooks/useSummary';
export {
  type Transcript,
  useTranscript,
  useFilesAround,
  useHoldsFile,
  useOpenChat,
} from './hooks/useTranscript';
export { useUnsentActions } from './hooks/useUnsent';
export { useWhyClosed } from './hooks/useWhyClosed';
export { messagesEn } from './locales/en';
export { messagesHi } from './locales/hi';
export { type Chat, memberOf } from './store/chat';
export { type ChatView, chatsNamed, CHAT_FILTERS } from './store/chatList';
export { hasContent, isShowable } from './store/content';
export { isLocalPicture, MAX_FILES_AT_ONCE, queueWithFiles } from './store/files';
export {
  SEND,
  type OutgoingMessage,
  type Send,
  ARRANGE,
  DELETE,
  EDIT,
  READ,
  STAR,
} from './store/kinds';
export {
  nextMentionIdOf,
  unreadCountOf,
  tickOf,
  unreadAfterOf,
  type Tick,
  recipientsByTick,
} from './store/marks';
export { afterChanges, type MessageChange } from './store/messageChanges';
export { unsentMessagesIn, toForward, withWaitingChanges } from './store/outgoing';
export { responseOf } from './store/responses';
