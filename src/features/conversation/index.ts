export { conversationEn } from './locales/en';
export { conversationHi } from './locales/hi';
export { ConversationScreen } from './screens/ConversationScreen';
export { NewCardScreen } from './screens/NewCardScreen';
export { SendFilesScreen } from './screens/SendFilesScreen';
