export { profileEn } from './locales/en';
export { MemberProfileScreen } from './screens/MemberProfileScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
