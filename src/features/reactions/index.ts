export { ReactionPicker } from './components/ReactionPicker';
export { Reactions } from './components/Reactions';
export { reactionsEn } from './locales/en';
export { reactionsHi } from './locales/hi';
export { PickReactionScreen } from './screens/PickReactionScreen';
