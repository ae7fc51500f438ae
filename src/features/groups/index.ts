export { useStartGroupRow } from './hooks/useStartGroupRow';
export { groupsEn } from './locales/en';
export { groupsHi } from './locales/hi';
export { AddMembersScreen } from './screens/AddMembersScreen';
export { GroupInfoScreen } from './screens/GroupInfoScreen';
export { NewGroupScreen } from './screens/NewGroupScreen';
export { ReadByScreen } from './screens/ReadByScreen';
