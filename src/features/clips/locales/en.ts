export const clipsEn = {
  title: 'Clips',
  empty: 'No clips yet',
  emptyHint: 'Record up to 60 seconds for your friends.',
  record: 'Record a clip',
  browse: 'Pick a video',
  mute: 'Mute',
  unmute: 'Unmute',
  share: 'Share',
};
