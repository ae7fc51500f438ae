export { ClipRow } from './components/ClipRow';
export { clipsEn } from './locales/en';
export { clipsHi } from './locales/hi';
export { ClipScreen } from './screens/ClipScreen';
export { ClipsScreen } from './screens/ClipsScreen';
