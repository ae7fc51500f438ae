export { pollCard } from './card';
export { usePollRow } from './hooks/usePollRow';
