export { settingsEn } from './locales/en';
export { SettingsScreen } from './screens/SettingsScreen';
