export { authEn } from './locales/en';
export { authHi } from './locales/hi';
export { AccountFailedScreen } from './screens/AccountFailedScreen';
export { CodeScreen } from './screens/CodeScreen';
export { SignInScreen } from './screens/SignInScreen';
export { UpdateRequiredScreen } from './screens/UpdateRequiredScreen';
