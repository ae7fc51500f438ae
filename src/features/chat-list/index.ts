export { DirectChatRows, ChatActionRows } from './components/ChatActionRows';
export { useOpenDirectChat, useStartChat } from './hooks/useStartChat';
export { chatListEn } from './locales/en';
export { chatListHi } from './locales/hi';
export { ArchivedScreen } from './screens/ArchivedScreen';
export { ChatSearchScreen } from './screens/ChatSearchScreen';
export { ChatsScreen } from './screens/ChatsScreen';
export { NewChatScreen } from './screens/NewChatScreen';
export { StarredScreen } from './screens/StarredScreen';
