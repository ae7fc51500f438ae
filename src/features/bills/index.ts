export { splitCard } from './card';
