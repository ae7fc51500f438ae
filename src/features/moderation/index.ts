export { ModerationRow } from './components/ModerationRow';
export { useReportAction } from './hooks/useReportAction';
export { moderationEn } from './locales/en';
export { moderationHi } from './locales/hi';
export { ModerationScreen } from './screens/ModerationScreen';
export { ReportScreen } from './screens/ReportScreen';
