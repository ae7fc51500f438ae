export const profileEn = {
  setupTitle: 'Profile setup',
  setupHint: 'This is how friends will find you.',
  name: 'Display name',
  handle: 'Handle',
  handleHint: '3 to 20 letters, digits, dots or underscores.',
  handleAvailable: 'Handle available',
  birthDate: 'Birth date',
  birthDatePlaceholder: 'Pick a date',
  birthDateHint: 'Only you can see this.',
  save: 'Save',
  startOver: 'Use another number or email',
  message: 'Message',
};
