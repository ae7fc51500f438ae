export const pinsEn = {
  pin: 'Pin',
  unpin: 'Unpin',
  pinned: 'Pinned message',
  place: '{{place}} of {{count}}',
  replaceTitle: 'Replace the oldest pin?',
  replaceMessage: 'A chat holds {{count}} pinned messages.',
};
