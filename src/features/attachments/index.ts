export { MessageFile } from './components/files/MessageFile';
export { PictureFrame } from './components/files/PictureFrame';
export { UnsentFile } from './components/files/UnsentFile';
export { VoicePlayback } from './components/voice/VoicePlayback';
export { WAVEFORM_WIDTH } from './components/voice/Waveform';
export { SharedFilesScreen } from './screens/SharedFilesScreen';
export { isPicture } from './store/pictures';
