export const mediaEn = {
  takePhoto: 'Take a photo',
  recordVideo: 'Record a video',
  gallery: 'Gallery',
  documents: 'Files',
  kinds: { image: 'Photo', video: 'Video', audio: 'Audio', file: 'File' },
  denied: {
    camera: {
      title: "Tapri can't use your camera",
      message: 'Allow the camera in settings to take photos and record videos.',
    },
    microphone: {
      title: "Tapri can't use your microphone",
      message: 'Allow the microphone in settings to record voice notes and videos.',
    },
  },
  voice: {
    inCall: "You can't record during a call.",
    tooShort: 'That was too short. Hold the mic while you talk.',
  },
  downloading: 'Downloading',
  share: 'Open or share',
  position: '{{number}} / {{count}}',
  previous: 'Previous',
  next: 'Next',
  zoom: 'Zoom',
};
