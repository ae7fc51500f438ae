export { miniAppsEn } from './locales/en';
export { miniAppsHi } from './locales/hi';
export { MiniAppScreen } from './screens/MiniAppScreen';
export { MiniAppsScreen } from './screens/MiniAppsScreen';
