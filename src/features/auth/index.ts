export { authEn } from './locales/en';
export { CodeScreen } from './screens/CodeScreen';
export { SignInScreen } from './screens/SignInScreen';
