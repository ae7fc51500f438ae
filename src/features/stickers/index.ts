export { stickerCard } from './card';
