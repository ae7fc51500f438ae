export { FileCard } from './components/FileCard';
export { LocalPreview } from './components/LocalPreview';
export { Player, PlayersAllowedContext } from './components/Player';
export { VideoStill } from './components/VideoStill';
export { formatBytes, formatDuration } from './formats';
export { useOpenFile } from './hooks/useOpenFile';
export { usePickFiles } from './hooks/usePickFiles';
export { mediaEn } from './locales/en';
export { ViewerScreen } from './screens/ViewerScreen';
