export { miniAppsEn } from './locales/en';
export { MiniAppScreen } from './screens/MiniAppScreen';
export { MiniAppsScreen } from './screens/MiniAppsScreen';
