export { ChatsProvider } from './components/ChatsProvider';
export { useUnreadChatCount } from './hooks/useChatList';
export { useOpenDirectChat } from './hooks/useOpenDirectChat';
export { chatsEn } from './locales/en';
export { ChatsScreen } from './screens/ChatsScreen';
export { ConversationScreen } from './screens/ConversationScreen';
export { NewChatScreen } from './screens/NewChatScreen';
