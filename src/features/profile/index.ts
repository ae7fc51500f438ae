export { AvatarPicker } from './components/AvatarPicker';
export { useProfileChange } from './hooks/useProfileChange';
export { profileEn } from './locales/en';
export { profileHi } from './locales/hi';
export { EditProfileScreen } from './screens/EditProfileScreen';
export { MemberProfileScreen } from './screens/MemberProfileScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
