export const chatListEn = {
  title: 'Chats',
  newChat: 'New chat',
  start: 'Start a chat',
  unread: '{{count}} unread',
  starredTitle: 'Starred messages',
  noStars: 'Nothing starred yet',
  noStarsHint: 'Hold a message and tap Star to keep it here.',
  draft: 'Draft:',
  views: {
    all: { label: 'All', empty: 'No chats yet', hint: 'Pick a friend and say hi.' },
    allArchived: { empty: 'Your chats are archived', hint: 'Tap Archived to see them.' },
    unread: {
      label: 'Unread',
      empty: "You're all caught up",
      hint: 'Chats with new messages show here.',
    },
    groups: { label: 'Groups', empty: 'No groups yet', hint: 'Bring your friends into one chat.' },
    archived: {
      label: 'Archived',
      empty: 'Nothing archived',
      hint: 'Hold a chat and tap Archive chat to put it away here.',
    },
  },
  preferences: {
    pinned: { label: 'Pinned', set: 'Pin chat', unset: 'Unpin chat' },
    muted: { label: 'Muted', set: 'Mute chat', unset: 'Unmute chat' },
    archived: { set: 'Archive chat', unset: 'Unarchive chat' },
  },
  search: {
    label: 'Search chats and messages',
    messages: 'Messages',
    onThisPhone: 'Messages on this phone',
    empty: 'No messages found',
    hint: 'Try another word, or just its first letters.',
  },
};
