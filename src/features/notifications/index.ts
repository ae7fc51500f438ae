export { MemberNotifications } from './components/MemberNotifications';
export { NotificationOffers } from './components/NotificationOffers';
export { startNotifier, type Notifier } from './engine/notifier';
export { createPushEngine } from './engine/pushEngine';
export { createReminders, type Reminder } from './engine/reminders';
export { NotifierContext } from './hooks/useNotifier';
export { notificationsEn } from './locales/en';
export { notificationsHi } from './locales/hi';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
