export { createHealthEngine } from './engine/healthEngine';
export { vitalsEn } from './locales/en';
export { vitalsHi } from './locales/hi';
export { CheckInScreen } from './screens/CheckInScreen';
export { CycleScreen } from './screens/CycleScreen';
export { PeriodScreen } from './screens/PeriodScreen';
export { VitalsScreen } from './screens/VitalsScreen';
export { VitalsSettingsScreen } from './screens/VitalsSettingsScreen';
