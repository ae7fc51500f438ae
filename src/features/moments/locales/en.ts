export const momentsEn = {
  title: 'Moments',
  empty: 'No Moments yet',
  emptyHint: 'What you and your friends post shows up here.',
  share: 'Share a Moment',
  prompt: "What's happening?",
  addPhotos: 'Add photos',
  photoCount: 'Photos · {{count}} of {{most}}',
  removePhoto: 'Remove {{name}}',
  photo: 'Photo {{number}} of {{count}}',
};
