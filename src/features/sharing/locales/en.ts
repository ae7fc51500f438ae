export const sharingEn = {
  title: 'Send to a chat',
  forwardTitle: 'Forward to',
  search: 'Search friends and groups',
  group: 'Group',
  clipNote: "Only its author's friends can watch a clip.",
  limit: 'Pick up to {{count}} chats.',
  send_zero: 'Pick a chat',
  send_one: 'Send to 1 chat',
  send_other: 'Send to {{count}} chats',
  sending_one: 'Sending to 1 chat',
  sending_other: 'Sending to {{count}} chats',
};
