export { ActivityButton } from './components/ActivityButton';
export { createActivityEngine } from './engine/activityEngine';
export { ACTIVITY_SUBJECT, activityNotice } from './engine/notice';
export { useUnseenActivityCount } from './hooks/useActivity';
export { activityEn } from './locales/en';
export { activityHi } from './locales/hi';
export { ActivityScreen } from './screens/ActivityScreen';
export { ACTIVITY_KEY } from './store/keys';
