export { PinnedBar } from './components/PinnedBar';
export { createPinEngine } from './engine/pinEngine';
export { usePinAction } from './hooks/usePinAction';
export { pinsEn } from './locales/en';
export { pinsHi } from './locales/hi';
