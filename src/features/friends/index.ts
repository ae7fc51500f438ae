export { FriendshipButtons } from './components/FriendshipButtons';
export { PartingRows } from './components/PartingRows';
export { PersonRow } from './components/PersonRow';
export { useCircle, useLiveFriends, useRelation } from './hooks/useCircle';
export { useFriendActions } from './hooks/useFriendActions';
export { usePublicProfile } from './hooks/usePeople';
export { friendsEn } from './locales/en';
export { ContactsScreen } from './screens/ContactsScreen';
export { FriendsScreen } from './screens/FriendsScreen';
